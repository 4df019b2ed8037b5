import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext, TEST_INSTANT } from '../../test/support/testContext';
import { createId } from '../domain/ids';
import { cancelBill } from './billCancellation';
import { listRecentDailySales } from './homeSummary';
import { insertRows } from './rows';

const TODAY = '2027-01-11';

let context;
let batchId;

beforeEach(async () => {
  context = await createTestContext();
  ({ batchId } = await addTestStock(context, { mrpPaise: 10000 }));
});

const sellBatchAt = indiaTime => {
  context.clock.setTime(Date.parse(`${indiaTime}+05:30`));
  return sellBatches(context, [{ batchId, quantity: 1 }]);
};

const insertReturn = (billId, totalPaise) =>
  context.database.transaction(tx =>
    insertRows(tx, 'saleReturns', [
      {
        id: createId(),
        number: 'NM-A1-R00001',
        billId,
        createdAt: TEST_INSTANT,
        createdBy: context.user.id,
        businessDate: TODAY,
        taxablePaise: totalPaise,
        cgstPaise: 0,
        sgstPaise: 0,
        roundOffPaise: 0,
        totalPaise,
        creditedPaise: 0,
        refundPaise: totalPaise,
      },
    ])
  );

const listDays = () => listRecentDailySales(context.database, { today: TODAY });

test('assigns bills to days at midnight in India', async () => {
  await sellBatchAt('2027-01-04T23:59');
  await sellBatchAt('2027-01-05T00:00');
  await sellBatchAt('2027-01-10T23:59');
  await sellBatchAt('2027-01-11T00:00');
  await sellBatchAt('2027-01-11T00:30');
  expect((await listDays()).map(day => day.billCount)).toEqual([1, 0, 0, 0, 0, 1, 2]);
});

test('subtracts a return on the day of the return', async () => {
  await insertReturn(await sellBatchAt('2027-01-10T12:00'), 4000);
  expect((await listDays()).slice(-2).map(day => day.salesPaise)).toEqual([10000, -4000]);
});

test('leaves out a cancelled bill and its returns', async () => {
  const billId = await sellBatchAt('2027-01-11T09:00');
  await insertReturn(billId, 4000);
  await cancelBill(context, { billId, reason: 'Wrong item' });
  expect((await listDays()).at(-1)).toEqual({ date: TODAY, salesPaise: 0, billCount: 0 });
});

test('scans neither bills nor returns', async () => {
  const querySpy = jest.spyOn(context.database, 'all');
  await listDays();
  const [sql, parameters] = querySpy.mock.lastCall;
  const plan = await context.database.all(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(plan.filter(step => /^SCAN (bills|saleReturns)/.test(step.detail))).toEqual([]);
});
