import { addDueAmounts } from './billDues';
import { createDateCondition, createSearchCondition } from './billSearch';

/**
 * Returns a bill with its `lines` and the names of its authors, or null until this device has all
 * of it: a bill that changes during a first download arrives before its lines and its returns.
 */
export const getBill = async (database, { billId }) => {
  const bill = await database.get(
    `SELECT bills.*,
       (SELECT name FROM members WHERE id = createdBy) AS createdByName,
       (SELECT name FROM members WHERE id = cancelledBy) AS cancelledByName
     FROM bills WHERE id = ?`,
    [billId]
  );
  if (!bill) {
    return null;
  }
  const lines = await database.all(
    'SELECT * FROM billLines WHERE billId = ? ORDER BY position, id',
    [billId]
  );
  return lines.length > 0 ? { ...bill, lines } : null;
};

export const isBillSaved = async (database, { billId }) =>
  Boolean(await database.get('SELECT 1 FROM bills WHERE id = ?', [billId]));

/**
 * Returns one page of bills, newest first. `today` supplies the year of a `query` such as `11 Jan`.
 * `duePaise` is what remains to be paid on each.
 */
export const listBills = async (
  database,
  { query = '', today = '', customerId, startDate, endDate, limit, offset = 0 }
) => {
  const conditions = [
    query.trim() && createSearchCondition(query.trim(), today.slice(0, 4)),
    customerId && { sql: 'customerId = ?', parameters: [customerId] },
    (startDate || endDate) && createDateCondition(startDate, endDate),
  ].filter(Boolean);
  const whereClause = conditions.map(condition => condition.sql).join(' AND ') || 'TRUE';
  const order = conditions[0]?.order ?? 'createdAt DESC, rowid DESC';
  const bills = await database.all(
    `SELECT id, number, createdAt, businessDate, customerId, totalPaise, paidPaise, mode, status,
       json_extract(buyer, '$.name') AS buyerName
     FROM bills WHERE ${whereClause} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...conditions.flatMap(condition => condition.parameters), limit, offset]
  );
  return addDueAmounts(database, bills);
};
