import { addDays } from '../domain/dates';
import { sumField } from '../domain/money';

import { listStockedMedicines } from './medicines';
import { NEXT_EXPIRY, createStockFilter } from './stockFilters';

/** Counts the medicines that match `options.filter`; by default, all that are not archived. */
export const countMedicines = async (database, options = {}) => {
  const { condition, parameters } = createStockFilter(options);
  const { medicineCount } = await database.get(
    `SELECT count(*) AS medicineCount FROM stockSummaries AS summary WHERE ${condition}`,
    parameters
  );
  return medicineCount;
};

/** Counts the medicines that are low, and those with stock that expires soon, on `today`. */
export const countStockAlerts = async (database, { today, expiryAlertDays }) => ({
  lowStockCount: await countMedicines(database, { filter: 'low', today }),
  expiringCount: await countMedicines(database, {
    filter: 'expiring',
    today,
    dayCount: expiryAlertDays,
  }),
});

/** Counts the medicines of every filter. `expiringCounts` is parallel to `dayCounts`. */
export const countInventoryFilters = async (database, { today, dayCounts }) => {
  const { condition, parameters } = createStockFilter({
    filter: 'expiring',
    today,
    dayCount: Math.max(...dayCounts),
  });
  const expiryGroups = await database.all(
    `SELECT ${NEXT_EXPIRY} AS nextExpiry, count(*) AS medicineCount
    FROM stockSummaries AS summary WHERE ${condition} GROUP BY nextExpiry`,
    [today, today, today, ...parameters]
  );
  const countExpiringBy = lastDate =>
    sumField(
      expiryGroups.filter(group => group.nextExpiry <= lastDate),
      'medicineCount'
    );
  return {
    allCount: await countMedicines(database),
    lowStockCount: await countMedicines(database, { filter: 'low', today }),
    expiredCount: await countMedicines(database, { filter: 'expired', today }),
    archivedCount: await countMedicines(database, { filter: 'archived' }),
    expiringCounts: dayCounts.map(dayCount => countExpiringBy(addDays(today, dayCount))),
  };
};

/** Returns a page of the medicines that match `filter`: by expiry if expiring, else by name. */
export const listInventory = async (database, { filter, dayCount, today, limit, offset = 0 }) => {
  const { condition, parameters, order, orderParameters } = createStockFilter({
    filter,
    today,
    dayCount,
  });
  const rows = await database.all(
    `SELECT medicineId FROM stockSummaries AS summary WHERE ${condition}
    ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, ...orderParameters, limit, offset]
  );
  return listStockedMedicines(database, { medicineIds: rows.map(row => row.medicineId), today });
};

const NO_LIMIT = -1;

export const listLowStockMedicines = (database, { today }) =>
  listInventory(database, { filter: 'low', today, limit: NO_LIMIT });

/**
 * Values the stock of medicines that are not archived. `costPaise` covers the unexpired rows whose
 * cost is known; `uncostedBatchCount` counts the others.
 */
export const getStockValue = (database, { today }) =>
  database.get(
    `SELECT
      coalesce(sum(valuePaise) FILTER (WHERE NOT isExpired), 0) AS mrpPaise,
      coalesce(sum(costPaise) FILTER (WHERE NOT isExpired), 0) AS costPaise,
      coalesce(sum(valuePaise) FILTER (WHERE isExpired), 0) AS expiredMrpPaise,
      count(*) FILTER (WHERE NOT isExpired AND costPaise IS NULL) AS uncostedBatchCount
    FROM (
      SELECT coalesce(expiry < ?, 0) AS isExpired,
        (2 * mrpPaise * quantity + unitsPerPack) / (2 * unitsPerPack) AS valuePaise,
        (2 * purchaseRatePaise * quantity + unitsPerPack) / (2 * unitsPerPack) AS costPaise
      FROM batches INDEXED BY batchesWithBalance
      WHERE quantity != 0 AND quantity > 0
        AND medicineId NOT IN (SELECT medicineId FROM stockSummaries WHERE isArchived = 1)
    )`,
    [today]
  );
