import { groupBatchRows } from '../domain/batches';

const EMPTIED_BATCH_ROW_LIMIT = 30;

/**
 * Returns the batch that row `batchId` belongs to, with all its rows, emptied ones included.
 *
 * @returns {Promise<import('../domain/batches').Batch|null>}
 */
export const getBatch = async (database, { batchId, today }) => {
  const rows = await database.all(
    `SELECT batch.*, suppliers.name AS supplierName
    FROM batches AS known
    CROSS JOIN batches AS batch INDEXED BY batchesByMedicine
      ON batch.medicineId = known.medicineId AND batch.batchNo = known.batchNo
      AND batch.expiry IS known.expiry AND batch.unitsPerPack = known.unitsPerPack
      AND batch.mrpPaise = known.mrpPaise
    LEFT JOIN suppliers ON suppliers.id = batch.supplierId
    WHERE known.id = ? ORDER BY batch.createdAt, batch.id`,
    [batchId]
  );
  return groupBatchRows(rows, today)[0] ?? null;
};

/** Returns the most recently received batches of `medicine` that have no stock, newest first. */
export const listEmptiedBatches = async (database, { medicine, today }) => {
  const rows = await database.all(
    `SELECT * FROM batches WHERE medicineId = ? AND quantity <= 0
    ORDER BY createdAt DESC LIMIT ${EMPTIED_BATCH_ROW_LIMIT}`,
    [medicine.id]
  );
  return groupBatchRows(rows, today).filter(
    ({ key }) => !medicine.batches.some(batch => batch.key === key)
  );
};

/** Returns the `batches` row of a medicine that was received last, or null. */
export const getLatestBatchRow = (database, { medicineId }) =>
  database.get(
    'SELECT * FROM batches WHERE medicineId = ? ORDER BY createdAt DESC, id DESC LIMIT 1',
    [medicineId]
  );

/** Returns a page of the movements of the rows `batchIds`, newest first, with their documents. */
export const listBatchMovements = (database, { batchIds, limit, offset = 0 }) =>
  database.all(
    `SELECT movement.*, members.name AS createdByName,
      bills.id AS billId, bills.buyer ->> 'name' AS buyerName,
      purchases.id AS purchaseId,
      coalesce(bills.number, purchases.invoiceNo, supplierReturns.number) AS documentNumber,
      stockAdjustments.reason
    FROM (
      SELECT * FROM stockMovements WHERE batchId IN (SELECT value FROM json_each(?))
      ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?
    ) AS movement
    LEFT JOIN members ON members.id = movement.createdBy
    LEFT JOIN bills ON bills.id = movement.sourceId
    LEFT JOIN purchases ON purchases.id = movement.sourceId
    LEFT JOIN supplierReturns ON supplierReturns.id = movement.sourceId
    LEFT JOIN stockAdjustments ON stockAdjustments.id = movement.sourceId
    ORDER BY movement.createdAt DESC, movement.id DESC`,
    [JSON.stringify(batchIds), limit, offset]
  );
