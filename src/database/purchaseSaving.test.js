import { sellBatches } from '../../test/support/billing';
import {
  addTestPurchase,
  addTestSupplier,
  createTestLine,
  editTestPurchase,
  getContextDate,
  openTestPurchase,
} from '../../test/support/purchaseFixtures';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { chooseMedicine, createDraft } from '../purchasing/draft';

import { createPrefilledLine, isDraftOutdated } from './purchaseDrafts';
import { findRepeatedInvoice, getPurchase, listAttachableBatches } from './purchases';
import { cancelPurchase, savePurchase } from './purchaseSaving';
import { getRow } from './rows';
import { updateBatch } from './stockAdjustments';
import { getSupplier } from './suppliers';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

const addOneLine = async line => {
  const { batchIds, ...purchase } = await addTestPurchase(context, { lines: [line ?? {}] });
  return { ...purchase, batchId: batchIds[0] };
};
const getBatchRow = batchId => getRow(database, 'batches', batchId);
const saveEditedLines = async (purchaseId, transform) => {
  const draft = await openTestPurchase(context, purchaseId);
  await savePurchase(context, { ...draft, lines: transform(draft.lines) });
};

describe('a new purchase', () => {
  test('adds billed and free packs as a batch at the net cost', async () => {
    const line = { freePackCount: 1, unitsPerPack: 15, ratePaise: 8800 };
    const { batchId, purchaseId, supplierId } = await addOneLine(line);
    const expected = { quantity: 165, purchaseRatePaise: 8000, purchaseId, supplierId };
    expect(await getBatchRow(batchId)).toMatchObject(expected);
  });

  test('creates one medicine for a new item on two lines', async () => {
    const line = { name: 'Omez 20 Capsule', unitsPerPack: 10, gstRate: 12 };
    await addTestPurchase(context, { lines: [line, { ...line, name: 'OMEZ-20 capsule' }] });
    expect(await database.all('SELECT * FROM medicines')).toMatchObject([
      { ...line, packUnit: 'strip', looseUnit: 'capsule' },
    ]);
  });

  test.each([
    [null, 18],
    [5, 5],
  ])('with 18%% GST leaves a medicine at %s with the rate %i', async (gstRate, expected) => {
    const { medicineId } = await addTestStock(context, { gstRate });
    await addOneLine({ medicineId, gstRate: 18 });
    expect((await getRow(database, 'medicines', medicineId)).gstRate).toBe(expected);
  });

  test('is saved once when it is confirmed twice', async () => {
    const draft = createDraft({
      supplierId: await addTestSupplier(context),
      invoiceNo: '1',
      invoiceDate: getContextDate(context),
      lines: [createTestLine()],
    });
    await Promise.all([savePurchase(context, draft), savePurchase(context, draft)]);
    expect(await database.all('SELECT quantity FROM batches')).toEqual([{ quantity: 10 }]);
  });

  test.each([
    [{ invoiceNo: ' ' }, 'errors.missingInvoiceNo'],
    [{ invoiceDate: '2099-01-01' }, 'errors.futureDate'],
    [{ footerDiscountPaise: 80001 }, 'errors.invalidDiscount'],
    [{ printedTotalPaise: NaN }, 'errors.invalidTotal'],
    [{ lines: [] }, 'errors.missingLines'],
    [{ lines: [{ gstRate: null }] }, 'cellErrors.gstRate'],
  ])('with %j is refused', async (fields, key) => {
    const expected = { code: `purchases:${key}` };
    await expect(addTestPurchase(context, fields)).rejects.toMatchObject(expected);
  });

  test('prefills the next line of its medicine, without batch or expiry', async () => {
    const { batchId } = await addOneLine({ discountBasisPoints: 500 });
    const medicine = await getRow(database, 'medicines', (await getBatchRow(batchId)).medicineId);
    expect(await createPrefilledLine(database, medicine)).toMatchObject({
      ratePaise: 8000,
      mrpPaise: 11200,
      discountBasisPoints: 500,
      gstRate: 5,
      batchNo: null,
      expiry: null,
    });
  });

  test('is found again by its number in another spelling', async () => {
    const { purchaseId, supplierId } = await addOneLine();
    const draft = createDraft({ supplierId, invoiceNo: 'ld-4471' });
    expect(await findRepeatedInvoice(database, draft)).toMatchObject({ id: purchaseId });
  });
});

describe('editing a purchase', () => {
  test('cannot go below what was sold, and otherwise moves stock by the difference', async () => {
    const { purchaseId, batchId } = await addOneLine();
    await sellBatches(context, [{ batchId, quantity: 7 }]);

    await expect(editTestPurchase(context, purchaseId, { packCount: 5 })).rejects.toMatchObject({
      code: 'purchases:errors.belowSold',
      details: { packCount: 7 },
    });
    await editTestPurchase(context, purchaseId, { packCount: 8 });

    expect(await getBatchQuantity(database, batchId)).toBe(1);
  });

  test('keeps corrections made to its batch while the editor was open', async () => {
    const { purchaseId, batchId } = await addOneLine();
    const draft = await openTestPurchase(context, purchaseId);
    const corrections = { batchNo: 'B2', mrpPaise: 12000, purchaseRatePaise: 7000 };
    await updateBatch(context, { batchId, ...corrections });

    await savePurchase(context, { ...draft, lines: [{ ...draft.lines[0], packCount: 8 }] });

    expect(await getBatchRow(batchId)).toMatchObject({ ...corrections, quantity: 8 });
  });

  test('notices an edit that was saved after the draft was opened', async () => {
    const { purchaseId } = await addOneLine();
    const draft = await openTestPurchase(context, purchaseId);
    expect(await isDraftOutdated(database, draft)).toBe(false);

    await editTestPurchase(context, purchaseId, { freePackCount: 1 });

    expect(await isDraftOutdated(database, draft)).toBe(true);
  });

  test('says so if its batch has not been downloaded yet', async () => {
    const { purchaseId } = await addOneLine();
    await database.run('DELETE FROM batches');
    const expected = { code: 'purchases:errors.historyDownloading' };
    await expect(openTestPurchase(context, purchaseId)).rejects.toMatchObject(expected);
  });

  test('records a changed MRP as a price change', async () => {
    const { purchaseId } = await addOneLine();
    await editTestPurchase(context, purchaseId, { mrpPaise: 12000 });
    expect(await database.all('SELECT * FROM priceChanges')).toMatchObject([
      { previousMrpPaise: 11200, mrpPaise: 12000 },
    ]);
  });

  test("gives a changed rate to the line's batch", async () => {
    const { purchaseId, batchId } = await addOneLine();
    await editTestPurchase(context, purchaseId, { ratePaise: 7500 });
    expect((await getBatchRow(batchId)).purchaseRatePaise).toBe(7500);
  });

  test('takes back the stock of a removed line', async () => {
    const { purchaseId, batchIds } = await addTestPurchase(context, { lines: [{}, {}] });
    await saveEditedLines(purchaseId, lines => lines.slice(1));
    expect(await getBatchRow(batchIds[0])).toMatchObject({ quantity: 0, purchaseId: null });
  });

  test('moves a line with another pack size to a new batch row', async () => {
    const { purchaseId, batchId } = await addOneLine({ unitsPerPack: 10 });
    await editTestPurchase(context, purchaseId, { unitsPerPack: 15 });
    const { lines } = await getPurchase(database, { purchaseId });
    expect(lines[0].batch).toMatchObject({ unitsPerPack: 15, quantity: 150 });
    expect(await getBatchQuantity(database, batchId)).toBe(0);
  });

  test("moves a line's stock to its new medicine", async () => {
    const { purchaseId, batchId } = await addOneLine();
    await saveEditedLines(purchaseId, ([line]) => [chooseMedicine(line, { name: 'Iodine' })]);
    const { lines } = await getPurchase(database, { purchaseId });
    expect(lines).toMatchObject([{ medicine: { name: 'Iodine' }, batch: { quantity: 10 } }]);
    expect(await getBatchQuantity(database, batchId)).toBe(0);
  });

  test('cannot change the pack size of a line that has been sold from', async () => {
    const { purchaseId, batchId } = await addOneLine();
    await sellBatches(context, [{ batchId }]);
    await expect(editTestPurchase(context, purchaseId, { unitsPerPack: 2 })).rejects.toMatchObject({
      code: 'purchases:errors.removedAfterSale',
    });
  });
});

test('cancelling a purchase takes back its stock and what was owed', async () => {
  const { purchaseId, batchId, supplierId } = await addOneLine();
  await cancelPurchase(context, { purchaseId });
  expect(await getBatchQuantity(database, batchId)).toBe(0);
  expect((await getSupplier(database, { supplierId })).balancePaise).toBe(0);
});

describe('attaching stock that was added without a purchase', () => {
  const attachStock = async (quantity, packCount) => {
    const { medicineId, batchId } = await addTestStock(context, { quantity });
    await sellBatches(context, [{ batchId, quantity: 2 }]);
    const line = { medicineId, packCount, attachedBatchId: batchId };
    return { ...(await addOneLine(line)), medicineId, line };
  };

  test.each([
    [10, 10, 8],
    [6, 10, 8],
    [20, 10, 18],
  ])('%i entered, %i billed and 2 sold leave %i', async (quantity, packCount, expected) => {
    const { batchId } = await attachStock(quantity, packCount);
    expect(await getBatchRow(batchId)).toMatchObject({
      quantity: expected,
      purchaseRatePaise: 8000,
    });
  });

  test('is neither offered nor allowed twice', async () => {
    const { medicineId, line } = await attachStock(10, 10);
    const query = { medicineIds: [medicineId], invoiceDate: getContextDate(context) };
    expect(await listAttachableBatches(database, query)).toEqual([]);
    await expect(addOneLine(line)).rejects.toMatchObject({
      code: 'purchases:errors.attachmentTaken',
    });
  });

  test('leaves the entered stock when the purchase is cancelled', async () => {
    const { purchaseId, batchId } = await attachStock(6, 10);
    await cancelPurchase(context, { purchaseId });
    expect(await getBatchQuantity(database, batchId)).toBe(4);
  });
});
