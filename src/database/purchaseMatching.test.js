import { addTestSupplier, getContextDate } from '../../test/support/purchaseFixtures';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { createParsedBill, createParsedLine } from '../parsing/parsedBill';
import { chooseMedicine } from '../purchasing/draft';

import { listColumnMappings } from './columnMappings';
import { createParsedDraft } from './purchaseDrafts';
import { savePurchase } from './purchaseSaving';
import { getRow } from './rows';

const GSTIN = '27ABCDE1234F1Z0';
const LINE_FIELDS = {
  batchNo: 'A1',
  expiry: '2099-12-31',
  quantity: 1,
  ratePaise: 100,
  mrpPaise: 200,
  gstRate: 12,
};

let context;
let supplierId;

beforeEach(async () => {
  context = await createTestContext();
  supplierId = await addTestSupplier(context, { gstin: GSTIN });
});

const openBill = (lines, fields) => {
  const today = getContextDate(context);
  const parsedBill = createParsedBill({
    supplierGstin: GSTIN,
    invoiceNo: '1',
    invoiceDate: today,
    lines: lines.map(line => createParsedLine({ ...LINE_FIELDS, ...line })),
    ...fields,
  });
  return createParsedDraft(context.database, { parsedBill, today });
};

const matchLine = async (medicineName, line) => {
  await addTestStock(context, { name: medicineName });
  return (await openBill([line])).lines[0];
};

test.each([
  [{ supplierName: 'Other Name' }, true],
  [{ supplierGstin: null, supplierName: 'M/S. L0TUS DISTRIBUTORS PVT. LTD.' }, true],
  [{ supplierGstin: '29ABCDE1234F1ZW', supplierName: 'Lotus Distributors' }, false],
])('a bill from %j matches the supplier: %s', async (fields, isMatch) => {
  expect((await openBill([], fields)).supplierId).toBe(isMatch ? supplierId : null);
});

test('a name in another spelling matches without a warning', async () => {
  const line = await matchLine('Amlorin 5 Tablet', { name: "AMLORIN-5MG TAB 15'S" });
  expect(line.medicine.name).toBe('Amlorin 5 Tablet');
  expect(line.reasons).toEqual({});
});

test.each(['AMLORN 5 TAB', 'ANLORIN 5 TAB'])('%s matches with a warning', async name => {
  const line = await matchLine('Amlorin 5 Tablet', { name });
  expect(line.medicine.name).toBe('Amlorin 5 Tablet');
  expect(line.reasons.medicine.key).toBe('purchases:warnings.uncertainMatch');
});

test('another strength is a new item', async () => {
  expect((await matchLine('Amlorin 5 Tablet', { name: 'AMLORIN 10 TAB' })).medicine.id).toBeNull();
});

test('the volume in the pack column tells two bottles apart', async () => {
  await addTestStock(context, { name: 'Cofex Syrup 60 ml' });
  const line = await matchLine('Cofex Syrup 100 ml', { name: 'COFEX SYP', pack: '100ML' });
  expect(line.medicine.name).toBe('Cofex Syrup 100 ml');
});

test("a blank among printed GST rates takes the medicine's rate, with a warning", async () => {
  await addTestStock(context, { name: 'Iodine', gstRate: 5 });
  const { lines } = await openBill([{ name: 'IODINE', gstRate: null }, { name: 'Gauze' }]);
  expect(lines[0]).toMatchObject({
    gstRate: 5,
    reasons: { gstRate: { key: 'purchases:warnings.inheritedGst' } },
  });
});

test("a correction is remembered for that supplier's bills alone", async () => {
  const { medicineId } = await addTestStock(context, { name: 'Paracetamol 650 Tablet' });
  const medicine = await getRow(context.database, 'medicines', medicineId);
  const draft = await openBill([{ name: 'PCM 650' }]);
  await savePurchase(context, { ...draft, lines: [chooseMedicine(draft.lines[0], medicine)] });

  const nextBill = await openBill([{ name: 'Pcm-650' }]);
  const otherBill = await openBill([{ name: 'PCM 650' }], { supplierGstin: null });

  expect(nextBill.lines[0].medicine.id).toBe(medicineId);
  expect(otherBill.lines[0].medicine.id).toBeNull();
});

test("saving an imported bill remembers its file's column mapping", async () => {
  const columnMapping = { layoutKey: 'marg:39', columnIndexes: { name: 5 } };
  await savePurchase(context, await openBill([{ name: 'Gauze' }], { columnMapping }));
  expect(await listColumnMappings(context.database, columnMapping)).toMatchObject([
    { supplierId, columnIndexes: { name: 5 } },
  ]);
});
