import { addDays, getStartOfDate } from '../domain/dates';
import { RuleError } from '../domain/errors';
import { foldLookalikes } from '../parsing/confusables';

import { listRowsById } from './rows';

// Stock is entered by hand when it arrives, which is at most this long before its bill's date.
const ATTACHMENT_WINDOW_DAYS = 60;
// Suppliers restart their numbers every financial year.
const DUPLICATE_WINDOW_DAYS = 330;

/** Returns purchases, newest first, whose supplier or number contains each word of `query`. */
export const listPurchases = (
  database,
  { query = '', supplierId, limit = -1, offset = 0 } = {}
) => {
  const words = query.split(/\s+/).filter(Boolean);
  const conditions = [
    supplierId ? 'supplierId = ?' : 'true',
    ...words.map(() => "instr(lower(suppliers.name || ' ' || invoiceNo), lower(?))"),
  ];
  return database.all(
    `SELECT purchases.id, supplierId, suppliers.name AS supplierName, invoiceNo, invoiceDate,
      totalPaise, json_array_length(lines) AS lineCount
    FROM purchases LEFT JOIN suppliers ON suppliers.id = supplierId
    WHERE ${conditions.join(' AND ')}
    ORDER BY invoiceDate DESC, createdAt DESC LIMIT ? OFFSET ?`,
    [...(supplierId ? [supplierId] : []), ...words, limit, offset]
  );
};

/** Adds its `batch` row and its `medicine` row to each of `lines`, which have a `batchId`. */
export const joinBatchRows = async (database, lines) => {
  const listById = async (table, ids) =>
    new Map((await listRowsById(database, table, ids)).map(row => [row.id, row]));
  const batchesById = await listById(
    'batches',
    lines.map(line => line.batchId)
  );
  const medicineIds = Array.from(batchesById.values(), batch => batch.medicineId);
  const medicinesById = await listById('medicines', medicineIds);
  return lines.map(line => {
    const batch = batchesById.get(line.batchId);
    // A new device receives emptied batches with the history, which may still be downloading.
    if (!batch) {
      throw new RuleError('purchases:errors.historyDownloading');
    }
    return { ...line, batch, medicine: medicinesById.get(batch.medicineId) };
  });
};

/** Returns a purchase whose lines have their `batch` and `medicine`, or null. */
export const getPurchase = async (database, { purchaseId }) => {
  const purchase = await database.get(
    `SELECT purchases.*, suppliers.name AS supplierName
    FROM purchases LEFT JOIN suppliers ON suppliers.id = supplierId WHERE purchases.id = ?`,
    [purchaseId]
  );
  return purchase && { ...purchase, lines: await joinBatchRows(database, purchase.lines) };
};

/** Returns another purchase from the supplier with this number, however it is spelt, or null. */
export const findRepeatedInvoice = async (database, { id, supplierId, invoiceNo, invoiceDate }) => {
  const invoiceKey = foldLookalikes(invoiceNo);
  if (!supplierId || !invoiceKey) {
    return null;
  }
  const purchases = await database.all(
    `SELECT id, invoiceNo, invoiceDate, totalPaise FROM purchases
    WHERE supplierId = ? AND invoiceDate >= ? AND id != ? AND lines != '[]'`,
    [supplierId, invoiceDate ? addDays(invoiceDate, -DUPLICATE_WINDOW_DAYS) : '', id]
  );
  return purchases.find(purchase => foldLookalikes(purchase.invoiceNo) === invoiceKey) ?? null;
};

/** Returns the batch rows of `medicineIds` that were added without a purchase, newest first. */
export const listAttachableBatches = (database, { medicineIds, invoiceDate }) =>
  database.all(
    `SELECT batches.id, medicineId, batchNo, expiry, batches.unitsPerPack, batches.createdAt,
      packUnit, looseUnit, sum(quantityDelta) AS enteredQuantity
    FROM batches JOIN medicines ON medicines.id = medicineId
    JOIN stockMovements ON batchId = batches.id AND kind = 'entry'
    WHERE medicineId IN (SELECT value FROM json_each(?)) AND purchaseId IS NULL
      AND batches.createdAt >= ?
    GROUP BY batches.id HAVING enteredQuantity > 0 ORDER BY batches.createdAt DESC`,
    [JSON.stringify(medicineIds), getStartOfDate(addDays(invoiceDate, -ATTACHMENT_WINDOW_DAYS))]
  );

/** Returns the rate, discount and MRP at which `medicine` was last bought in its present pack. */
export const getLastPurchaseTerms = async (database, medicine) => {
  const batch = await database.get(
    `SELECT batches.id, mrpPaise, lines FROM batches LEFT JOIN purchases ON purchases.id = purchaseId
    WHERE medicineId = ? AND unitsPerPack = ?
    ORDER BY lines IS NULL, batches.createdAt DESC LIMIT 1`,
    [medicine.id, medicine.unitsPerPack]
  );
  const line = batch?.lines?.find(({ batchId }) => batchId === batch.id);
  return {
    mrpPaise: batch?.mrpPaise ?? null,
    ratePaise: line?.ratePaise ?? null,
    discountBasisPoints: line?.discountBasisPoints || null,
  };
};
