import { addDays, countDaysBetween, getBusinessDate, getStartOfDate } from '../domain/dates';
import { SALES_WINDOW_DAYS } from '../domain/reorder';

// One sale does not show that an item sells regularly.
const MIN_BILL_COUNT = 2;

/** Returns the medicines that sold in the sales window, best sellers first, with `dayCount`. */
export const listRecentSales = async (database, { today }) => {
  const windowStart = getStartOfDate(addDays(today, 1 - SALES_WINDOW_DAYS));
  const { firstBillAt } = await database.get('SELECT min(createdAt) AS firstBillAt FROM bills');
  const dayCount = countDaysBetween(getBusinessDate(Math.max(firstBillAt, windowStart)), today) + 1;
  return database.all(
    `SELECT medicines.id, name, unitsPerPack, packUnit, looseUnit, reorderLevel, soldQuantity,
      ? AS dayCount
    FROM (
      SELECT medicineId, sum(quantity) AS soldQuantity, count(DISTINCT billId) AS billCount
      FROM bills CROSS JOIN billLines ON billId = bills.id
      WHERE bills.createdAt >= ? AND status = 'active'
      GROUP BY medicineId HAVING billCount >= ${MIN_BILL_COUNT}
    ) JOIN medicines ON medicines.id = medicineId
    WHERE archivedAt IS NULL ORDER BY billCount DESC, name`,
    [dayCount, windowStart]
  );
};
