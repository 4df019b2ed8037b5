/** Returns one page of a customer's bills, newest first, each with `itemNames` as one text. */
export const listCustomerBills = (database, { customerId, limit, offset = 0 }) =>
  database.all(
    `SELECT id, number, createdAt, totalPaise, paidPaise, mode, status,
       (SELECT group_concat(name, ', ') FROM (
          SELECT name FROM billLines WHERE billId = bills.id GROUP BY name ORDER BY min(position)
        )) AS itemNames
     FROM bills WHERE customerId = ? ORDER BY createdAt DESC LIMIT ? OFFSET ?`,
    [customerId, limit, offset]
  );

/**
 * Returns one page of the medicines that a customer bought and kept, last bought first. `id` is the
 * medicine's; the name, the units and `lastBillId` are those of the latest purchase.
 */
export const listBoughtItems = (database, { customerId, limit, offset = 0 }) =>
  database.all(
    `WITH kept AS MATERIALIZED (
       SELECT medicineId, billId, name, unitsPerPack, packUnit, looseUnit, bills.createdAt,
         billLines.quantity - (
           SELECT coalesce(sum(returned.quantity), 0)
           FROM saleReturns JOIN saleReturnLines AS returned ON saleReturnId = saleReturns.id
           WHERE saleReturns.billId = bills.id AND billLineId = billLines.id
         ) AS quantity
       FROM bills JOIN billLines ON billId = bills.id
       WHERE customerId = ? AND status = 'active'
     )
     SELECT medicineId AS id, name, unitsPerPack, packUnit, looseUnit, billId AS lastBillId,
       max(createdAt) AS lastBoughtAt, count(DISTINCT billId) AS billCount,
       sum(quantity) AS quantity
     FROM kept WHERE quantity > 0
     GROUP BY medicineId ORDER BY lastBoughtAt DESC, name LIMIT ? OFFSET ?`,
    [customerId, limit, offset]
  );
