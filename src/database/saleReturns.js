import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { calculateSaleReturn } from '../domain/saleReturn';
import { getBill } from './bills';
import { runWrite } from './changes';
import { getCustomer } from './customers';

/**
 * Returns a bill with its customer's `duesPaise` and the `returnedQuantity` of each of its `lines`,
 * or null. Offline devices can return the same units, so that quantity is capped at the one sold.
 */
export const getReturnableBill = async (database, { billId }) => {
  const bill = await getBill(database, { billId });
  if (!bill) {
    return null;
  }
  const returnedRows = await database.all(
    `SELECT billLineId, sum(quantity) AS quantity
     FROM saleReturns JOIN saleReturnLines ON saleReturnId = saleReturns.id
     WHERE billId = ? GROUP BY billLineId`,
    [billId]
  );
  const quantitiesByLineId = new Map(returnedRows.map(row => [row.billLineId, row.quantity]));
  const customer = await getCustomer(database, { customerId: bill.customerId });
  return {
    ...bill,
    duesPaise: customer?.duesPaise ?? 0,
    lines: bill.lines.map(line => ({
      ...line,
      returnedQuantity: Math.min(quantitiesByLineId.get(line.id) ?? 0, line.quantity),
    })),
  };
};

/** The bill is the source of a return's ledger rows, so that the server settles them together. */
const createLedgerRows = (write, bill, { lines, creditedPaise }) => {
  const source = { kind: 'sale_return', sourceId: bill.id };
  const batchIdsByLineId = new Map(bill.lines.map(line => [line.id, line.batchId]));
  const stockMovements = lines
    .filter(line => line.isRestocked)
    .map(({ billLineId, quantity }) =>
      write.createMovement({
        ...source,
        batchId: batchIdsByLineId.get(billLineId),
        quantityDelta: quantity,
      })
    );
  const credit = { ...source, customerId: bill.customerId, amountPaise: -creditedPaise };
  return { stockMovements, duesEntries: creditedPaise > 0 ? [write.createDuesEntry(credit)] : [] };
};

/**
 * Takes back `items` of an active bill and returns the id of the credit note.
 *
 * @param {{billId: string, items: import('../domain/saleReturn').ReturnItem[], reason?: string}} input
 */
export const saveSaleReturn = (context, { billId, items, reason }) =>
  runWrite(context, async write => {
    const bill = await getReturnableBill(write.tx, { billId });
    if (!bill) {
      throw new RuleError('billing:errors.billNotFound');
    }
    if (bill.status === 'cancelled') {
      throw new RuleError('returns:errors.billCancelled');
    }
    const { duesPaise } = bill;
    const saleReturn = calculateSaleReturn({ billLines: bill.lines, items, duesPaise });
    const { lines, ...figures } = saleReturn;
    if (lines.length === 0) {
      throw new RuleError('returns:errors.nothingChosen');
    }
    const id = createId();
    await write.commit('sale_return.create', {
      saleReturns: [
        {
          id,
          number: await write.takeDocumentNumber('saleReturn'),
          billId,
          businessDate: write.today,
          ...figures,
          reason: reason?.trim() || null,
          ...write.stamp,
        },
      ],
      saleReturnLines: lines.map(line => ({ id: createId(), saleReturnId: id, ...line })),
      ...createLedgerRows(write, bill, saleReturn),
    });
    return id;
  });
