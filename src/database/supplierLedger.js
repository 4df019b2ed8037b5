import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { isIntegerInRange } from '../domain/integers';
import { MAX_AMOUNT_PAISE } from '../domain/money';
import { assertIsOwner } from '../domain/roles';

import { runWrite } from './changes';
import { getRow } from './rows';

export const SUPPLIER_PAYMENT_MODES = ['cash', 'upi', 'bank', 'cheque', 'card'];

export const assertValidAmount = (amountPaise, minimum = 1) => {
  if (!isIntegerInRange(amountPaise, minimum, MAX_AMOUNT_PAISE)) {
    throw new RuleError('suppliers:errors.invalidAmount');
  }
};

/**
 * Returns a supplier's entries, newest first, each with the balance after it. `kind` is opening,
 * purchase, payment, return or credit. A positive `amountPaise` raises what the store owes; a
 * reversed entry is listed and does not count.
 */
export const listStatementEntries = (database, { supplierId, limit = -1, offset = 0 }) =>
  database.all(
    `SELECT *, sum(iif(isReversed, 0, amountPaise)) OVER (ORDER BY date, createdAt, id)
      AS balancePaise
    FROM (
      SELECT id, 'opening' AS kind, NULL AS date, 0 AS createdAt, NULL AS reference, NULL AS note,
        openingBalancePaise AS amountPaise, 0 AS isReversed
      FROM suppliers WHERE id = ? AND openingBalancePaise != 0
      UNION ALL
      SELECT id, 'purchase', invoiceDate, createdAt, invoiceNo, NULL, totalPaise, 0
      FROM purchases WHERE supplierId = ? AND totalPaise != 0
      UNION ALL
      SELECT id, 'payment', businessDate, createdAt, mode, note, -amountPaise,
        reversedAt IS NOT NULL
      FROM supplierPayments WHERE supplierId = ?
      UNION ALL
      SELECT id, iif(lines = '[]', 'credit', 'return'), businessDate, createdAt, number, note,
        -totalPaise, reversedAt IS NOT NULL
      FROM supplierReturns WHERE supplierId = ?
    )
    ORDER BY date DESC, createdAt DESC, id DESC LIMIT ? OFFSET ?`,
    [supplierId, supplierId, supplierId, supplierId, limit, offset]
  );

export const recordSupplierPayment = (
  context,
  { supplierId, amountPaise, mode, businessDate, note = null }
) =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    assertValidAmount(amountPaise);
    const payment = {
      id: createId(),
      supplierId,
      amountPaise,
      mode,
      businessDate: businessDate ?? write.today,
      note,
      ...write.stamp,
    };
    await write.commit('supplier_payment.create', { supplierPayments: [payment] });
    return payment.id;
  });

/** A second call does nothing. */
export const reverseSupplierPayment = (context, { paymentId }) =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    const { reversedAt } = await getRow(write.tx, 'supplierPayments', paymentId);
    if (reversedAt === null) {
      await write.commit('supplier_payment.reverse', {
        supplierPayments: [{ id: paymentId, reversedAt: write.now, reversedBy: context.user.id }],
      });
    }
  });
