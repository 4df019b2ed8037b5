import { sellBatches } from '../../test/support/billing';
import { addCreditSale, returnUnits } from '../../test/support/customerFixtures';
import { createTestContext } from '../../test/support/testContext';
import { cancelBill } from './billCancellation';
import { saveCustomer } from './customers';
import { recordPayment, reversePayment } from './payments';
import { listStatementEntries } from './statements';

let context;
let sale;

beforeEach(async () => {
  context = await createTestContext();
  sale = await addCreditSale(context, { paidPaise: 20000 });
});

const listBalances = async options => {
  const { customerId } = sale;
  const entries = await listStatementEntries(context.database, { customerId, ...options });
  return entries.map(entry => [entry.kind, entry.balancePaise]);
};

const payCash = (amountPaise, businessDate) =>
  recordPayment(context, { customerId: sale.customerId, amountPaise, mode: 'cash', businessDate });

test('each entry has the balance after it, newest first', async () => {
  await saveCustomer(context, { id: sale.customerId, openingDuesPaise: 5000 });
  await returnUnits(context, sale.billId, 1);
  await reversePayment(context, { paymentId: await payCash(7000) });
  await cancelBill(context, { billId: sale.billId });

  expect(await listBalances()).toEqual([
    ['cancellation', 5000],
    ['reversal', 25000],
    ['payment', 18000],
    ['return', 25000],
    ['bill', 35000],
    ['opening', 5000],
  ]);
});

test('a back-dated payment is listed on its own date', async () => {
  await payCash(10000, '2027-01-05');

  expect(await listBalances()).toEqual([
    ['bill', 20000],
    ['payment', -10000],
  ]);
});

test('entries before startDate become the opening balance', async () => {
  context.clock.setTime(Date.parse('2027-02-01T00:10:00+05:30'));
  await payCash(10000);

  expect(await listBalances({ startDate: '2027-02-01' })).toEqual([
    ['payment', 20000],
    ['opening', 30000],
  ]);
});

test('a fully paid bill is not an entry', async () => {
  await sellBatches(context, [{ batchId: sale.batchId }], { customerId: sale.customerId });

  expect(await listBalances()).toEqual([['bill', 30000]]);
});
