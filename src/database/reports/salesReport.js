import { addDays, addMonths } from '../../domain/dates';
import {
  calculateGrowth,
  countRangeDays,
  getMonthStart,
  getPreviousMonthRange,
  splitRangeByMonth,
  sumDailySales,
} from '../../domain/reportPeriods';

import { cacheDailySales, listDailySales, listHourlySales } from './dailySales';
import { cacheItemSales } from './itemSales';

const MAX_DAILY_BAR_COUNT = 62;
const GROWTH_MONTH_COUNT = 12;
const PRECOMPUTED_MONTH_COUNT = 24;
const OPENING_HOUR = 8;
const CLOSING_HOUR = 21;

/** Keeps a shop's usual hours, and any other hour between its first and last sale. */
const trimIdleHours = hours => {
  const shownHours = hours
    .map((_, hour) => hour)
    .filter(hour => hours[hour].salesPaise !== 0 || hours[hour].billCount > 0)
    .concat(OPENING_HOUR, CLOSING_HOUR);
  return hours.slice(Math.min(...shownHours), Math.max(...shownHours) + 1);
};

const sumByMonth = (days, range) =>
  splitRangeByMonth(range).map(month => ({ ...month, ...sumDailySales(days, month) }));

const getSeries = async (database, range, days) => {
  const dayCount = countRangeDays(range);
  if (dayCount === 1) {
    const hours = await listHourlySales(database, { date: range.startDate });
    return { interval: 'hour', points: trimIdleHours(hours) };
  }
  return dayCount <= MAX_DAILY_BAR_COUNT
    ? { interval: 'day', points: days }
    : { interval: 'month', points: sumByMonth(days, range) };
};

/** Returns the totals of `range`, their growth since `previousRange`, and the chart's series. */
export const getSalesReport = async (database, { range, previousRange }) => {
  const days = await listDailySales(database, range);
  const totals = sumDailySales(days, range);
  const previousSalesPaise = previousRange
    ? sumDailySales(await listDailySales(database, previousRange), previousRange).salesPaise
    : 0;
  return {
    range,
    previousRange,
    ...totals,
    previousSalesPaise,
    growthBasisPoints: calculateGrowth(totals.salesPaise, previousSalesPaise),
    series: await getSeries(database, range, days),
  };
};

/**
 * Returns up to twelve months, newest first, back to the first with a bill. Each is compared with
 * the same days of the month before.
 */
export const listMonthlyGrowth = async (database, { today }) => {
  const range = { startDate: addMonths(getMonthStart(today), -GROWTH_MONTH_COUNT), endDate: today };
  const days = await listDailySales(database, range);
  const months = sumByMonth(days, range).slice(1);
  const firstIndex = months.findIndex(month => month.billCount > 0);
  return months
    .slice(firstIndex === -1 ? months.length : firstIndex)
    .map(month => {
      const previousRange = getPreviousMonthRange(month);
      const previousSalesPaise = sumDailySales(days, previousRange).salesPaise;
      const growthBasisPoints = calculateGrowth(month.salesPaise, previousSalesPaise);
      return { ...month, previousRange, previousSalesPaise, growthBasisPoints };
    })
    .reverse();
};

/** Fills the caches for two years, newest month first, until `shouldStop` returns true. */
export const precomputeSalesReports = async (database, { today, shouldStop = () => false }) => {
  const startDate = addMonths(getMonthStart(today), -PRECOMPUTED_MONTH_COUNT);
  for (const month of splitRangeByMonth({ startDate, endDate: addDays(today, -1) }).reverse()) {
    if (shouldStop()) {
      return;
    }
    await cacheDailySales(database, month);
    await cacheItemSales(database, { ...month, endDate: addDays(month.endDate, 1) });
  }
};
