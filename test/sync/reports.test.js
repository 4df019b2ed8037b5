import { createRandom } from '../../dev/demo/random';
import { signUpOwner } from '../../dev/headless/accounts';
import { arrangeStore, openHeadlessDevice } from '../../dev/headless/headlessDevice';
import { getDashboard } from '../../src/api/dashboardApi';
import { countStockAlerts } from '../../src/database/inventory';
import { listDailySales } from '../../src/database/reports/dailySales';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { addDays, getBusinessDate } from '../../src/domain/dates';
import { sumField } from '../../src/domain/money';
import { sellBatches } from '../support/billing';
import { generateSalesHistory } from '../support/salesHistory';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const YEAR_TIMEOUT_MS = 180_000;

const server = setUpTestServer();

const pickSales = ({ salesPaise, billCount, returnedPaise }) => ({
  salesPaise,
  billCount,
  returnedPaise,
});

const getServerFigures = async ({ api }, date) => (await getDashboard(api, date)).stores[0];

const openNewStore = async () => {
  const owner = await signUpOwner(server.url);
  return { owner, device: await openHeadlessDevice(server.url, owner) };
};

test(
  'phone and server agree on each day of a year with cancellations, returns and midnight bills',
  async () => {
    const today = getBusinessDate(Date.now());
    const owner = await signUpOwner(server.url);
    const options = { random: createRandom(8), endDate: today, dayCount: 365, dailyBillCount: 3 };
    await arrangeStore(server.url, owner, context => generateSalesHistory(context, options));
    const device = await openHeadlessDevice(server.url, owner);

    const range = { startDate: addDays(today, -365), endDate: today };
    const phoneDays = await listDailySales(device.context.database, range);
    const serverDays = [];
    for (const { date } of phoneDays) {
      serverDays.push(await getServerFigures(device, date));
    }

    expect(sumField(phoneDays, 'billCount')).toBeGreaterThan(700);
    expect(sumField(phoneDays, 'returnedPaise')).toBeGreaterThan(0);
    expect(serverDays.map(pickSales)).toEqual(phoneDays.map(pickSales));
  },
  YEAR_TIMEOUT_MS
);

test('phone and server subtract once the units that two offline devices took back', async () => {
  const { owner, device } = await openNewStore();
  const { batchId } = await addTestStock(device.context, { purchaseRatePaise: 8000 });
  const billId = await sellBatches(device.context, [{ batchId, quantity: 3 }]);
  await device.synchronize();
  const devices = [device, await openHeadlessDevice(server.url, owner)];
  const items = [{ position: 0, quantity: 2, isRestocked: true }];
  for (const { context } of devices) {
    await saveSaleReturn(context, { billId, items });
  }
  for (const { synchronize } of [...devices, device]) {
    await synchronize();
  }

  const date = getBusinessDate(Date.now());
  const [day] = await listDailySales(device.context.database, { startDate: date, endDate: date });
  expect(day).toMatchObject({ salesPaise: 0, marginPaise: 0 });
  expect(pickSales(await getServerFigures(device, date))).toEqual(pickSales(day));
});

test('phone and server count the same stock alerts as stock changes', async () => {
  const today = getBusinessDate(Date.now());
  const random = createRandom(8);
  const { device } = await openNewStore();
  const { context } = device;
  const medicineIds = [];
  const counts = { phone: [], server: [] };

  for (let round = 0; round < 4; round += 1) {
    for (let index = 0; index < 15; index += 1) {
      const medicineFields =
        random.hasChance(0.4) && medicineIds.length > 0
          ? { medicineId: random.pickItem(medicineIds) }
          : { name: `Medicine ${round}-${index}`, unitsPerPack: random.pickItem([1, 10]) };
      const expiry = addDays(today, random.pickItem([-1, 0, 90, 91, 400]));
      const { medicineId } = await addTestStock(context, {
        ...medicineFields,
        expiry,
        quantity: random.pickItem([2, 3, 20, 21]),
        reorderLevel: random.pickItem([null, 0, 2]),
      });
      medicineIds.push(medicineId);
    }
    await device.synchronize();
    const { lowStockCount, expiringCount } = await getServerFigures(device, today);
    counts.server.push({ lowStockCount, expiringCount });
    counts.phone.push(await countStockAlerts(context.database, { today, expiryAlertDays: 90 }));
  }

  expect(counts.phone.at(-1).lowStockCount).toBeGreaterThan(0);
  expect(counts.server).toEqual(counts.phone);
});
