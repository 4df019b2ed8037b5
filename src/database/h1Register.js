import { getRangeTimes } from '../domain/reportPeriods';

// A printed line is one `billLines` row per batch row, so rows are grouped by `position`.
// CROSS JOIN fixes the join order, so that only the period's range of the time index is read.
const ENTRIES_SQL = `
  SELECT bills.number, bills.businessDate, bills.prescription,
    line.name, line.manufacturer, line.batchNo, line.expiry,
    line.unitsPerPack, line.packUnit, line.looseUnit,
    sum(line.quantity) AS quantity,
    sum(min(line.quantity, (
      SELECT coalesce(sum(returnLine.quantity), 0)
      FROM saleReturns
      CROSS JOIN saleReturnLines AS returnLine ON returnLine.saleReturnId = saleReturns.id
      WHERE saleReturns.billId = bills.id AND returnLine.billLineId = line.id
    ))) AS returnedQuantity
  FROM bills CROSS JOIN billLines AS line ON line.billId = bills.id
  WHERE bills.createdAt >= ? AND bills.createdAt < ? AND bills.status = 'active'
    AND line.schedule = 'H1'
  GROUP BY bills.createdAt, bills.id, line.position
  ORDER BY bills.createdAt, bills.id, line.position`;

/** Lists the Schedule H1 lines of the active bills in `range`, oldest first. */
export const listH1Entries = (database, range) => {
  const { startTime, endTime } = getRangeTimes(range);
  return database.all(ENTRIES_SQL, [startTime, endTime]);
};
