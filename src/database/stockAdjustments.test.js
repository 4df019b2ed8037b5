import { sellBatches } from '../../test/support/billing';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { getBatch, listBatchMovements, listEmptiedBatches } from './batches';
import { getStockedMedicine } from './medicines';
import { correctPackSize, countBatch, updateBatch, writeOffStock } from './stockAdjustments';

const today = '2027-01-11';
let context;

beforeEach(async () => {
  context = await createTestContext();
});

const readBatch = batchId => getBatch(context.database, { batchId, today });
const readMedicine = medicineId => getStockedMedicine(context.database, { medicineId, today });
const listMovements = batchId =>
  listBatchMovements(context.database, { batchIds: [batchId], limit: 50 });

describe('countBatch', () => {
  test('a count that was opened before a sale is not reduced by that sale again', async () => {
    const { batchId } = await addTestStock(context, { quantity: 1000 });
    await sellBatches(context, [{ batchId, quantity: 100 }]);

    await countBatch(context, { batchId, countedQuantity: 900 });

    expect(await getBatchQuantity(context.database, batchId)).toBe(900);
  });

  test('records a count that changes nothing', async () => {
    const { batchId } = await addTestStock(context);

    await countBatch(context, { batchId, countedQuantity: 10 });

    expect((await listMovements(batchId))[0]).toMatchObject({ kind: 'count', quantityDelta: 0 });
  });

  test.each([
    [4, [0, 4]],
    [13, [3, 10]],
    [25, [10, 15]],
  ])('spreads a count of %i over two rows of 10 as %j', async (countedQuantity, expected) => {
    const { medicineId, batchId } = await addTestStock(context);
    await addTestStock(context, { medicineId });

    await countBatch(context, { batchId, countedQuantity });

    expect((await readBatch(batchId)).rows.map(row => row.quantity)).toEqual(expected);
  });

  test('clears a shortfall', async () => {
    const { batchId } = await addTestStock(context);
    await context.database.run('UPDATE batches SET quantity = -1');

    await countBatch(context, { batchId, countedQuantity: 0 });

    expect(await getBatchQuantity(context.database, batchId)).toBe(0);
  });

  test.each([-1, 1.5, NaN])('rejects a count of %p', async countedQuantity => {
    const { batchId } = await addTestStock(context);

    await expect(countBatch(context, { batchId, countedQuantity })).rejects.toMatchObject({
      code: 'inventory:errors.invalidQuantity',
    });
  });
});

describe('writeOffStock', () => {
  test('records the reason and the author', async () => {
    const { batchId } = await addTestStock(context);

    await writeOffStock(context, { batchId, quantity: 3, reason: 'Damaged' });

    expect((await listMovements(batchId))[0]).toMatchObject({
      kind: 'write_off',
      quantityDelta: -3,
      reason: 'Damaged',
      createdByName: context.user.name,
    });
  });

  test('rejects more than the batch holds', async () => {
    const { batchId } = await addTestStock(context);

    await expect(
      writeOffStock(context, { batchId, quantity: 11, reason: 'Lost' })
    ).rejects.toMatchObject({ code: 'inventory:errors.writeOffAboveStock' });
  });

  test('moves an emptied batch to the list of emptied batches', async () => {
    const { medicineId, batchId } = await addTestStock(context);

    await writeOffStock(context, { batchId, quantity: 10, reason: 'Expired' });

    const medicine = await readMedicine(medicineId);
    expect(medicine.batches).toEqual([]);
    expect(await listEmptiedBatches(context.database, { medicine, today })).toHaveLength(1);
  });
});

describe('correctPackSize', () => {
  test('moves the same packs and loose units to a new row', async () => {
    const { batchId } = await addTestStock(context, { unitsPerPack: 10, quantity: 54 });

    const newBatchId = await correctPackSize(context, { batchId, unitsPerPack: 15 });

    expect(await readBatch(batchId)).toMatchObject({ unitsPerPack: 10, quantity: 0 });
    expect(await readBatch(newBatchId)).toMatchObject({ unitsPerPack: 15, quantity: 79 });
  });

  test('corrects the medicine with its last batch of the old size', async () => {
    const { medicineId, batchId } = await addTestStock(context, { unitsPerPack: 10 });
    const second = await addTestStock(context, { medicineId, batchNo: 'B2' });

    await correctPackSize(context, { batchId, unitsPerPack: 15 });
    expect((await readMedicine(medicineId)).unitsPerPack).toBe(10);

    await correctPackSize(context, { batchId: second.batchId, unitsPerPack: 15 });
    expect((await readMedicine(medicineId)).unitsPerPack).toBe(15);
  });
});

describe('updateBatch', () => {
  test('edits every row of the batch and keeps its quantity', async () => {
    const { medicineId, batchId } = await addTestStock(context);
    await addTestStock(context, { medicineId });

    await updateBatch(context, { batchId, batchNo: ' b2 ' });

    expect((await readMedicine(medicineId)).batches).toMatchObject([
      { batchNo: 'B2', quantity: 20 },
    ]);
  });

  test('records a new MRP as a price change', async () => {
    const { batchId } = await addTestStock(context);

    await updateBatch(context, { batchId, mrpPaise: 12000 });

    expect(await context.database.all('SELECT * FROM priceChanges')).toMatchObject([
      { batchId, previousMrpPaise: 11200, mrpPaise: 12000 },
    ]);
  });

  test('does not remove the expiry of a medicine that has one', async () => {
    const { batchId } = await addTestStock(context);

    await expect(updateBatch(context, { batchId, expiry: null })).rejects.toMatchObject({
      code: 'inventory:errors.missingExpiry',
    });
  });
});

test('a sale appears among the movements with its bill', async () => {
  const { batchId } = await addTestStock(context);
  const billId = await sellBatches(context, [{ batchId, quantity: 2 }]);

  expect((await listMovements(batchId))[0]).toMatchObject({
    billId,
    documentNumber: 'NM-A1-000001',
    quantityDelta: -2,
  });
});

test('a shortfall on one row reduces the batch that it belongs to', async () => {
  const { medicineId, batchId } = await addTestStock(context);
  await addTestStock(context, { medicineId });
  await context.database.run('UPDATE batches SET quantity = -1 WHERE id = ?', [batchId]);

  expect((await readMedicine(medicineId)).quantity).toBe(9);
});
