import {
  importTestFile,
  joinLines,
  readSample,
  stageTestFile,
} from '../../../test/support/importFiles';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createTestContext } from '../../../test/support/testContext';
import { findMedicineByBarcode } from '../barcodes';
import { listInventory } from '../inventory';
import { saveMedicine } from '../medicineEdits';

import { activateImport } from './activation';
import { stageCatalogueCopy } from './catalogueImport';
import { listStagedRows } from './staging';

const SAMPLE = readSample('stock_export.csv');
const HEADER = 'Item,Company,Batch,Expiry,Qty,MRP,GST%';
const LONG_FILE = joinLines(
  HEADER,
  ...Array.from({ length: 250 }, (_, index) => `Item ${index},,B1,03/28,1,10,5`)
);

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listMedicines = ({ database } = context) =>
  listInventory(database, { filter: 'all', today: '2027-01-11', limit: 300 });

const listQuantities = async () => (await listMedicines()).map(medicine => medicine.quantity);

const importRows = (...rows) => importTestFile(context, 'stock', joinLines(HEADER, ...rows));

const listNoteKeys = async filter =>
  (await listStagedRows(context.database, { filter, limit: 20 })).map(row => [
    row.rowNumber,
    ...row.notes.map(note => note.key),
  ]);

const listChanges = () => context.database.all('SELECT type, isBulk FROM pendingChanges');

test('the sample gives four medicines, with fractional packs as loose units', async () => {
  await importTestFile(context, 'stock', SAMPLE);

  expect(await listMedicines()).toMatchObject([
    {
      name: 'AMLORIN 5 TABLET 15 S',
      quantity: 180,
      unitsPerPack: 15,
      batches: [{ batchNo: 'AM2611', rows: [{ purchaseRatePaise: 1939 }] }],
    },
    { name: 'COFRIL SYRUP 100 ML', quantity: 0, packUnit: 'bottle' },
    {
      name: 'CREPE BANDAGE 10 CM',
      quantity: 35,
      hasExpiry: false,
      batches: [{ batchNo: '', expiry: null }],
    },
    { name: 'PANTORIN 40 TAB 15 S', quantity: 36 },
  ]);
});

test('the preview gives the row number and reason of what it skips and flags', async () => {
  await stageTestFile(context, 'stock', SAMPLE);

  expect(await listNoteKeys('skipped')).toEqual([
    [6, 'noStock'],
    [10, 'total'],
  ]);
  expect(await listNoteKeys('warning')).toEqual([
    [8, 'negativeStock'],
    [9, 'noExpiry'],
  ]);
});

test('staging alone changes nothing in the store', async () => {
  await stageTestFile(context, 'stock', SAMPLE);

  expect([await listMedicines(), await listChanges()]).toEqual([[], []]);
});

test('a GST rate is never assumed', async () => {
  const summary = await importRows(
    'A,,B1,03/28,1,10,',
    'B,,B1,03/28,1,10,12',
    'C,,B1,03/28,1,10,12',
    'C,,B2,03/28,1,10,5'
  );

  expect((await listMedicines()).map(medicine => medicine.gstRate)).toEqual([null, 12, null]);
  expect(summary).toMatchObject({ missingGstCount: 2, supersededGstCount: 1 });
});

test('the same file adds nothing a second time', async () => {
  await importTestFile(context, 'stock', SAMPLE);

  const summary = await importTestFile(context, 'stock', SAMPLE);

  expect(summary).toMatchObject({ rowCounts: { created: 0, merged: 0 }, storedCount: 3 });
  expect(await listQuantities()).toEqual([180, 0, 35, 36]);
});

test('a newer export adds its new batches and leaves the known ones', async () => {
  await importRows('Cofril,,B1,03/28,10,132,5');

  await importRows('Cofril,,B2,06/28,4,140,5', 'Cofril,,B1,03/28,7,135,5');

  expect(await listQuantities()).toEqual([14]);
});

test('a medicine that was renamed after its import is not created again', async () => {
  await importRows('Cofril,,B1,03/28,10,132,5');
  await saveMedicine(context, { id: (await listMedicines())[0].id, name: 'Cough Syrup' });

  await importRows('Cofril,,B1,03/28,10,132,5');

  expect(await listMedicines()).toMatchObject([{ name: 'Cough Syrup', quantity: 10 }]);
});

test('stock joins the medicine that the store has under another spelling', async () => {
  await addTestStock(context, { name: 'Amlorin-5mg Tablet', unitsPerPack: 15, quantity: 15 });

  await importRows("AMLORIN 5 TAB 15'S,ARKA,B2,03/28,2,25,5");

  expect(await listMedicines()).toMatchObject([{ name: 'Amlorin-5mg Tablet', quantity: 45 }]);
});

test('a batch that was entered by hand is not added again', async () => {
  await addTestStock(context, { name: 'Cofril', batchNo: 'B1', quantity: 10 });

  await importRows('Cofril,,b1,03/28,10,132,5');

  expect(await listQuantities()).toEqual([10]);
});

test('two rows of one batch both count', async () => {
  await importRows('Cofril,,B1,03/28,10,132,5', 'Cofril,,B1,03/28,10,132,5');

  expect(await listQuantities()).toEqual([20]);
});

test.each([
  ['manufacturer', 'Paracetamol,Arka', 'Paracetamol,Neel'],
  ['strength', 'Iodine 10%,', 'Iodine 10,'],
  ['pack in the name', 'Pads 8 S,', 'Pads 15 S,'],
])('items that differ in %s stay apart', async (difference, first, second) => {
  await importRows(`${first},B1,03/28,1,10,5`, `${second},B1,03/28,1,10,5`);

  expect(await listMedicines()).toHaveLength(2);
});

test.each([
  ['no MRP', 'Cofril,,B2,03/28,5,0,5', ['missingMrp']],
  ['no expiry', 'Cofril,,B2,,5,132,5', ['missingExpiry']],
  ['an unreadable expiry', 'Cofril,,B2,13/28,5,132,5', ['unreadable', 'stockNotAdded']],
  ['no name', ',,B2,03/28,5,132,5', ['missingName']],
  ['an impossible quantity', 'Cofril,,B2,03/28,8901234567890,132,5', ['invalidQuantity']],
])('a row with %s adds no stock and is reported', async (problem, row, noteKeys) => {
  await importRows('Cofril,,B1,03/28,10,132,5', row);

  expect(await listQuantities()).toEqual([10]);
  expect(await listNoteKeys('warning')).toEqual([[3, ...noteKeys]]);
});

test('a fraction that is no whole number of tablets is rounded and reported', async () => {
  await importRows('Amlorin 15 S,,B1,03/28,2.5,25,5');

  expect([await listQuantities(), await listNoteKeys('warning')]).toEqual([[38], [[2, 'rounded']]]);
});

test('an import is queued as small bulk changes', async () => {
  await importTestFile(context, 'stock', LONG_FILE);

  expect(await listChanges()).toEqual(Array(3).fill({ type: 'import.stock', isBulk: true }));
});

test('an import that is cancelled after its first change leaves nothing', async () => {
  const summary = await stageTestFile(context, 'stock', LONG_FILE);

  const activation = activateImport(context, summary, { signal: AbortSignal.abort() });

  await expect(activation).rejects.toMatchObject({ code: 'importing:errors.cancelled' });
  expect([await listMedicines(), await listChanges()]).toEqual([[], []]);
});

test('rows that arrive between the preview and activation are not added again', async () => {
  const summary = await importTestFile(context, 'stock', SAMPLE);

  await activateImport(context, summary);

  expect(await listQuantities()).toEqual([180, 0, 35, 36]);
});

test('staff cannot import', async () => {
  const staffContext = await createTestContext({ role: 'staff' });

  await expect(stageTestFile(staffContext, 'stock', SAMPLE)).rejects.toMatchObject({
    code: 'importing:errors.ownerOnly',
  });
});

describe('copying a catalogue', () => {
  const copyCatalogue = async source =>
    activateImport(context, await stageCatalogueCopy(context, source.database));
  let source;

  beforeEach(async () => {
    source = await createTestContext();
    await addTestStock(source, {
      name: 'Cofril',
      schedule: 'H',
      rack: 'A1',
      barcode: '8901234567890',
    });
  });

  test('brings medicines and barcodes, without stock or racks', async () => {
    await copyCatalogue(source);

    expect(await listMedicines()).toMatchObject([
      { name: 'Cofril', gstRate: 12, schedule: 'H', rack: null, quantity: 0 },
    ]);
    expect((await findMedicineByBarcode(context.database, '8901234567890')).name).toBe('Cofril');
  });

  test('skips a medicine that the store has', async () => {
    await addTestStock(context, { name: 'COFRIL' });

    await copyCatalogue(source);

    expect(await listMedicines()).toHaveLength(1);
  });
});
