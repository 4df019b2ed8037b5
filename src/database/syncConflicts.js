// What offline devices did that cannot both be true. The server accepts it; the owner resolves it.

const MAX_ROW_COUNT = 100;

/** Returns the batches that devices together sold beyond their stock. A count clears one. */
export const listShortfalls = database =>
  database.all(
    `SELECT max(short.id) AS batchId, medicines.name, medicines.packUnit, medicines.looseUnit,
       short.batchNo, short.unitsPerPack,
       -(SELECT sum(quantity) FROM batches
         WHERE (medicineId, batchNo, unitsPerPack, mrpPaise)
             = (short.medicineId, short.batchNo, short.unitsPerPack, short.mrpPaise)
           AND expiry IS short.expiry) AS shortQuantity
     FROM batches AS short INDEXED BY batchesBelowZero
     JOIN medicines ON medicines.id = short.medicineId
     WHERE short.quantity < 0
     GROUP BY short.medicineId, short.batchNo, short.expiry, short.unitsPerPack, short.mrpPaise
     HAVING shortQuantity > 0 ORDER BY medicines.name LIMIT ?`,
    [MAX_ROW_COUNT]
  );

/** Returns the latest bills on which devices together refunded more cash than was owed. */
export const listExcessRefunds = database =>
  database.all(
    `SELECT id, number, createdAt, excessRefundPaise FROM bills
     WHERE excessRefundPaise > 0 ORDER BY createdAt DESC LIMIT ?`,
    [MAX_ROW_COUNT]
  );
