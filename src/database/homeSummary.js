import { addDays, getStartOfDate } from '../domain/dates';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAY_COUNT = 7;

// Both branches read a range of a time index, so older history costs nothing.
const DAILY_SALES_SQL = `
  SELECT CAST((createdAt - ?) / ${DAY_MS} AS INTEGER) AS dayIndex,
    SUM(salesPaise) AS salesPaise, SUM(billCount) AS billCount
  FROM (
    SELECT createdAt, totalPaise AS salesPaise, 1 AS billCount
    FROM bills
    WHERE createdAt >= ? AND createdAt < ? AND status = 'active'
    UNION ALL
    SELECT saleReturns.createdAt, saleReturns.excessPaise - saleReturns.totalPaise, 0
    FROM saleReturns JOIN bills ON bills.id = saleReturns.billId
    WHERE saleReturns.createdAt >= ? AND saleReturns.createdAt < ? AND bills.status = 'active'
  )
  GROUP BY dayIndex`;

/**
 * Returns `{date, salesPaise, billCount}` for each of the seven business days that end with
 * `today`, oldest first. Sales are active bills, less their returns on the day of the return.
 */
export const listRecentDailySales = async (database, { today }) => {
  const startDate = addDays(today, 1 - DAY_COUNT);
  const range = [getStartOfDate(startDate), getStartOfDate(addDays(today, 1))];
  const rows = await database.all(DAILY_SALES_SQL, [range[0], ...range, ...range]);
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const { salesPaise = 0, billCount = 0 } = rows.find(row => row.dayIndex === dayIndex) ?? {};
    return { date: addDays(startDate, dayIndex), salesPaise, billCount };
  });
};
