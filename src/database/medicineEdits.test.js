import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { createMedicineRow } from '../domain/medicines';

import { listBarcodes } from './barcodes';
import { refreshDerivedTables } from './derivedTables';
import { saveMedicine, updateMedicines } from './medicineEdits';
import { countTaxIssues, listMedicineIdsForTax, listMedicinesForTax } from './medicineTax';
import { insertRows } from './rows';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listPayloads = async () => {
  const changes = await context.database.all('SELECT * FROM pendingChanges ORDER BY position');
  return changes.map(change => JSON.parse(change.payload));
};

test('an edit that changes nothing queues nothing', async () => {
  const { medicineId } = await addTestStock(context, { rack: 'A-1' });

  await saveMedicine(context, { id: medicineId, rack: 'A-1', barcodes: [] });

  expect(await listPayloads()).toHaveLength(1);
});

test('the given barcodes replace the stored ones', async () => {
  const { medicineId } = await addTestStock(context, { barcode: 'OLD-1' });

  await saveMedicine(context, { id: medicineId, barcodes: ['NEW-1'] });

  expect(await listBarcodes(context.database, { medicineId })).toMatchObject([{ code: 'NEW-1' }]);
});

test('a bulk edit is sent in changes of at most 500 rows', async () => {
  const rows = Array.from({ length: 501 }, () => createMedicineRow({ name: 'Item' }));
  await context.database.transaction(async tx => {
    await insertRows(tx, 'medicines', rows);
    await refreshDerivedTables(tx, ['medicines']);
  });
  const ids = await listMedicineIdsForTax(context.database, { filter: 'missing' });

  await updateMedicines(
    context,
    ids.map(id => ({ id, gstRate: 5 }))
  );

  expect((await listPayloads()).map(payload => payload.medicines.length)).toEqual([500, 1]);
  expect((await countTaxIssues(context.database)).missingCount).toBe(0);
});

test('staff cannot edit in bulk', async () => {
  const staffContext = await createTestContext({ role: 'staff' });

  await expect(updateMedicines(staffContext, [])).rejects.toMatchObject({
    code: 'inventory:errors.ownerOnly',
  });
});

test.each([
  [{ filter: 'missing' }, ['Balm']],
  [{ filter: 'superseded' }, ['Cream']],
  [{ filter: '0' }, ['Drops']],
  [{ filter: 'all', query: '3304' }, ['Cream']],
])('the tax list for %j is %j', async (selection, expectedNames) => {
  await addTestStock(context, { name: 'Balm', gstRate: null });
  await addTestStock(context, { name: 'Cream', gstRate: 28, hsn: '3304' });
  await addTestStock(context, { name: 'Drops', gstRate: 0 });

  const medicines = await listMedicinesForTax(context.database, { ...selection, limit: 10 });

  expect(medicines.map(({ name }) => name)).toEqual(expectedNames);
});
