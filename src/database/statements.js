import { getBusinessDate } from '../domain/dates';
import { getCustomer } from './customers';

/**
 * A change of a customer's dues. `sourceId` is the bill, credit note or payment.
 *
 * @typedef {object} StatementEntry
 * @property {string} id
 * @property {'opening'|'bill'|'cancellation'|'return'|'payment'|'reversal'} kind
 * @property {string} [sourceId]
 * @property {string} [date]
 * @property {string|null} [number]
 * @property {string|null} [mode]
 * @property {number} [totalPaise] The total of the source document.
 * @property {number} amountPaise Positive when it raises the dues.
 * @property {number} balancePaise The dues after this entry.
 */

const COUNTED_CREDIT = 'max(creditedPaise - excessPaise, 0)';

// Documents, not dues entries: those also hold the duplicates of offline devices and the server's
// corrections of them.
const EVENTS_SQL = `
  WITH customer AS (SELECT ? AS id)
  SELECT * FROM (
    SELECT 'bill' AS kind, id AS sourceId, number, NULL AS mode, businessDate AS date,
      createdAt AS instant, totalPaise, totalPaise - paidPaise AS amountPaise
    FROM bills WHERE customerId = (SELECT id FROM customer)
    UNION ALL
    SELECT 'cancellation', id, number, NULL, NULL, cancelledAt, totalPaise,
      paidPaise - totalPaise
        + (SELECT coalesce(sum(${COUNTED_CREDIT}), 0) FROM saleReturns WHERE billId = bills.id)
    FROM bills WHERE customerId = (SELECT id FROM customer) AND status = 'cancelled'
    UNION ALL
    SELECT 'return', saleReturns.id, saleReturns.number, NULL, saleReturns.businessDate,
      saleReturns.createdAt, saleReturns.totalPaise, -${COUNTED_CREDIT}
    FROM bills JOIN saleReturns ON billId = bills.id WHERE customerId = (SELECT id FROM customer)
    UNION ALL
    SELECT 'payment', id, NULL, mode, businessDate, createdAt, amountPaise, -amountPaise
    FROM payments WHERE customerId = (SELECT id FROM customer)
    UNION ALL
    SELECT 'reversal', id, NULL, mode, NULL, reversedAt, amountPaise, amountPaise
    FROM payments WHERE customerId = (SELECT id FROM customer) AND reversedAt IS NOT NULL
  ) WHERE amountPaise <> 0`;

// A payment can be dated before the day on which it was entered. Ties go by id, as on the server.
const compareNewestFirst = (left, right) =>
  Date.parse(right.date) - Date.parse(left.date) ||
  right.instant - left.instant ||
  (right.sourceId > left.sourceId ? 1 : -1);

/**
 * Returns a customer's latest `limit` statement entries from `startDate` on, newest first. A
 * non-zero balance before the earliest of them is a last entry of kind `opening`.
 *
 * Balances run back from the current dues, so they are right while old history still downloads.
 *
 * @returns {Promise<StatementEntry[]>}
 */
export const listStatementEntries = async (database, { customerId, startDate = '', limit }) => {
  const customer = await getCustomer(database, { customerId });
  const events = (await database.all(EVENTS_SQL, [customerId]))
    .map(event => ({ ...event, date: event.date ?? getBusinessDate(event.instant) }))
    .filter(event => event.date >= startDate)
    .sort(compareNewestFirst);

  let balancePaise = customer?.duesPaise ?? 0;
  const entries = events.map(event => {
    const entry = { ...event, id: `${event.kind}:${event.sourceId}`, balancePaise };
    balancePaise -= event.amountPaise;
    return entry;
  });
  if (balancePaise !== 0) {
    entries.push({ id: 'opening', kind: 'opening', amountPaise: balancePaise, balancePaise });
  }
  return entries.slice(0, limit);
};
