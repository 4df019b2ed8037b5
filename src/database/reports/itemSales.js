import {
  getMonth,
  getMonthStart,
  getRangeTimes,
  splitRangeByMonth,
} from '../../domain/reportPeriods';

import { BY_TIME, MARGIN_SUMS, SELECT_TIME_SCOPES, selectSaleLines } from './salesFormula';

const ITEM_FIGURES = 'quantity, grossPaise, marginPaise, costedTaxablePaise, uncostedPaise';
const ITEM_SUMS = `sum(quantity) AS quantity, sum(grossPaise) AS grossPaise, ${MARGIN_SUMS}`;

const ORDER_BY_RANKING = {
  margin: 'marginPaise DESC NULLS LAST, grossPaise DESC, medicineId',
  sales: 'grossPaise DESC, medicineId',
  lowestMargin: '1.0 * marginPaise / abs(costedTaxablePaise) NULLS LAST, marginPaise, medicineId',
};

export const ITEM_RANKINGS = Object.keys(ORDER_BY_RANKING);

/**
 * Returns one scope per month of `range`. A whole month has its `YYYY-MM` as `scopeKey` and uses
 * the cache. The last month does not, because it may be the current one, which every bill changes.
 */
const listMonthScopes = range =>
  splitRangeByMonth(range).map(({ startDate, endDate }) => {
    const isCacheable = startDate === getMonthStart(startDate) && endDate < range.endDate;
    return {
      scopeKey: isCacheable ? getMonth(startDate) : null,
      ...getRangeTimes({ startDate, endDate }),
    };
  });

const WITH_UNCACHED_MONTHS = `
  WITH monthScopes AS MATERIALIZED (${SELECT_TIME_SCOPES}),
  scopes AS MATERIALIZED (
    SELECT * FROM monthScopes
    WHERE NOT EXISTS (SELECT 1 FROM monthlyItemSales WHERE month = scopeKey))`;

/** Caches the whole months of `range` before its last, one statement per month. */
export const cacheItemSales = async (database, range) => {
  for (const scope of listMonthScopes(range).filter(({ scopeKey }) => scopeKey !== null)) {
    await database.run(
      `${WITH_UNCACHED_MONTHS} INSERT INTO monthlyItemSales
      SELECT scopeKey, medicineId, ${ITEM_SUMS} FROM (${selectSaleLines(BY_TIME)})
      GROUP BY medicineId`,
      [JSON.stringify([scope])]
    );
  }
};

/**
 * Runs `sql` with a table `itemSales`, whose rows sum to each medicine's figures in `range`. The
 * statement computes whatever the cache lacks.
 */
export const queryItemSales = async (database, range, sql, parameters) => {
  await cacheItemSales(database, range);
  return database.all(
    `${WITH_UNCACHED_MONTHS},
    itemSales AS (
      SELECT medicineId, ${ITEM_FIGURES}
      FROM monthScopes CROSS JOIN monthlyItemSales ON month = scopeKey
      UNION ALL
      SELECT medicineId, ${ITEM_FIGURES} FROM (${selectSaleLines(BY_TIME)}))
    ${sql}`,
    [JSON.stringify(listMonthScopes(range)), ...parameters]
  );
};

/** Returns a page of the medicines sold or returned in `range`, in the order of `ranking`. */
export const listItemSales = (database, { range, ranking = 'margin', limit, offset = 0 }) =>
  queryItemSales(
    database,
    range,
    `SELECT medicines.id, name, unitsPerPack, packUnit, looseUnit, ${ITEM_FIGURES}
    FROM (
      SELECT * FROM (SELECT medicineId, ${ITEM_SUMS} FROM itemSales GROUP BY medicineId)
      ORDER BY ${ORDER_BY_RANKING[ranking]} LIMIT ? OFFSET ?
    ) CROSS JOIN medicines ON medicines.id = medicineId
    ORDER BY ${ORDER_BY_RANKING[ranking]}`,
    [limit, offset]
  );
