import { sellBatches } from '../../test/support/billing';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { saveMedicine } from '../database/medicineEdits';
import { getRow } from '../database/rows';
import { writeOffStock } from '../database/stockAdjustments';
import { getSyncState, updateSyncState } from '../database/syncState';

import { discardChange, listUnsentChanges, retryChange } from './failedChanges';

let context;
let database;
let stock;

/** Marks the latest change as refused, and returns its position. */
const refuseLatestChange = async () => {
  const { position } = await database.get(
    `UPDATE pendingChanges SET status = 'failed'
     WHERE position = (SELECT max(position) FROM pendingChanges) RETURNING position`
  );
  return position;
};

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  stock = await addTestStock(context, { quantity: 10, rack: 'A1' });
});

test('discarding a new record removes it', async () => {
  await discardChange(database, await refuseLatestChange());
  expect(await getRow(database, 'medicines', stock.medicineId)).toBeNull();
});

test('discarding an edit restores the previous value', async () => {
  await saveMedicine(context, { id: stock.medicineId, rack: 'B2' });
  await discardChange(database, await refuseLatestChange());
  expect((await getRow(database, 'medicines', stock.medicineId)).rack).toBe('A1');
});

test('discarding a write-off restores the stock', async () => {
  await writeOffStock(context, { batchId: stock.batchId, quantity: 4, reason: 'Damaged' });
  await discardChange(database, await refuseLatestChange());
  expect(await getBatchQuantity(database, stock.batchId)).toBe(10);
});

test('discarding rewinds the cursor to the time of the change', async () => {
  await updateSyncState(database, { cursor: 5 });
  await saveMedicine(context, { id: stock.medicineId, rack: 'B2' });
  await updateSyncState(database, { cursor: 9 });
  await discardChange(database, await refuseLatestChange());
  expect((await getSyncState(database)).cursor).toBe(5);
});

test('a bill cannot be discarded', async () => {
  await sellBatches(context, [{ batchId: stock.batchId }]);
  await expect(discardChange(database, await refuseLatestChange())).rejects.toMatchObject({
    code: 'sync:errors.changeIsPermanent',
  });
});

test('stock that an unsent bill sold cannot be discarded', async () => {
  const position = await refuseLatestChange();
  await sellBatches(context, [{ batchId: stock.batchId }]);
  await expect(discardChange(database, position)).rejects.toMatchObject({
    code: 'sync:errors.changeIsInUse',
  });
});

test('a change whose result is unknown cannot be discarded', async () => {
  const [{ position }] = await listUnsentChanges(database);
  await expect(discardChange(database, position)).rejects.toMatchObject({
    code: 'sync:errors.changeIsBeingSent',
  });
});

test('a retried change is pending again', async () => {
  await retryChange(database, await refuseLatestChange());
  expect(await listUnsentChanges(database)).toMatchObject([{ status: 'pending' }]);
});
