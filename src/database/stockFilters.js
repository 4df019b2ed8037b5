import { addDays } from '../domain/dates';

/**
 * A condition on `stockSummaries AS summary`, and the order in which to list its rows.
 *
 * @typedef {{condition: string, parameters: string[], order: string, orderParameters: string[]}}
 *   StockFilter
 */

// The first expiry in stock on or after a date, which it takes three times. Only a medicine with
// both expired and unexpired stock needs its batches read.
export const NEXT_EXPIRY = `CASE
  WHEN earliestExpiry >= ? THEN earliestExpiry
  WHEN inStockUntil >= ? THEN (
    SELECT expiry FROM batches AS batch
    WHERE batch.medicineId = summary.medicineId AND quantity != 0 AND expiry >= ?
    GROUP BY expiry, batchNo, unitsPerPack, mrpPaise HAVING sum(quantity) > 0
    ORDER BY expiry LIMIT 1
  ) END`;

const FILTER_FACTORIES = {
  all: () => ({ condition: 'isArchived = 0' }),
  archived: () => ({ condition: 'isArchived = 1' }),
  low: today => ({ condition: 'isArchived = 0 AND aboveLevelUntil < ?', parameters: [today] }),
  expired: today => ({ condition: 'isArchived = 0 AND earliestExpiry < ?', parameters: [today] }),
  expiring: (today, dayCount) => {
    const lastDate = addDays(today, dayCount);
    return {
      condition: `isArchived = 0 AND earliestExpiry <= ? AND ${NEXT_EXPIRY} <= ?`,
      parameters: [lastDate, today, today, today, lastDate],
      order: `${NEXT_EXPIRY}, searchName`,
      orderParameters: [today, today, today],
    };
  },
};

/** @returns {StockFilter} */
export const createStockFilter = ({ filter = 'all', today, dayCount }) => ({
  parameters: [],
  order: 'searchName',
  orderParameters: [],
  ...FILTER_FACTORIES[filter](today, dayCount),
});
