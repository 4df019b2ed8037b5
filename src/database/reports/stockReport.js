import { addDays, addMonths, getStartOfDate } from '../../domain/dates';
import { sumField } from '../../domain/money';
import { getMonthStart } from '../../domain/reportPeriods';
import { getStockValue } from '../inventory';

import { queryItemSales } from './itemSales';
import { roundPackValue } from './salesFormula';

const EXPIRY_DAY_COUNTS = [30, 60, 90];

const MRP_VALUE = roundPackValue('mrpPaise', 'quantity');
const COST_VALUE = roundPackValue('purchaseRatePaise', 'quantity');

// `quantity != 0` selects the partial index.
const STOCKED_BATCHES = `batches INDEXED BY batchesWithBalance WHERE quantity != 0 AND quantity > 0
  AND medicineId NOT IN (SELECT medicineId FROM stockSummaries WHERE isArchived = 1)`;

/**
 * Returns the figures of `getStockValue`, and in `expiring` the value at MRP of the unexpired stock
 * that expires within each `dayCount`.
 */
export const getStockReport = async (database, { today }) => {
  const expiryGroups = await database.all(
    `SELECT expiry, sum(${MRP_VALUE}) AS mrpPaise
    FROM ${STOCKED_BATCHES} AND expiry BETWEEN ? AND ? GROUP BY expiry`,
    [today, addDays(today, Math.max(...EXPIRY_DAY_COUNTS))]
  );
  const expiring = EXPIRY_DAY_COUNTS.map(dayCount => {
    const groups = expiryGroups.filter(group => group.expiry <= addDays(today, dayCount));
    return { dayCount, mrpPaise: sumField(groups, 'mrpPaise') };
  });
  return { ...(await getStockValue(database, { today })), expiring };
};

/** Returns the first day of the month that is `monthCount` months before that of `today`. */
export const getUnsoldStartDate = (today, monthCount) =>
  addMonths(getMonthStart(today), -monthCount);

/**
 * Returns a page of the medicines that have been in stock since `startDate` without a sale, by
 * value at MRP. Every row also has the whole list's `medicineCount` and `totalMrpPaise`.
 */
export const listUnsoldStock = (database, { startDate, today, limit, offset = 0 }) =>
  queryItemSales(
    database,
    { startDate, endDate: today },
    `SELECT medicines.id, name, unitsPerPack, packUnit, looseUnit, unsold.*
    FROM (
      SELECT medicineId, sum(quantity) AS quantity, min(expiry) AS expiry,
        sum(${MRP_VALUE}) AS mrpPaise,
        iif(count(purchaseRatePaise) = count(*), sum(${COST_VALUE}), NULL) AS costPaise,
        count(*) OVER () AS medicineCount, sum(sum(${MRP_VALUE})) OVER () AS totalMrpPaise
      FROM ${STOCKED_BATCHES} AND coalesce(expiry >= ?, 1)
        AND medicineId NOT IN (SELECT medicineId FROM itemSales WHERE quantity > 0)
      GROUP BY medicineId HAVING min(createdAt) < ?
      ORDER BY 4 DESC, medicineId LIMIT ? OFFSET ?
    ) AS unsold CROSS JOIN medicines ON medicines.id = medicineId
    ORDER BY mrpPaise DESC, medicineId`,
    [today, getStartOfDate(startDate), limit, offset]
  );
