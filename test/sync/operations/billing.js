import { cancelBill } from '../../../src/database/billCancellation';
import { sellBatches } from '../../support/billing';
import { pickRow } from '../pickRow';

const saveRandomBill = async scope => {
  const { context, random } = scope;
  const items = [];
  for (let remainingCount = random.getInteger(1, 3); remainingCount > 0; remainingCount -= 1) {
    const batch = await pickRow(scope, 'batches', 'quantity > 0');
    if (batch) {
      const quantity = random.getInteger(1, Math.min(batch.quantity, 12));
      items.push({ batchId: batch.id, quantity, discountBasisPoints: random.pickItem([0, 1000]) });
    }
  }
  const customer = random.hasChance(0.5) && (await pickRow(scope, 'customers'));
  const paymentMode = random.pickItem(customer ? ['credit', 'credit', 'cash'] : ['cash', 'upi']);
  await sellBatches(context, items, { customerId: customer?.id ?? null, paymentMode });
};

const cancelRandomBill = async scope => {
  const bill = await pickRow(scope, 'bills');
  if (bill) {
    await cancelBill(scope.context, { billId: bill.id, reason: 'Wrong item' });
  }
};

/**
 * Each operation takes `{context, random}`. It may find nothing to work on, or throw a RuleError.
 * `weight` is its relative frequency.
 */
export const operations = [
  { run: saveRandomBill, weight: 30 },
  { run: cancelRandomBill, weight: 5, isOwnerOnly: true },
];
