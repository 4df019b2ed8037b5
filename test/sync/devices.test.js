import { cancelBill } from '../../src/database/billCancellation';
import { updateBatch } from '../../src/database/stockAdjustments';
import { getSyncState } from '../../src/database/syncState';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

import { isPullRequest } from './faultyTransport';
import { checkInvariants } from './invariants';
import { createServerBackup } from './serverBackup';
import { fetchServerRows } from './serverState';
import { createSimulatedDevice, createSyncedDevice, synchronizeDevices } from './simulatedDevice';
import { createStockedStore, listBillNumbers } from './stockedStore';

const server = setUpTestServer();

/** Saves and syncs `billCount` bills, each under a sequence number of its own. */
const sellAndSync = async (device, batchId, billCount) => {
  const billIds = [];
  while (billIds.length < billCount) {
    billIds.push(await sellBatches(device.context, [{ batchId }]));
    await device.synchronize();
  }
  return billIds;
};

test('a reinstalled device numbers its bills unlike every earlier bill', async () => {
  const { first, batchId } = await createStockedStore(server);
  const billIds = await sellAndSync(first, batchId, 4);
  await cancelBill(first.context, { billId: billIds[3], reason: 'Wrong item' });
  await first.synchronize();

  await first.reinstall();
  await first.synchronize();
  await sellBatches(first.context, [{ batchId }]);

  expect(new Set(await listBillNumbers(first)).size).toBe(5);
});

test('a SQLite file copied to another phone gets a new device code', async () => {
  const { first } = await createStockedStore(server);
  await first.replaceKeychain();
  await first.synchronize();
  expect((await getSyncState(first.database)).deviceCode).toBe('A3');
});

test('a new device can bill before it has any history', async () => {
  const { owner, first, batchId } = await createStockedStore(server, 10);
  await sellAndSync(first, batchId, 3);
  const newDevice = await createSimulatedDevice(server.url, owner);
  newDevice.transport.chooseFault = ({ url }) => url === '/sync/history' && 'dropRequest';
  await expect(newDevice.synchronize()).rejects.toThrow('Simulated network failure');

  await sellBatches(newDevice.context, [{ batchId }]);

  expect(await listBillNumbers(newDevice)).toEqual(['NM-A3-000001']);
  expect(await getBatchQuantity(newDevice.database, batchId)).toBe(6);
});

test('an interrupted history download resumes without repeating a page', async () => {
  const { owner, first, batchId } = await createStockedStore(server);
  await sellAndSync(first, batchId, 4);
  const newDevice = await createSimulatedDevice(server.url, owner, { pageRowCount: 1 });
  await newDevice.synchronize({ shouldYield: () => true });
  expect(await listBillNumbers(newDevice)).toEqual(['NM-A1-000004']);
  const { historyCursor } = await getSyncState(newDevice.database);

  await newDevice.restart();
  const requestedCursors = [];
  newDevice.transport.onResponse = ({ params }) => requestedCursors.push(params.until ?? 0);
  await newDevice.synchronize();

  expect(Math.max(...requestedCursors)).toBe(historyCursor);
  expect(await listBillNumbers(newDevice)).toHaveLength(4);
});

test('sales and edits during a first download leave the new device equal to the server', async () => {
  const { owner, first, batchId } = await createStockedStore(server, 100);
  const batchIds = [batchId];
  for (const name of ['Amlodipine', 'Cetirizine', 'Pantoprazole']) {
    batchIds.push((await addTestStock(first.context, { name, quantity: 100 })).batchId);
    await sellAndSync(first, batchIds.at(-1), 1);
  }
  const newDevice = await createSimulatedDevice(server.url, owner, { pageRowCount: 2 });
  let pullCount = 0;
  newDevice.transport.onResponse = async config => {
    if (isPullRequest(config) && pullCount < 12) {
      pullCount += 1;
      await sellBatches(first.context, [{ batchId: batchIds[pullCount % 4] }]);
      await updateBatch(first.context, { batchId, mrpPaise: 20000 + pullCount });
      await first.synchronize();
    }
  };

  await newDevice.synchronize();
  newDevice.transport.onResponse = null;
  await newDevice.synchronize();

  await checkInvariants([first, newDevice]);
});

test('after a restore from backup, the 20 later bills return and no number repeats', async () => {
  const { owner, first, batchId } = await createStockedStore(server, 100);
  const backup = await createServerBackup(server);
  const laterDevice = await createSyncedDevice(server.url, owner);
  await sellAndSync(first, batchId, 10);
  await sellAndSync(laterDevice, batchId, 10);
  await backup.restore();
  await backup.dispose();

  const newDevice = await createSyncedDevice(server.url, owner);
  await sellAndSync(newDevice, batchId, 1);
  // Its session began after the backup, so the restored server does not know it.
  await laterDevice.signIn(owner);
  const devices = [first, laterDevice, newDevice];
  await synchronizeDevices(devices);

  expect((await fetchServerRows(first)).bills).toHaveLength(21);
  await checkInvariants(devices);
});
