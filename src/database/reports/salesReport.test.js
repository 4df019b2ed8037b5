import { sellBatches } from '../../../test/support/billing';
import { createDayRange, setIndiaTime } from '../../../test/support/reportFixtures';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createTestContext } from '../../../test/support/testContext';
import { createId } from '../../domain/ids';
import { createPresetPeriod } from '../../domain/reportPeriods';
import { cancelBill } from '../billCancellation';
import { getRow, insertRows } from '../rows';
import { saveSaleReturn } from '../saleReturns';

import { listBillMargins } from './billMargins';
import { listItemSales } from './itemSales';
import { getSalesReport, listMonthlyGrowth } from './salesReport';

const TODAY = '2027-01-11';
const JANUARY = { startDate: '2027-01-01', endDate: TODAY };

let context;
let batchId;

beforeEach(async () => {
  context = await createTestContext();
  setIndiaTime(context, '2026-11-01T09:00');
  ({ batchId } = await addTestStock(context, { purchaseRatePaise: 8000, quantity: 100 }));
});

/** Each unit sells for ₹112, of which ₹100 is taxable and ₹20 is margin. */
const sellBatchAt = (indiaTime, quantity = 1) => {
  setIndiaTime(context, indiaTime);
  return sellBatches(context, [{ batchId, quantity }]);
};

const returnAt = (indiaTime, billId, { quantity = 1, isRestocked = true } = {}) => {
  setIndiaTime(context, indiaTime);
  return saveSaleReturn(context, { billId, items: [{ position: 0, quantity, isRestocked }] });
};

const getReport = range => getSalesReport(context.database, { range });

test('6 tablets of a strip of 15 at 10% off have a margin of 5.90 in every report', async () => {
  const strip = await addTestStock(context, {
    name: 'Pantoprazole 40',
    unitsPerPack: 15,
    mrpPaise: 15500,
    purchaseRatePaise: 11810,
    gstRate: 5,
  });
  setIndiaTime(context, '2027-01-10T12:00');
  await sellBatches(context, [{ batchId: strip.batchId, quantity: 6, discountBasisPoints: 1000 }]);

  const options = { range: JANUARY, limit: 10 };
  const figures = [
    await getReport(JANUARY),
    ...(await listItemSales(context.database, options)),
    ...(await listBillMargins(context.database, options)),
  ];
  expect(figures.map(row => row.marginPaise)).toEqual([590, 590, 590]);
});

test('a bill at 00:30 on 1 April in India counts on 1 April', async () => {
  await sellBatchAt('2027-04-01T00:30');

  const { series } = await getReport({ startDate: '2027-03-31', endDate: '2027-04-01' });

  expect(series.points).toMatchObject([
    { date: '2027-03-31', billCount: 0 },
    { date: '2027-04-01', billCount: 1 },
  ]);
});

test('a sale of unknown cost is left out of the margin and reported', async () => {
  const uncosted = await addTestStock(context, { name: 'Bandage' });
  await sellBatchAt('2027-01-10T12:00');
  await sellBatches(context, [{ batchId: uncosted.batchId, quantity: 2 }]);

  expect(await getReport(JANUARY)).toMatchObject({
    salesPaise: 33600,
    marginPaise: 2000,
    costedTaxablePaise: 10000,
    uncostedPaise: 22400,
  });
});

test.each([
  ['margin', ['Face Wash', 'Paracetamol 650 Tablet', 'Bandage']],
  ['sales', ['Bandage', 'Paracetamol 650 Tablet', 'Face Wash']],
  ['lowestMargin', ['Paracetamol 650 Tablet', 'Face Wash', 'Bandage']],
])('the ranking %s lists %j', async (ranking, expectedNames) => {
  const faceWash = await addTestStock(context, { name: 'Face Wash', purchaseRatePaise: 1000 });
  const uncosted = await addTestStock(context, { name: 'Bandage' });
  await sellBatchAt('2027-01-10T12:00', 2);
  await sellBatches(context, [faceWash, { ...uncosted, quantity: 3 }]);

  const items = await listItemSales(context.database, { range: JANUARY, ranking, limit: 10 });

  expect(items.map(item => item.name)).toEqual(expectedNames);
});

test.each([
  ['a restocked return gives its cost back', true, -2000],
  ['a written-off return keeps its cost', false, -10000],
])('%s', async (_, isRestocked, marginPaise) => {
  await returnAt('2027-01-10T12:00', await sellBatchAt('2027-01-09T12:00', 3), { isRestocked });

  expect(await getReport(createDayRange('2027-01-10'))).toMatchObject({
    salesPaise: -11200,
    returnedPaise: 11200,
    marginPaise,
  });
});

test("a bill's margin is net of a return after the range", async () => {
  await returnAt('2027-01-10T12:00', await sellBatchAt('2026-12-09T12:00', 3));

  const range = createDayRange('2026-12-09');
  const bills = await listBillMargins(context.database, { range, limit: 10 });

  expect(bills).toMatchObject([{ salesPaise: 22400, marginPaise: 4000 }]);
});

test('units that two devices both took back are subtracted once', async () => {
  const billId = await sellBatchAt('2027-01-09T12:00', 3);
  const saleReturnId = await returnAt('2027-01-10T12:00', billId, { quantity: 2 });
  const saleReturn = await getRow(context.database, 'saleReturns', saleReturnId);
  const line = await context.database.get('SELECT * FROM saleReturnLines');
  const duplicate = { ...saleReturn, id: createId(), excessPaise: 11200 };
  await insertRows(context.database, 'saleReturns', [duplicate]);
  await insertRows(context.database, 'saleReturnLines', [
    { ...line, id: createId(), saleReturnId: duplicate.id },
  ]);

  expect(await getReport(JANUARY)).toMatchObject({ salesPaise: 0, marginPaise: 0 });
});

test('a later cancellation removes a bill and its return from cached periods', async () => {
  const range = { startDate: '2026-11-01', endDate: TODAY };
  const billId = await sellBatchAt('2026-11-09T12:00', 3);
  await returnAt('2026-12-10T12:00', billId);
  await getReport(range);
  await listItemSales(context.database, { range, limit: 10 });

  await cancelBill(context, { billId, reason: 'Wrong item' });

  expect(await getReport(range)).toMatchObject({ salesPaise: 0, billCount: 0, returnedPaise: 0 });
  expect(await listItemSales(context.database, { range, limit: 10 })).toEqual([]);
});

test('a partial month is compared with the same days of the month before', async () => {
  await sellBatchAt('2026-11-20T12:00', 5);
  await sellBatchAt('2026-12-11T23:59', 2);
  await sellBatchAt('2026-12-12T00:00', 8);
  await sellBatchAt('2027-01-05T12:00', 3);

  const months = await listMonthlyGrowth(context.database, { today: TODAY });
  const report = await getSalesReport(context.database, createPresetPeriod('thisMonth', TODAY));

  expect(months.map(month => month.growthBasisPoints)).toEqual([5000, 10000, null]);
  expect(report.growthBasisPoints).toBe(5000);
});

test("one day's chart extends to an hour with a sale outside the usual ones", async () => {
  await sellBatchAt('2027-01-10T23:30');

  const { series } = await getReport(createDayRange('2027-01-10'));

  expect(series.points.map(point => point.billCount)).toEqual([...Array(15).fill(0), 1]);
});
