import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { isIntegerInRange } from '../domain/integers';
import { MAX_AMOUNT_PAISE } from '../domain/money';
import { assertIsOwner } from '../domain/roles';
import { runWrite } from './changes';
import { requireCustomer } from './customers';

/** Returns a `payments` row with the names of its authors, or null. */
export const getPayment = (database, { paymentId }) =>
  database.get(
    `SELECT *,
       (SELECT name FROM members WHERE id = createdBy) AS createdByName,
       (SELECT name FROM members WHERE id = reversedBy) AS reversedByName
     FROM payments WHERE id = ?`,
    [paymentId]
  );

/**
 * Records money received from a customer on `businessDate` (default: today) and returns the
 * payment's id. An amount above the dues leaves a negative balance, which is an advance.
 */
export const recordPayment = (context, { customerId, amountPaise, mode, businessDate, note }) =>
  runWrite(context, async write => {
    if (!isIntegerInRange(amountPaise, 1, MAX_AMOUNT_PAISE)) {
      throw new RuleError('customers:errors.invalidAmount');
    }
    if (businessDate > write.today) {
      throw new RuleError('customers:errors.futurePayment');
    }
    await requireCustomer(write.tx, customerId);
    const id = createId();
    await write.commit('payment.create', {
      payments: [
        {
          id,
          customerId,
          amountPaise,
          mode,
          businessDate: businessDate ?? write.today,
          note: note ?? null,
          ...write.stamp,
        },
      ],
      duesEntries: [
        write.createDuesEntry({
          customerId,
          amountPaise: -amountPaise,
          kind: 'payment',
          sourceId: id,
        }),
      ],
    });
    return id;
  });

/** Adds a payment back to the dues. Owner only. Does nothing to a reversed payment. */
export const reversePayment = (context, { paymentId }) =>
  runWrite(context, async write => {
    assertIsOwner(context.user, 'customers:errors.reversalOwnerOnly');
    const { customerId, amountPaise, reversedAt } = await getPayment(write.tx, { paymentId });
    if (reversedAt !== null) {
      return;
    }
    await write.commit('payment.reverse', {
      payments: [{ id: paymentId, reversedAt: write.now, reversedBy: context.user.id }],
      duesEntries: [
        write.createDuesEntry({
          customerId,
          amountPaise,
          kind: 'payment_reversal',
          sourceId: paymentId,
        }),
      ],
    });
  });
