import { addTestCustomer, getDues } from '../../test/support/customerFixtures';
import { createTestContext } from '../../test/support/testContext';
import { MAX_AMOUNT_PAISE } from '../domain/money';
import { recordPayment, reversePayment } from './payments';

let context;
let customerId;

beforeEach(async () => {
  context = await createTestContext();
  customerId = await addTestCustomer(context, { openingDuesPaise: 30000 });
});

const payCash = (amountPaise, fields) =>
  recordPayment(context, { customerId, amountPaise, mode: 'cash', ...fields });

test('a payment reduces the dues', async () => {
  await payCash(10000);

  expect(await getDues(context, customerId)).toBe(20000);
});

test('an overpayment leaves an advance', async () => {
  await payCash(50000);

  expect(await getDues(context, customerId)).toBe(-20000);
});

test.each([0, -100, 10.5, NaN, MAX_AMOUNT_PAISE + 1])('the amount %s is refused', async amount => {
  await expect(payCash(amount)).rejects.toMatchObject({ code: 'customers:errors.invalidAmount' });
});

test('a payment dated tomorrow is refused', async () => {
  await expect(payCash(100, { businessDate: '2027-01-12' })).rejects.toMatchObject({
    code: 'customers:errors.futurePayment',
  });
});

test('reversing a payment twice restores the dues once', async () => {
  const paymentId = await payCash(10000);

  await reversePayment(context, { paymentId });
  await reversePayment(context, { paymentId });

  expect(await getDues(context, customerId)).toBe(30000);
});

test('staff cannot reverse a payment', async () => {
  const paymentId = await payCash(10000);
  const staffContext = { ...context, user: { ...context.user, role: 'staff' } };

  await expect(reversePayment(staffContext, { paymentId })).rejects.toMatchObject({
    code: 'customers:errors.reversalOwnerOnly',
  });
});
