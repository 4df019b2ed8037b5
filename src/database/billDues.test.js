import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { cancelBill } from './billCancellation';
import { listBills } from './bills';
import { saveCustomer } from './customers';
import { recordPayment } from './payments';
import { saveSaleReturn } from './saleReturns';

let context;
let customerId;
let batchId;

const sellOnCredit = (quantity = 1) =>
  sellBatches(context, [{ batchId, quantity }], { customerId, paymentMode: 'credit' });
const payAmount = amountPaise => recordPayment(context, { customerId, amountPaise, mode: 'cash' });
const listDuesOldestFirst = async () =>
  (await listBills(context.database, { limit: 10 })).map(bill => bill.duePaise).reverse();

beforeEach(async () => {
  context = await createTestContext();
  customerId = await saveCustomer(context, { name: 'Asha Verma' });
  ({ batchId } = await addTestStock(context, { mrpPaise: 10000 }));
});

test('a settled bill stays settled when its customer buys on credit again', async () => {
  await sellOnCredit();
  await payAmount(10000);
  await sellOnCredit(2);
  expect(await listDuesOldestFirst()).toEqual([0, 20000]);
});

test('a payment settles the oldest bills first', async () => {
  await sellOnCredit();
  await sellOnCredit();
  await sellOnCredit();
  await payAmount(14000);
  expect(await listDuesOldestFirst()).toEqual([0, 6000, 10000]);
});

test('a credited return lowers its own bill', async () => {
  await sellOnCredit();
  const billId = await sellOnCredit(3);
  const items = [{ position: 0, quantity: 1, isRestocked: true }];
  await saveSaleReturn(context, { billId, items });
  expect(await listDuesOldestFirst()).toEqual([10000, 20000]);
});

test('a cancelled bill is not due and settles no other', async () => {
  await sellOnCredit();
  await cancelBill(context, { billId: await sellOnCredit() });
  expect(await listDuesOldestFirst()).toEqual([10000, 0]);
});
