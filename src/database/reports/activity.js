// Each source selects: id, occurredAt, userId, recordId, subject, reason, value, previousValue.
// `recordId` is the bill, return, customer or batch. `value` is in paise, or in base units for a
// write-off or a count.

const selectAdjustments = (kind, previousValue) => `
  SELECT id, createdAt, createdBy, batchId, NULL, reason, quantity, ${previousValue}
  FROM stockAdjustments AS adjustment WHERE kind = '${kind}' ORDER BY createdAt DESC`;

const QUANTITY_BEFORE_COUNT = `quantity - (
  SELECT sum(quantityDelta) FROM stockMovements
  WHERE batchId = adjustment.batchId AND createdAt = adjustment.createdAt
    AND sourceId = adjustment.id)`;

const SOURCE_BY_KIND = {
  cancellation: `
    SELECT id, cancelledAt, cancelledBy, id, number, cancelReason, totalPaise, NULL
    FROM bills WHERE cancelledAt IS NOT NULL ORDER BY cancelledAt DESC`,
  saleReturn: `
    SELECT id, createdAt, createdBy, id, number, reason, totalPaise, NULL
    FROM saleReturns ORDER BY createdAt DESC`,
  writeOff: selectAdjustments('write_off', 'NULL'),
  count: selectAdjustments('count', QUANTITY_BEFORE_COUNT),
  priceChange: `
    SELECT id, createdAt, createdBy, batchId, NULL, NULL, mrpPaise, previousMrpPaise
    FROM priceChanges ORDER BY createdAt DESC`,
  paymentReversal: `
    SELECT id, reversedAt, reversedBy, customerId,
      (SELECT name FROM customers WHERE id = customerId), NULL, amountPaise, NULL
    FROM payments WHERE reversedAt IS NOT NULL ORDER BY reversedAt DESC`,
  payout: `
    SELECT id, createdAt, createdBy, NULL, note, NULL, amountPaise, NULL
    FROM cashPayouts WHERE reversedAt IS NULL ORDER BY businessDate DESC, createdAt DESC`,
};

export const ACTIVITY_KINDS = Object.keys(SOURCE_BY_KIND);

/** Returns a page of who did what, newest first: of one `kind`, or of all when it is null. */
export const listActivity = (database, { kind = null, limit, offset = 0 }) => {
  const kinds = kind ? [kind] : ACTIVITY_KINDS;
  const sources = kinds.map(name => `SELECT '${name}', * FROM (${SOURCE_BY_KIND[name]} LIMIT ?)`);
  return database.all(
    `WITH events (kind, id, occurredAt, userId, recordId, subject, reason, value, previousValue)
      AS (${sources.join(' UNION ALL ')})
    SELECT events.id, kind, occurredAt, recordId, reason, value, previousValue,
      coalesce(subject, medicines.name) AS subject, members.name AS userName,
      batchNo, batches.unitsPerPack, packUnit, looseUnit
    FROM (SELECT * FROM events ORDER BY occurredAt DESC, id LIMIT ? OFFSET ?) AS events
    LEFT JOIN members ON members.id = userId
    LEFT JOIN batches ON batches.id = recordId
    LEFT JOIN medicines ON medicines.id = batches.medicineId
    ORDER BY occurredAt DESC, events.id`,
    [...kinds.map(() => limit + offset), limit, offset]
  );
};
