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
