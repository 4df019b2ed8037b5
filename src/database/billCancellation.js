import { RuleError } from '../domain/errors';
import { assertIsOwner } from '../domain/roles';
import { runWrite } from './changes';

/**
 * Returns what cancelling a bill reverses, net of its returns. `refundPaise` is negative when
 * returns refunded more cash than was paid on the bill.
 */
export const previewCancellation = async (database, { billId }) => {
  const balance = await database.get(
    `SELECT bills.status, bills.customerId,
       bills.paidPaise - coalesce(sum(saleReturns.refundPaise), 0) AS refundPaise,
       bills.paidPaise + coalesce(sum(max(creditedPaise - excessPaise, 0)), 0) - bills.totalPaise
         AS duesDeltaPaise
     FROM bills LEFT JOIN saleReturns ON saleReturns.billId = bills.id
     WHERE bills.id = ? AND EXISTS (SELECT 1 FROM billLines WHERE billLines.billId = bills.id)
     GROUP BY bills.id`,
    [billId]
  );
  if (!balance) {
    throw new RuleError('billing:errors.billNotFound');
  }
  const batches = await database.all(
    `SELECT batchId, sum(quantity - (
       SELECT coalesce(sum(saleReturnLines.quantity), 0)
       FROM saleReturns JOIN saleReturnLines ON saleReturnLines.saleReturnId = saleReturns.id
       WHERE saleReturns.billId = billLines.billId AND saleReturnLines.billLineId = billLines.id
     )) AS quantity
     FROM billLines WHERE billId = ? GROUP BY batchId`,
    [billId]
  );
  return { ...balance, restockedBatches: batches.filter(batch => batch.quantity > 0) };
};

/** Restores a bill's unreturned stock and clears its dues. Does nothing to a cancelled bill. */
export const cancelBill = (context, { billId, reason }) =>
  runWrite(context, async write => {
    assertIsOwner(context.user, 'billing:errors.ownerOnly');
    const { status, customerId, refundPaise, duesDeltaPaise, restockedBatches } =
      await previewCancellation(write.tx, { billId });
    if (status === 'cancelled') {
      return;
    }
    if (refundPaise < 0) {
      throw new RuleError('billing:errors.refundedAbovePaid');
    }
    const source = { kind: 'cancellation', sourceId: billId };
    await write.commit('bill.cancel', {
      bills: [
        {
          id: billId,
          status: 'cancelled',
          cancelledAt: write.now,
          cancelledBy: context.user.id,
          cancelReason: reason?.trim() || null,
          cancelRefundPaise: refundPaise,
        },
      ],
      stockMovements: restockedBatches.map(({ batchId, quantity }) =>
        write.createMovement({ ...source, batchId, quantityDelta: quantity })
      ),
      duesEntries:
        duesDeltaPaise === 0
          ? []
          : [write.createDuesEntry({ ...source, customerId, amountPaise: duesDeltaPaise })],
    });
  });
