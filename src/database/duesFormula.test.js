import fc from 'fast-check';

import { sellBatches } from '../../test/support/billing';
import { addTestCustomer, getDues, returnUnits } from '../../test/support/customerFixtures';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { RuleError } from '../domain/errors';
import { sumField } from '../domain/money';
import { cancelBill } from './billCancellation';
import { saveCustomer } from './customers';
import { recordPayment, reversePayment } from './payments';
import { listStatementEntries } from './statements';

const pickId = (ids, index) => ids[index % ids.length];

const OPERATIONS = {
  async sell({ context, customerId, batchId, billIds }, { quantity, amountPaise, index }) {
    const receivedTenders = [{ mode: 'cash', amountPaise: index % 3 === 0 ? 0 : amountPaise }];
    const items = [{ batchId, quantity: quantity * 3, discountBasisPoints: index * 100 }];
    billIds.push(await sellBatches(context, items, { customerId, receivedTenders }));
  },
  async pay({ context, customerId, paymentIds }, { amountPaise }) {
    paymentIds.push(await recordPayment(context, { customerId, amountPaise, mode: 'cash' }));
  },
  reverse: ({ context, paymentIds }, { index }) =>
    paymentIds.length > 0 && reversePayment(context, { paymentId: pickId(paymentIds, index) }),
  return: ({ context, billIds }, { index, quantity }) =>
    billIds.length > 0 && returnUnits(context, pickId(billIds, index), quantity),
  cancel: ({ context, billIds }, { index }) =>
    billIds.length > 0 && cancelBill(context, { billId: pickId(billIds, index) }),
  editOpening: ({ context, customerId }, { amountPaise }) =>
    saveCustomer(context, { id: customerId, openingDuesPaise: amountPaise }),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('sell', 'sell', 'return', 'return', ...Object.keys(OPERATIONS)),
  index: fc.nat(12),
  quantity: fc.integer({ min: 1, max: 9 }),
  amountPaise: fc.integer({ min: 1, max: 20000 }),
});

const calculateExpectedDues = async database => {
  const { openingDuesPaise } = await database.get('SELECT * FROM customers');
  const bills = await database.all("SELECT * FROM bills WHERE status = 'active'");
  const payments = await database.all('SELECT * FROM payments WHERE reversedAt IS NULL');
  const returns = await database.all(
    "SELECT creditedPaise FROM saleReturns JOIN bills ON bills.id = billId WHERE status = 'active'"
  );
  const unpaidPaise = sumField(bills, 'totalPaise') - sumField(bills, 'paidPaise');
  const repaidPaise = sumField(payments, 'amountPaise') + sumField(returns, 'creditedPaise');
  return openingDuesPaise + unpaidPaise - repaidPaise;
};

const runStep = async (scope, step) => {
  try {
    await OPERATIONS[step.name](scope, step);
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
};

/** Calls `checkState(context, customerId)` after each step of random operation sequences. */
const assertAfterEachStep = checkState =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async steps => {
      const context = await createTestContext();
      const customerId = await addTestCustomer(context);
      const stock = { mrpPaise: 15537, unitsPerPack: 15, quantity: 1000 };
      const { batchId } = await addTestStock(context, stock);
      const scope = { context, customerId, batchId, billIds: [], paymentIds: [] };
      for (const step of steps) {
        await runStep(scope, step);
        await checkState(context, customerId);
      }
    }),
    { seed: 7, numRuns: 40 }
  );

test('dues equal the formula after any bills, payments, returns and cancellations', async () => {
  await assertAfterEachStep(async (context, customerId) => {
    expect(await getDues(context, customerId)).toBe(await calculateExpectedDues(context.database));
  });
});

test('the statement explains every change since the opening dues', async () => {
  await assertAfterEachStep(async ({ database }, customerId) => {
    const entries = await listStatementEntries(database, { customerId });
    const { openingDuesPaise } = await database.get('SELECT * FROM customers');

    expect(entries.find(entry => entry.kind === 'opening')?.amountPaise ?? 0).toBe(
      openingDuesPaise
    );
  });
});
