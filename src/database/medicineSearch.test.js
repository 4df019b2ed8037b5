import fc from 'fast-check';

import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { createMedicineRow } from '../domain/medicines';

import { refreshDerivedTables } from './derivedTables';
import { saveMedicine, setMedicineArchived } from './medicineEdits';
import { searchMedicines } from './medicineSearch';
import { findMedicinesByName } from './medicines';
import { deleteRows, upsertRows } from './rows';
import { writeOffStock } from './stockAdjustments';

const today = '2027-01-11';
let context;

beforeEach(async () => {
  context = await createTestContext();
});

const runSearch = (query, options) =>
  searchMedicines(context.database, { query, today, ...options });
const searchNames = async (query, options) =>
  (await runSearch(query, options)).map(({ name }) => name);

const addMedicines = async names => {
  for (const name of names) {
    await addTestStock(context, { name });
  }
};

const downloadMedicines = rows =>
  context.database.transaction(async tx => {
    const columns = Object.keys(rows[0]);
    const values = rows.map(row => columns.map(column => row[column]));
    await upsertRows(tx, 'medicines', { columns, values });
    await refreshDerivedTables(tx, ['medicines']);
  });

describe('matching', () => {
  beforeEach(() =>
    addMedicines([
      'Paracetamol 650 Tablet',
      'Paracetamol 500 Tablet',
      'Pan-D Capsule',
      'Dolomide 250mg Syrup',
      'Alprax 0.25 Tablet',
      'त्रिफला चूर्ण 100',
      "Woodward's Gripe Water",
    ])
  );

  test.each([
    ['the beginning of a name', 'dolom', 'Dolomide 250mg Syrup'],
    ['the beginnings of several words', 'parac 65', 'Paracetamol 650 Tablet'],
    ['words in another order', '500 para', 'Paracetamol 500 Tablet'],
    ['a strength without its space', 'PARACETAMOL650', 'Paracetamol 650 Tablet'],
    ['a strength with an extra space', 'dolomide 250 mg', 'Dolomide 250mg Syrup'],
    ['a decimal strength', '0.25', 'Alprax 0.25 Tablet'],
    ['a hyphenated name typed as one word', 'pand', 'Pan-D Capsule'],
    ['a name without its apostrophe', 'woodwards', "Woodward's Gripe Water"],
    ['the middle of a word', 'lomid', 'Dolomide 250mg Syrup'],
    ['a missing letter', 'dolmide', 'Dolomide 250mg Syrup'],
    ['an extra letter', 'dollomide', 'Dolomide 250mg Syrup'],
    ['a wrong first letter', 'tolomide', 'Dolomide 250mg Syrup'],
    ['swapped letters', 'praacetamol 650', 'Paracetamol 650 Tablet'],
    ['a typo in an unfinished word', 'paraset 500', 'Paracetamol 500 Tablet'],
    ['a Hindi word', 'चूर्', 'त्रिफला चूर्ण 100'],
    ['a Hindi word with a typo', 'त्रीफला', 'त्रिफला चूर्ण 100'],
    ['Hindi digits', 'त्रिफला १००', 'त्रिफला चूर्ण 100'],
  ])('finds %s', async (_, query, expectedName) => {
    expect(await searchNames(query)).toEqual([expectedName]);
  });

  test('never corrects a strength', async () => {
    expect(await searchNames('paracetamol 600')).toEqual([]);
  });

  test('returns nothing for a query without words', async () => {
    expect(await searchNames(' - ')).toEqual([]);
  });

  test('treats any text as text', async () => {
    const fragments = ['"', '*', ' OR ', 'NEAR(', '{name}:', '^', "'", '%', '_', '\\', '\0', '.5'];
    const query = fc.array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' })));

    await fc.assert(
      fc.asyncProperty(query, async parts => {
        expect(await runSearch(parts.join(''))).toBeInstanceOf(Array);
      }),
      { seed: 15, numRuns: 150 }
    );
  });
});

test.each([
  ['10%', 'Iodine 10%'],
  ['4"', 'Crepe 4"'],
  ['4”', 'Crepe 4"'],
])('puts the literal match of %s first', async (query, expectedName) => {
  await addMedicines(['Calcium 100', 'Crepe 40', 'Iodine 10%', 'Crepe 4"']);

  expect((await searchNames(query))[0]).toBe(expectedName);
});

test('finds a medicine by the beginning of a batch number', async () => {
  await addTestStock(context, { batchNo: 'PC-2417' });

  expect(await runSearch('pc-24')).toMatchObject([{ matchedBy: 'batch' }]);
});

test('finds a medicine by manufacturer', async () => {
  await addTestStock(context, { manufacturer: 'Arka Labs' });

  expect(await runSearch('arka')).toMatchObject([{ matchedBy: 'details' }]);
});

test('matches composition only on request', async () => {
  await addTestStock(context, { name: 'Fevex', composition: 'Ibuprofen (400mg)' });

  expect(await searchNames('ibuprofen')).toEqual([]);
  expect(await searchNames('ibuprofen', { includesComposition: true })).toEqual(['Fevex']);
});

test('returns the stock, price, expiry and rack of the batch to sell next', async () => {
  const { medicineId } = await addTestStock(context, { rack: 'C-4', expiry: '2029-01-31' });
  await addTestStock(context, { medicineId, expiry: '2028-02-29', mrpPaise: 3360, quantity: 4 });
  await addTestStock(context, { medicineId, expiry: '2026-12-31', quantity: 7 });

  expect(await runSearch('para')).toMatchObject([
    { rack: 'C-4', quantity: 14, expiredQuantity: 7, expiry: '2028-02-29', mrpPaise: 3360 },
  ]);
});

test('ranks unexpired stock above expired stock and no stock', async () => {
  const { batchId } = await addTestStock(context, { name: 'Para A' });
  await writeOffStock(context, { batchId, quantity: 10, reason: 'Damaged' });
  await addTestStock(context, { name: 'Para B', expiry: '2026-12-31' });
  await addTestStock(context, { name: 'Kids Para' });

  expect(await searchNames('para')).toEqual(['Kids Para', 'Para A', 'Para B']);
});

test('finds the one medicine in stock behind a page of others', async () => {
  await downloadMedicines(
    Array.from({ length: 30 }, (_, index) => createMedicineRow({ name: `Para ${index}` }))
  );
  await addTestStock(context, { name: 'Para Z' });

  expect((await searchNames('para'))[0]).toBe('Para Z');
});

test('offers no look-alike when the typed name exists', async () => {
  await addMedicines(['Dolo 650', 'Polo 650']);

  expect(await searchNames('dolo')).toEqual(['Dolo 650']);
});

test('keeps to an inventory filter', async () => {
  await addTestStock(context, { name: 'Para A', reorderLevel: 10 });
  await addTestStock(context, { name: 'Para B' });

  expect(await searchNames('para', { filter: 'low' })).toEqual(['Para A']);
});

test('omits archived medicines', async () => {
  const { medicineId } = await addTestStock(context);
  await setMedicineArchived(context, { medicineId, isArchived: true });

  expect(await searchNames('para')).toEqual([]);
});

test('follows a local rename', async () => {
  const { medicineId } = await addTestStock(context, { name: 'Old Brand' });
  await saveMedicine(context, { id: medicineId, name: 'New Label' });

  expect(await searchNames('brand')).toEqual([]);
  expect(await searchNames('label')).toEqual(['New Label']);
});

test('follows a downloaded rename', async () => {
  const medicine = createMedicineRow({ name: 'Old Brand' });
  await downloadMedicines([medicine]);
  await downloadMedicines([{ ...medicine, name: 'New Label' }]);

  expect(await searchNames('abel')).toEqual(['New Label']);
});

test('does not give the words of a deleted medicine to the next one', async () => {
  const medicine = createMedicineRow({ name: 'Old Brand' });
  await downloadMedicines([medicine]);
  await deleteRows(context.database, 'medicines', [medicine.id]);
  await addMedicines(['New Label']);

  expect(await searchNames('brand')).toEqual([]);
});

test('finds a duplicate name that differs in case, spacing and punctuation', async () => {
  await addMedicines(['Dolo-650 Tablet']);

  expect(await findMedicinesByName(context.database, ' dolo650  TABLET')).toHaveLength(1);
});
