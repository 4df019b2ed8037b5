import { addDays } from '../domain/dates';
import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { assertIsOwner } from '../domain/roles';
import { assertValidQuantity } from '../domain/stockRules';
import { allocateCredit, estimateCredit } from '../domain/supplierReturns';
import { MAX_LINE_COUNT } from '../purchasing/draft';

import { runWrite } from './changes';
import { joinBatchRows } from './purchases';
import { getRow } from './rows';
import { getStoreProfile } from './storeProfile';
import { assertValidAmount } from './supplierLedger';

// `quantity != 0` selects the partial index.
const RETURNABLE_CONDITION = 'quantity != 0 AND quantity > 0 AND expiry <= ?';

/** A `dayCount` of 0 means expired stock only. */
const getLastExpiry = (today, dayCount) => addDays(today, dayCount === 0 ? -1 : dayCount);

/** Groups the stock that expires within `dayCount` days by its supplier, which may be null. */
export const listReturnGroups = (database, { today, dayCount }) =>
  database.all(
    `SELECT coalesce(supplierId, '') AS id, supplierId, suppliers.name AS supplierName,
      count(*) AS batchCount, sum(expiry < ?) AS expiredCount,
      sum((2 * mrpPaise * quantity + unitsPerPack) / (2 * unitsPerPack)) AS valuePaise
    FROM batches INDEXED BY batchesWithBalance LEFT JOIN suppliers ON suppliers.id = supplierId
    WHERE ${RETURNABLE_CONDITION}
    GROUP BY supplierId ORDER BY supplierId IS NULL, valuePaise DESC`,
    [today, getLastExpiry(today, dayCount)]
  );

/** Returns the batch rows of one of `listReturnGroups`, earliest expiry first. */
export const listReturnableBatches = (database, { supplierId, today, dayCount }) =>
  database.all(
    `SELECT batches.*, name, gstRate, packUnit, looseUnit
    FROM batches INDEXED BY batchesWithBalance CROSS JOIN medicines ON medicines.id = medicineId
    WHERE ${RETURNABLE_CONDITION} AND supplierId IS ? ORDER BY expiry, name`,
    [getLastExpiry(today, dayCount), supplierId]
  );

/** Returns a return or credit note with its `supplier`; each line has `batch` and `medicine`. */
export const getSupplierReturn = async (database, { returnId }) => {
  const row = await getRow(database, 'supplierReturns', returnId);
  return (
    row && {
      ...row,
      supplier: await getRow(database, 'suppliers', row.supplierId),
      lines: await joinBatchRows(database, row.lines),
    }
  );
};

const prepareReturnLines = async (tx, lines, totalPaise) => {
  if (lines.length > MAX_LINE_COUNT) {
    throw new RuleError('suppliers:errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  const { gstScheme } = await getStoreProfile(tx);
  const estimatedLines = (await joinBatchRows(tx, lines)).map(({ batch, medicine, quantity }) => {
    assertValidQuantity(quantity);
    if (quantity > batch.quantity) {
      throw new RuleError('suppliers:errors.returnAboveStock', { name: medicine.name });
    }
    const creditPaise = estimateCredit(
      { ...batch, gstRate: medicine.gstRate },
      quantity,
      gstScheme
    );
    return { batch, quantity, creditPaise };
  });
  const amounts = allocateCredit(totalPaise, estimatedLines);
  return lines.map(({ batchId, quantity }, index) => ({
    batchId,
    quantity,
    amountPaise: amounts[index],
  }));
};

/**
 * Sends `lines` (`[{batchId, quantity}]`, one per batch row) back for a credit of `totalPaise`, and
 * resolves to the document's id. Without lines it records a credit note.
 */
export const saveSupplierReturn = (
  context,
  { supplierId, lines = [], totalPaise, businessDate, note = null }
) =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    assertValidAmount(totalPaise, lines.length > 0 ? 0 : 1);
    const supplierReturn = {
      id: createId(),
      supplierId,
      number: await write.takeDocumentNumber('supplierReturn'),
      lines: await prepareReturnLines(write.tx, lines, totalPaise),
      totalPaise,
      businessDate: businessDate ?? write.today,
      note,
      ...write.stamp,
    };
    await write.commit('supplier_return.create', {
      supplierReturns: [supplierReturn],
      stockMovements: lines.map(({ batchId, quantity }) =>
        write.createMovement({
          batchId,
          quantityDelta: -quantity,
          kind: 'supplier_return',
          sourceId: supplierReturn.id,
        })
      ),
    });
    return supplierReturn.id;
  });

/** Undoes a return or credit note: its stock comes back. A second call does nothing. */
export const reverseSupplierReturn = (context, { returnId }) =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    const { lines, reversedAt } = await getSupplierReturn(write.tx, { returnId });
    if (reversedAt !== null) {
      return;
    }
    await write.commit('supplier_return.reverse', {
      supplierReturns: [{ id: returnId, reversedAt: write.now, reversedBy: context.user.id }],
      stockMovements: lines.map(({ batchId, quantity }) =>
        write.createMovement({
          batchId,
          quantityDelta: quantity,
          kind: 'supplier_return_reversal',
          sourceId: returnId,
        })
      ),
    });
  });
