import { signUpStaff } from '../../dev/headless/accounts';
import { countUnacknowledgedChanges } from '../../src/database/changeQueue';
import { saveCustomer } from '../../src/database/customers';
import { saveMedicine } from '../../src/database/medicineEdits';
import { getRow } from '../../src/database/rows';
import { listUnsentChanges } from '../../src/sync/failedChanges';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';
import { getBatchQuantity } from '../support/stockFixtures';

import { isPullRequest, isPushRequest } from './faultyTransport';
import { checkInvariants } from './invariants';
import { fetchServerRows } from './serverState';
import { createSyncedDevice, synchronizeDevices } from './simulatedDevice';
import { createStockedStore, listBillNumbers } from './stockedStore';

const server = setUpTestServer();

const setPushFault = (device, fault) => {
  device.transport.chooseFault = config => isPushRequest(config) && fault;
};

const runOnFirstPull = (device, action) => {
  device.transport.onResponse = async config => {
    if (isPullRequest(config)) {
      device.transport.onResponse = null;
      await action();
    }
  };
};

test('a bill whose response is lost, then retried twice at once, applies once', async () => {
  const { first, batchId } = await createStockedStore(server, 10);
  await sellBatches(first.context, [{ batchId, quantity: 2 }]);
  setPushFault(first, 'dropResponse');
  await expect(first.synchronize()).rejects.toThrow('Simulated network failure');

  setPushFault(first, 'duplicate');
  await first.synchronize();

  expect((await fetchServerRows(first)).bills).toHaveLength(1);
  expect(await getBatchQuantity(first.database, batchId)).toBe(8);
  expect(await listUnsentChanges(first.database)).toEqual([]);
});

test('a refused bill stays with its reason, and the bills around it sync', async () => {
  const { first, second, batchId } = await createStockedStore(server);
  for (let count = 0; count < 3; count += 1) {
    await sellBatches(first.context, [{ batchId }]);
  }
  await first.database.run(
    `UPDATE pendingChanges SET payload = json_set(payload, '$.bills[0].totalPaise', 1)
     WHERE payload ->> '$.bills[0].number' = 'NM-A1-000002'`
  );
  await first.restart();

  await synchronizeDevices([first, second]);

  expect(await listBillNumbers(second)).toEqual(['NM-A1-000001', 'NM-A1-000003']);
  expect(await listUnsentChanges(first.database)).toMatchObject([
    {
      status: 'failed',
      reasonCode: 'invalid_change',
      reasonDetail: expect.stringContaining('totalPaise is 1'),
    },
  ]);
});

test('a sale saved during a pull is not undone by the pulled balance', async () => {
  const { first, second, batchId } = await createStockedStore(server, 10);
  await sellBatches(second.context, [{ batchId, quantity: 1 }]);
  await second.synchronize();
  runOnFirstPull(first, () => sellBatches(first.context, [{ batchId, quantity: 2 }]));

  await first.synchronize();

  expect(await getBatchQuantity(first.database, batchId)).toBe(7);
});

test('an edit saved during a pull keeps its value', async () => {
  const { first, second, medicineId } = await createStockedStore(server);
  await saveMedicine(second.context, { id: medicineId, rack: 'A1', hsn: '3004' });
  await second.synchronize();
  runOnFirstPull(first, () => saveMedicine(first.context, { id: medicineId, rack: 'B2' }));

  await first.synchronize();

  expect(await getRow(first.database, 'medicines', medicineId)).toMatchObject({
    rack: 'B2',
    hsn: '3004',
  });
});

test('a bill waits for its refused customer, and both sync once the customer is corrected', async () => {
  const { first, devices, batchId } = await createStockedStore(server);
  const customerId = await saveCustomer(first.context, { name: 'Asha', phone: '9'.repeat(201) });
  await first.database.run('UPDATE customers SET phone = NULL');
  await sellBatches(first.context, [{ batchId }], { customerId, paymentMode: 'credit' });
  await first.synchronize();
  const statuses = (await listUnsentChanges(first.database)).map(change => change.status);
  expect(statuses).toEqual(['failed', 'waiting']);

  await saveCustomer(first.context, { id: customerId, phone: '9876543210' });
  await synchronizeDevices(devices);

  await checkInvariants(devices);
});

test('text that the server cannot store does not make a change fail', async () => {
  const { first, devices } = await createStockedStore(server);
  const id = await saveCustomer(first.context, { name: 'Asha \\u0000 \u0000 \ud83d' });
  await synchronizeDevices(devices);
  expect((await getRow(first.database, 'customers', id)).name).toBe('Asha \\u0000 \ufffd \ufffd');
});

test("bills on a removed staff member's phone upload when the owner signs in there", async () => {
  const { owner, first, batchId } = await createStockedStore(server);
  const staff = await signUpStaff(server.url, owner);
  const staffDevice = await createSyncedDevice(server.url, staff);
  await sellBatches(staffDevice.context, [{ batchId }]);
  await first.api.delete(`/stores/${owner.storeId}/members/${staff.user.id}`);
  await expect(staffDevice.synchronize()).rejects.toThrow(/status code 40[13]/);

  await staffDevice.signIn(owner);
  await staffDevice.synchronize();

  expect((await fetchServerRows(first)).bills).toMatchObject([{ createdBy: staff.user.id }]);
});

test('a queue longer than one batch is sent in several requests', async () => {
  const { first } = await createStockedStore(server);
  for (let index = 0; index < 520; index += 1) {
    await saveCustomer(first.context, { name: `Customer ${index}` });
  }
  await first.synchronize();
  expect((await fetchServerRows(first)).customers).toHaveLength(520);
  expect((await countUnacknowledgedChanges(first.database)).unsentCount).toBe(0);
});
