import { cancelBill } from '../../src/database/billCancellation';
import { listStatementEntries } from '../../src/database/statements';
import { sellBatches } from '../support/billing';
import { addCreditSale, addTestCustomer, getDues, returnUnits } from '../support/customerFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

import { checkInvariants } from './invariants';
import { synchronizeDevices } from './simulatedDevice';
import { createStockedStore } from './stockedStore';

const server = setUpTestServer();

const createSyncedSale = async () => {
  const store = await createStockedStore(server);
  const sale = await addCreditSale(store.first.context);
  await synchronizeDevices(store.devices);
  return { ...store, ...sale };
};

test.each(['cancellation', 'return'])(
  'an offline cancellation and return reverse a bill once when the %s syncs first',
  async firstChange => {
    const { first, second, devices, billId, batchId, customerId } = await createSyncedSale();
    await cancelBill(first.context, { billId });
    await returnUnits(second.context, billId, 2);

    await synchronizeDevices(firstChange === 'cancellation' ? devices : [second, first]);

    expect(await getBatchQuantity(first.database, batchId)).toBe(10);
    expect(await getDues(first, customerId)).toBe(0);
    await checkInvariants(devices);
  }
);

test.each([1050, 1040])(
  'two offline returns of a rounded bill at %i paise a unit leave no dues',
  async mrpPaise => {
    const { first, devices } = await createStockedStore(server);
    const customerId = await addTestCustomer(first.context);
    const { batchId } = await addTestStock(first.context, { name: 'ORS Sachet', mrpPaise });
    const cartFields = { customerId, paymentMode: 'credit' };
    const billId = await sellBatches(first.context, [{ batchId, quantity: 2 }], cartFields);
    await synchronizeDevices(devices);

    for (const { context } of devices) {
      await returnUnits(context, billId, 1);
    }
    await synchronizeDevices(devices);

    expect(await getDues(first, customerId)).toBe(0);
    await checkInvariants(devices);
  }
);

test('the statement counts units that two offline devices returned once', async () => {
  const { first, devices, billId, customerId } = await createSyncedSale();

  for (const { context } of devices) {
    await returnUnits(context, billId, 3);
  }
  await synchronizeDevices(devices);

  const entries = await listStatementEntries(first.database, { customerId });
  expect(entries.map(entry => entry.amountPaise)).toEqual([-20000, -30000, 50000]);
});

test('cancelling a bill after excess returns shows no dues before the next sync', async () => {
  const { first, devices, billId, customerId } = await createSyncedSale();
  for (const { context } of devices) {
    await returnUnits(context, billId, 3);
  }
  await synchronizeDevices(devices);

  await cancelBill(first.context, { billId });

  expect(await getDues(first, customerId)).toBe(0);
});
