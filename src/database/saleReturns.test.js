import { sellBatches } from '../../test/support/billing';
import { addCreditSale, getDues, returnUnits } from '../../test/support/customerFixtures';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { cancelBill } from './billCancellation';
import { recordPayment } from './payments';
import { getRow } from './rows';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const getReturn = saleReturnId => getRow(context.database, 'saleReturns', saleReturnId);

test('a return goes against dues first and refunds the rest in cash', async () => {
  const { billId, customerId } = await addCreditSale(context, { paidPaise: 35000 });

  const saleReturn = await getReturn(await returnUnits(context, billId, 2));

  expect(saleReturn).toMatchObject({ totalPaise: 20000, creditedPaise: 15000, refundPaise: 5000 });
  expect(await getDues(context, customerId)).toBe(0);
});

test('a customer with an advance is refunded in cash', async () => {
  const { billId, customerId } = await addCreditSale(context);
  await recordPayment(context, { customerId, amountPaise: 60000, mode: 'cash' });

  const saleReturn = await getReturn(await returnUnits(context, billId, 1));

  expect(saleReturn).toMatchObject({ creditedPaise: 0, refundPaise: 10000 });
});

test('a walk-in is refunded the discounted price that was paid', async () => {
  const { batchId } = await addTestStock(context, { mrpPaise: 10000 });
  const billId = await sellBatches(context, [{ batchId, quantity: 3, discountBasisPoints: 1000 }]);

  expect(await getReturn(await returnUnits(context, billId, 1))).toMatchObject({
    refundPaise: 9000,
  });
});

test('credit notes have their own number series', async () => {
  const { billId } = await addCreditSale(context);

  expect((await getReturn(await returnUnits(context, billId, 1))).number).toBe('NM-A1-R00001');
});

test.each([
  [true, 7],
  [false, 5],
])('returning 2 with isRestocked %s leaves a stock of %i', async (isRestocked, expected) => {
  const { billId, batchId } = await addCreditSale(context);

  await returnUnits(context, billId, 2, { isRestocked });

  expect(await getBatchQuantity(context.database, batchId)).toBe(expected);
});

test('a line sold from two batch rows goes back to both', async () => {
  const first = await addTestStock(context, { quantity: 2 });
  const second = await addTestStock(context, { medicineId: first.medicineId, quantity: 3 });
  const billId = await sellBatches(context, [{ batchId: first.batchId, quantity: 5 }]);

  await returnUnits(context, billId, 1);
  await returnUnits(context, billId, 4);

  expect(await getBatchQuantity(context.database, first.batchId)).toBe(2);
  expect(await getBatchQuantity(context.database, second.batchId)).toBe(3);
});

test.each([
  [3, 'returns:errors.aboveReturnable'],
  [-1, 'returns:errors.aboveReturnable'],
  [0, 'returns:errors.nothingChosen'],
])('with 2 units left, a return of %i is refused', async (quantity, code) => {
  const { billId } = await addCreditSale(context);
  await returnUnits(context, billId, 3);

  await expect(returnUnits(context, billId, quantity)).rejects.toMatchObject({ code });
});

test('a cancelled bill takes no return', async () => {
  const { billId } = await addCreditSale(context);
  await cancelBill(context, { billId });

  await expect(returnUnits(context, billId, 1)).rejects.toMatchObject({
    code: 'returns:errors.billCancelled',
  });
});

test('cancelling after a return reverses only the remainder', async () => {
  const { billId, batchId, customerId } = await addCreditSale(context, { paidPaise: 35000 });
  await returnUnits(context, billId, 2);

  await cancelBill(context, { billId });

  expect(await getBatchQuantity(context.database, batchId)).toBe(10);
  expect(await getDues(context, customerId)).toBe(0);
  expect((await getRow(context.database, 'bills', billId)).cancelRefundPaise).toBe(30000);
});
