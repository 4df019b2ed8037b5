import { addDays, getBusinessDate } from '../../domain/dates';
import { getRangeTimes, splitRangeByMonth } from '../../domain/reportPeriods';

import {
  BY_TIME,
  SELECT_TIME_SCOPES,
  selectSalesTotals,
  selectSalesWithMargin,
} from './salesFormula';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** Divides `range` into scopes of `durationMs`, and returns them as a JSON parameter. */
const encodeScopes = (range, durationMs, getScopeKey) => {
  const times = getRangeTimes(range);
  const scopes = [];
  for (let startTime = times.startTime; startTime < times.endTime; startTime += durationMs) {
    scopes.push({ scopeKey: getScopeKey(startTime), startTime, endTime: startTime + durationMs });
  }
  return JSON.stringify(scopes);
};

const encodeDayScopes = range => encodeScopes(range, DAY_MS, getBusinessDate);

const WITH_SCOPES = `WITH scopes AS MATERIALIZED (${SELECT_TIME_SCOPES})`;
const WITH_UNCACHED_DAYS = `WITH scopes AS MATERIALIZED (
  ${SELECT_TIME_SCOPES} WHERE scopeKey NOT IN (SELECT date FROM dailySales))`;

/** Returns `{date, salesPaise, billCount}` for each day of a short `range`, without the cache. */
export const listDailyTotals = (database, range) =>
  database.all(
    `${WITH_SCOPES} SELECT scopeKey AS date, salesPaise, billCount
    FROM (${selectSalesTotals(BY_TIME)}) ORDER BY date`,
    [encodeDayScopes(range)]
  );

/** Returns the figures of each of the 24 hours of `date`, with the hour's `startTime`. */
export const listHourlySales = (database, { date }) =>
  database.all(
    `${WITH_SCOPES} SELECT scopeKey AS startTime, salesPaise, billCount, marginPaise
    FROM (${selectSalesWithMargin(BY_TIME)}) ORDER BY startTime`,
    [encodeScopes({ startDate: date, endDate: date }, HOUR_MS, startTime => startTime)]
  );

/** Caches the days of `range`. One statement per month lets a bill be saved in between. */
export const cacheDailySales = async (database, range) => {
  for (const monthRange of splitRangeByMonth(range)) {
    const { dayCount } = await database.get(
      'SELECT count(*) AS dayCount FROM dailySales WHERE date BETWEEN ? AND ?',
      [monthRange.startDate, monthRange.endDate]
    );
    const { startTime, endTime } = getRangeTimes(monthRange);
    if (dayCount < (endTime - startTime) / DAY_MS) {
      await database.run(
        `${WITH_UNCACHED_DAYS} INSERT INTO dailySales ${selectSalesWithMargin(BY_TIME)}`,
        [encodeDayScopes(monthRange)]
      );
    }
  }
};

/**
 * Returns a `dailySales` row for each day of `range`, oldest first. The last day may be today,
 * which every bill changes, so it is not cached. The read computes whatever the cache lacks.
 */
export const listDailySales = async (database, range) => {
  await cacheDailySales(database, { ...range, endDate: addDays(range.endDate, -1) });
  return database.all(
    `${WITH_UNCACHED_DAYS}
    SELECT * FROM dailySales WHERE date BETWEEN ? AND ?
    UNION ALL ${selectSalesWithMargin(BY_TIME)}
    ORDER BY date`,
    [encodeDayScopes(range), range.startDate, range.endDate]
  );
};
