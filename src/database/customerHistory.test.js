import { sellBatches } from '../../test/support/billing';
import { addCreditSale, returnUnits } from '../../test/support/customerFixtures';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { cancelBill } from './billCancellation';
import { listBoughtItems, listCustomerBills } from './customerHistory';

let context;
let sale;
let page;

beforeEach(async () => {
  context = await createTestContext();
  sale = await addCreditSale(context);
  page = { customerId: sale.customerId, limit: 10 };
});

const sellToCustomer = items => sellBatches(context, items, { customerId: sale.customerId });

test('the newest bill comes first and names its items in billed order', async () => {
  const { batchId } = await addTestStock(context, { name: 'Zinc Tablet' });
  await sellToCustomer([{ batchId }, { batchId: sale.batchId }]);

  const bills = await listCustomerBills(context.database, page);

  expect(bills[0].itemNames).toBe('Zinc Tablet, Paracetamol 650 Tablet');
});

test('items bought are summed over bills, less returns', async () => {
  const lastBillId = await sellToCustomer([{ batchId: sale.batchId, quantity: 3 }]);
  await returnUnits(context, sale.billId, 2);

  expect(await listBoughtItems(context.database, page)).toMatchObject([
    { quantity: 6, billCount: 2, lastBillId },
  ]);
});

test('the items of a cancelled bill were not bought', async () => {
  await cancelBill(context, { billId: sale.billId });

  expect(await listBoughtItems(context.database, page)).toEqual([]);
});
