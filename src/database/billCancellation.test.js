import { sellBatches } from '../../test/support/billing';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { cancelBill } from './billCancellation';
import { getBill } from './bills';
import { getCustomer, saveCustomer } from './customers';

let context;
let batchId;
let billId;
let customerId;

const getDues = async () => (await getCustomer(context.database, { customerId })).duesPaise;

// Five of 10 units at ₹100 are sold, with ₹200 paid.
beforeEach(async () => {
  context = await createTestContext();
  ({ batchId } = await addTestStock(context, { quantity: 10, mrpPaise: 10000 }));
  customerId = await saveCustomer(context, { name: 'Asha Verma' });
  billId = await sellBatches(context, [{ batchId, quantity: 5 }], {
    customerId,
    receivedTenders: [{ mode: 'cash', amountPaise: 20000 }],
  });
});

test('cancelling restores stock', async () => {
  await cancelBill(context, { billId });

  expect(await getBatchQuantity(context.database, batchId)).toBe(10);
});

test('cancelling clears the dues of the bill', async () => {
  await cancelBill(context, { billId });

  expect(await getDues()).toBe(0);
});

test('cancelling records the reason, the author and the refund', async () => {
  await cancelBill(context, { billId, reason: 'Wrong item' });

  expect(await getBill(context.database, { billId })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Wrong item',
    cancelledBy: context.user.id,
    cancelRefundPaise: 20000,
  });
});

test('cancelling twice reverses the bill once', async () => {
  await Promise.all([cancelBill(context, { billId }), cancelBill(context, { billId })]);

  expect(await getBatchQuantity(context.database, batchId)).toBe(10);
});

test('staff cannot cancel', async () => {
  const staffContext = { ...context, user: { ...context.user, role: 'staff' } };

  await expect(cancelBill(staffContext, { billId })).rejects.toThrow('billing:errors.ownerOnly');
});
