import { cancelBill } from '../../src/database/billCancellation';
import { saveCustomer } from '../../src/database/customers';
import { listUnsentChanges } from '../../src/sync/failedChanges';
import { MAX_BATCH_LENGTH } from '../../src/sync/push';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';
import { getBatchQuantity } from '../support/stockFixtures';

import { isPushRequest } from './faultyTransport';
import { checkInvariants } from './invariants';
import { synchronizeDevices } from './simulatedDevice';
import { createStockedStore } from './stockedStore';

const server = setUpTestServer();

/** Queues a full batch, so that the second sender takes the bills that follow. */
const queueFullBatch = async context => {
  for (let index = 0; index < MAX_BATCH_LENGTH; index += 1) {
    await saveCustomer(context, { name: `Customer ${index}` });
  }
};

test('a bill that overtakes its new customer is applied in the same sync, with its cancellation', async () => {
  const { first, second, devices, batchId } = await createStockedStore(server, 10);
  await queueFullBatch(first.context);
  const customerId = await saveCustomer(first.context, { name: 'Asha Verma' });
  const cartFields = { customerId, paymentMode: 'credit' };
  await sellBatches(first.context, [{ batchId, quantity: 2 }], cartFields);
  const billId = await sellBatches(first.context, [{ batchId, quantity: 3 }], cartFields);
  await cancelBill(first.context, { billId, reason: 'Wrong item' });

  await first.synchronize();

  expect(await listUnsentChanges(first.database)).toEqual([]);
  await synchronizeDevices(devices);
  expect(await getBatchQuantity(second.database, batchId)).toBe(8);
  await checkInvariants(devices);
});

test('a response lost by the second sender fails the sync, and its bill applies once', async () => {
  const { first, devices, batchId } = await createStockedStore(server, 10);
  await queueFullBatch(first.context);
  await sellBatches(first.context, [{ batchId, quantity: 2 }]);
  first.transport.chooseFault = config =>
    isPushRequest(config) && config.data.includes('bill.create') && 'dropResponse';
  await expect(first.synchronize()).rejects.toThrow('Simulated network failure');
  first.transport.chooseFault = null;

  await synchronizeDevices(devices);

  expect(await getBatchQuantity(first.database, batchId)).toBe(8);
  await checkInvariants(devices);
});
