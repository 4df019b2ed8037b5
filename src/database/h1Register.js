import { addDays, getStartOfDate } from '../domain/dates';

// A printed line is one `billLines` row per batch row, so rows are grouped by `position`.
const ENTRIES_SQL = `
  SELECT bills.number, bills.businessDate, bills.prescription,
    line.name, line.manufacturer, line.batchNo, line.expiry,
    line.unitsPerPack, line.packUnit, line.looseUnit,
    sum(line.quantity) AS quantity,
    sum(min(line.quantity, (
      SELECT coalesce(sum(returnLine.quantity), 0)
      FROM saleReturns JOIN saleReturnLines AS returnLine ON returnLine.saleReturnId = saleReturns.id
      WHERE saleReturns.billId = bills.id AND returnLine.billLineId = line.id
    ))) AS returnedQuantity
  FROM bills JOIN billLines AS line ON line.billId = bills.id
  WHERE bills.createdAt >= ? AND bills.createdAt < ? AND bills.status = 'active'
    AND line.schedule = 'H1'
  GROUP BY bills.createdAt, bills.id, line.position
  ORDER BY bills.createdAt, bills.id, line.position`;

/** Lists the Schedule H1 lines of the active bills from `startDate` to `endDate`, oldest first. */
export const listH1Entries = (database, { startDate, endDate }) =>
  database.all(ENTRIES_SQL, [getStartOfDate(startDate), getStartOfDate(addDays(endDate, 1))]);
