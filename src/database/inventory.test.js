import fc from 'fast-check';

import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { addDays } from '../domain/dates';
import { createMedicineRow } from '../domain/medicines';

import { refreshDerivedTables } from './derivedTables';
import {
  countInventoryFilters,
  countStockAlerts,
  getStockValue,
  listInventory,
  listLowStockMedicines,
} from './inventory';
import { setMedicineArchived } from './medicineEdits';
import { listStockedMedicines } from './medicines';
import { deleteRows, upsertRows } from './rows';

const today = '2027-01-11';
let context;

beforeEach(async () => {
  context = await createTestContext();
});

const countAlerts = (date = today) =>
  countStockAlerts(context.database, { today: date, expiryAlertDays: 90 });

const listNames = async options => {
  const medicines = await listInventory(context.database, { today, limit: 50, ...options });
  return medicines.map(({ name }) => name);
};

test.each([
  [51, 0],
  [50, 1],
])('with a reorder level of 5 strips, %i tablets count as %i low', async (quantity, expected) => {
  await addTestStock(context, { unitsPerPack: 10, reorderLevel: 5, quantity });

  expect((await countAlerts()).lowStockCount).toBe(expected);
});

test('a blank reorder level never alerts', async () => {
  await addTestStock(context, { expiry: '2026-12-31' });

  expect((await countAlerts()).lowStockCount).toBe(0);
});

test('a medicine becomes low on the day after a batch expires, without a write', async () => {
  const { medicineId } = await addTestStock(context, { reorderLevel: 5, quantity: 3 });
  await addTestStock(context, { medicineId, expiry: '2027-01-31' });

  expect((await countAlerts('2027-01-31')).lowStockCount).toBe(0);
  expect((await countAlerts('2027-02-01')).lowStockCount).toBe(1);
});

test.each([
  ['2027-01-29', 0],
  ['2027-01-30', 1],
  ['2027-04-30', 1],
  ['2027-05-01', 0],
])('on %s, stock that expires on 30 April counts as %i expiring', async (date, expected) => {
  await addTestStock(context, { expiry: '2027-04-30' });

  expect((await countAlerts(date)).expiringCount).toBe(expected);
});

test('an archived medicine raises no alert', async () => {
  const { medicineId } = await addTestStock(context, { reorderLevel: 50, expiry: '2027-01-31' });
  await setMedicineArchived(context, { medicineId, isArchived: true });

  expect(await countAlerts()).toEqual({ lowStockCount: 0, expiringCount: 0 });
});

test('lists expiring medicines by their next expiry', async () => {
  const { medicineId } = await addTestStock(context, { name: 'A', expiry: '2027-03-31' });
  await addTestStock(context, { medicineId, expiry: '2026-06-30' });
  await addTestStock(context, { name: 'B', expiry: '2027-01-31' });

  expect(await listNames({ filter: 'expiring', dayCount: 90 })).toEqual(['B', 'A']);
});

test('pages by name, whatever the letter case', async () => {
  for (const name of ['cetirizine', 'Bandage', 'amlodipine']) {
    await addTestStock(context, { name });
  }

  expect(await listNames({ filter: 'all', limit: 2, offset: 1 })).toEqual([
    'Bandage',
    'cetirizine',
  ]);
});

test('lists low medicines with their unexpired quantity', async () => {
  const { medicineId } = await addTestStock(context, { reorderLevel: 5, quantity: 3 });
  await addTestStock(context, { medicineId, expiry: '2026-12-31' });

  expect(await listLowStockMedicines(context.database, { today })).toMatchObject([{ quantity: 3 }]);
});

test('values stock without counting an unknown cost as zero', async () => {
  await addTestStock(context, { unitsPerPack: 10, quantity: 15, purchaseRatePaise: 8000 });
  await addTestStock(context, { quantity: 1, mrpPaise: 500 });
  await addTestStock(context, { quantity: 2, mrpPaise: 300, expiry: '2026-12-31' });

  expect(await getStockValue(context.database, { today })).toEqual({
    mrpPaise: 17300,
    costPaise: 12000,
    expiredMrpPaise: 600,
    uncostedBatchCount: 1,
  });
});

test('counts equal those computed from the rows, whatever order the rows arrive in', async () => {
  const medicineIds = ['m1', 'm2'];
  const medicine = fc
    .record({
      id: fc.constantFrom(...medicineIds),
      reorderLevel: fc.option(fc.nat(4)),
      unitsPerPack: fc.constantFrom(1, 2),
    })
    .map(fields => createMedicineRow({ name: 'Item', ...fields }));
  const batch = fc.record({
    id: fc.constantFrom('b1', 'b2', 'b3', 'b4'),
    medicineId: fc.constantFrom(...medicineIds),
    batchNo: fc.constant('B1'),
    expiry: fc.constantFrom(null, '2026-12-31', '2027-01-31', '2027-03-31'),
    mrpPaise: fc.constantFrom(100, 200),
    unitsPerPack: fc.constant(1),
    createdAt: fc.constant(0),
    quantity: fc.integer({ min: -6, max: 12 }),
  });
  const step = fc.oneof(
    medicine.map(
      row => tx =>
        upsertRows(tx, 'medicines', { columns: Object.keys(row), values: [Object.values(row)] })
    ),
    batch.map(
      row => tx =>
        upsertRows(tx, 'batches', { columns: Object.keys(row), values: [Object.values(row)] })
    ),
    batch.map(
      row => tx => tx.run('UPDATE batches SET quantity = ? WHERE id = ?', [row.quantity, row.id])
    ),
    batch.map(row => tx => deleteRows(tx, 'batches', row.quantity < 0 ? [row.id] : []))
  );
  const { database } = context;

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 40 }),
      fc.nat(90),
      async (steps, dayOffset) => {
        await database.transaction(async tx => {
          await tx.run('DELETE FROM medicines');
          await tx.run('DELETE FROM batches');
          for (const applyStep of steps) {
            await applyStep(tx);
          }
          await refreshDerivedTables(tx, ['medicines']);
        });
        const date = addDays(today, dayOffset);
        const medicines = await listStockedMedicines(database, { medicineIds, today: date });
        const countWhere = predicate => medicines.filter(predicate).length;

        expect(await countInventoryFilters(database, { today: date, dayCounts: [30, 60] })).toEqual(
          {
            allCount: medicines.length,
            archivedCount: 0,
            lowStockCount: countWhere(item => item.isLowStock),
            expiredCount: countWhere(item => item.expiredQuantity > 0),
            expiringCounts: [30, 60].map(dayCount =>
              countWhere(
                item => item.quantity > 0 && item.expiry && item.expiry <= addDays(date, dayCount)
              )
            ),
          }
        );
      }
    ),
    { seed: 4, numRuns: 200 }
  );
});
