import { cancelBill } from '../../src/database/billCancellation';
import { saveCustomer } from '../../src/database/customers';
import { saveMedicine } from '../../src/database/medicineEdits';
import { getStockedMedicine } from '../../src/database/medicines';
import { getRow } from '../../src/database/rows';
import { countBatch } from '../../src/database/stockAdjustments';
import { addStock } from '../../src/database/stockEntries';
import { listShortfalls } from '../../src/database/syncConflicts';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

import { checkInvariants } from './invariants';
import { fetchServerRows } from './serverState';
import { synchronizeDevices } from './simulatedDevice';
import { createStockedStore } from './stockedStore';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();

test('when two offline devices sell the last unit, every bill stands and the shortfall is listed', async () => {
  const { first, second, devices, batchId, medicineId } = await createStockedStore(server, 1);
  await sellBatches(first.context, [{ batchId }]);
  await sellBatches(second.context, [{ batchId }]);
  const other = await addTestStock(second.context, { name: 'Cough Syrup' });
  await sellBatches(second.context, [{ batchId: other.batchId }]);

  await synchronizeDevices(devices);

  expect((await fetchServerRows(first)).bills).toHaveLength(3);
  const medicine = await getStockedMedicine(first.database, { medicineId, today: '2027-01-11' });
  expect(medicine.quantity).toBe(0);
  expect(await listShortfalls(first.database)).toMatchObject([{ batchId, shortQuantity: 1 }]);
});

test('a bill that two offline devices cancel is reversed once', async () => {
  const { first, devices, batchId } = await createStockedStore(server, 10);
  const customerId = await saveCustomer(first.context, { name: 'Asha Verma' });
  const cartFields = { customerId, paymentMode: 'credit' };
  const billId = await sellBatches(first.context, [{ batchId, quantity: 3 }], cartFields);
  await synchronizeDevices(devices);

  for (const { context } of devices) {
    await cancelBill(context, { billId, reason: 'Wrong item' });
  }
  await synchronizeDevices(devices);

  expect(await getBatchQuantity(first.database, batchId)).toBe(10);
  expect((await getRow(first.database, 'customers', customerId)).duesPaise).toBe(0);
  await checkInvariants(devices);
});

test("the later edit wins although its device's clock is a day slow", async () => {
  const { first, second, medicineId } = await createStockedStore(server);
  second.clockErrorMs = -ONE_DAY_MS;
  await second.synchronize();
  await saveMedicine(first.context, { id: medicineId, rack: 'Earlier' });
  await first.synchronize();
  await saveMedicine(second.context, { id: medicineId, rack: 'Later' });

  await synchronizeDevices([second, first]);

  expect((await getRow(first.database, 'medicines', medicineId)).rack).toBe('Later');
});

describe.each([
  ['first', devices => devices],
  ['last', devices => [...devices].reverse()],
])('if the earlier of two offline changes syncs %s', (order, arrangeDevices) => {
  const getLaterContext = (earlierDevice, { context }) => ({
    ...context,
    clock: { now: () => earlierDevice.context.clock.now() + 10 },
  });

  test('a count of 900 stands against a sale of 100 from 1,000', async () => {
    const { first, second, devices, batchId } = await createStockedStore(server, 1000);
    await sellBatches(first.context, [{ batchId, quantity: 100 }]);
    await countBatch(getLaterContext(first, second), { batchId, countedQuantity: 900 });

    await synchronizeDevices(arrangeDevices(devices));

    expect(await getBatchQuantity(first.database, batchId)).toBe(900);
    await checkInvariants(devices);
  });

  test("a stock entry that sets a medicine's rack keeps an edit of its schedule", async () => {
    const { first, second, devices, medicineId } = await createStockedStore(server);
    await saveMedicine(first.context, { id: medicineId, schedule: 'H1' });
    await addStock(getLaterContext(first, second), {
      medicine: { id: medicineId, rack: 'C4' },
      batch: { batchNo: 'B2', expiry: '2099-12-31', mrpPaise: 11200 },
      quantity: 5,
    });

    await synchronizeDevices(arrangeDevices(devices));

    const medicine = await getRow(first.database, 'medicines', medicineId);
    expect(medicine).toMatchObject({ schedule: 'H1', rack: 'C4' });
  });
});
