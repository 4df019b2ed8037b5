import { reverseSupplierReturn, saveSupplierReturn } from '../../src/database/supplierReturns';
import { addTestPurchase, editTestPurchase } from '../support/purchaseFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { getBatchQuantity } from '../support/stockFixtures';

import { checkInvariants } from './invariants';
import { synchronizeDevices } from './simulatedDevice';
import { createStockedStore } from './stockedStore';

const server = setUpTestServer();

test.each([
  ['first', devices => devices],
  ['last', devices => [...devices].reverse()],
])(
  'of two offline edits to a purchase the later stands, if the earlier syncs %s',
  async (order, arrangeDevices) => {
    const { first, second, devices } = await createStockedStore(server);
    const { purchaseId, batchIds } = await addTestPurchase(first.context);
    await synchronizeDevices(devices);

    await editTestPurchase(first.context, purchaseId, { packCount: 8 });
    const laterClock = { now: () => first.context.clock.now() + 1 };
    await editTestPurchase({ ...second.context, clock: laterClock }, purchaseId, { packCount: 7 });
    await synchronizeDevices(arrangeDevices(devices));

    for (const { database } of devices) {
      expect(await getBatchQuantity(database, batchIds[0])).toBe(7);
    }
    await checkInvariants(devices);
  }
);

test('a supplier return that two offline devices reverse restores its stock once', async () => {
  const { first, devices } = await createStockedStore(server);
  const { supplierId, batchIds } = await addTestPurchase(first.context);
  const lines = [{ batchId: batchIds[0], quantity: 4 }];
  const returnId = await saveSupplierReturn(first.context, { supplierId, lines, totalPaise: 100 });
  await synchronizeDevices(devices);

  for (const { context } of devices) {
    await reverseSupplierReturn(context, { returnId });
  }
  await synchronizeDevices(devices);

  expect(await getBatchQuantity(first.database, batchIds[0])).toBe(10);
  await checkInvariants(devices);
});
