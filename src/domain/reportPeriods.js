import { addDays, addMonths, countDaysBetween, getStartOfDate } from './dates';
import { BASIS_POINTS_PER_WHOLE, scaleAmount, sumField } from './money';

/** @typedef {{startDate: string, endDate: string}} DateRange Both dates are included. */

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_FINANCIAL_MONTH = '04';

export const MAX_RANGE_DAY_COUNT = 731;

/** Returns the `YYYY-MM` of `date`. */
export const getMonth = date => date.slice(0, 7);

export const getMonthStart = date => `${getMonth(date)}-01`;

const getLastDateOfMonth = date => addDays(addMonths(getMonthStart(date), 1), -1);

export const countRangeDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

/** Returns the instants of `range`. `endTime` is excluded. */
export const getRangeTimes = ({ startDate, endDate }) => ({
  startTime: getStartOfDate(startDate),
  endTime: getStartOfDate(endDate) + DAY_MS,
});

/** Splits `range` at the first day of each month. */
export const splitRangeByMonth = ({ startDate, endDate }) => {
  const monthEnd = getLastDateOfMonth(startDate);
  return endDate <= monthEnd
    ? [{ startDate, endDate }]
    : [
        { startDate, endDate: monthEnd },
        ...splitRangeByMonth({ startDate: addDays(monthEnd, 1), endDate }),
      ];
};

const shiftByDays = ({ startDate, endDate }, dayCount) => ({
  startDate: addDays(startDate, dayCount),
  endDate: addDays(endDate, dayCount),
});

/** A range that ends with its month also ends with its month after the shift. */
const shiftByMonths = ({ startDate, endDate }, monthCount) => {
  const shiftedEndDate = addMonths(endDate, monthCount);
  return {
    startDate: addMonths(startDate, monthCount),
    endDate:
      endDate === getLastDateOfMonth(endDate) ? getLastDateOfMonth(shiftedEndDate) : shiftedEndDate,
  };
};

/** Returns the same days of the month before `range`, which lies within one month. */
export const getPreviousMonthRange = range => shiftByMonths(range, -1);

const getFinancialYearStart = today => {
  const startDate = `${today.slice(0, 4)}-${FIRST_FINANCIAL_MONTH}-01`;
  return startDate <= today ? startDate : addMonths(startDate, -12);
};

const withPreviousMonths = (range, monthCount) => ({
  range,
  previousRange: shiftByMonths(range, -monthCount),
});

/** Returns `range` with the equally long range before it. */
export const createCustomPeriod = range => ({
  range,
  previousRange: shiftByDays(range, -countRangeDays(range)),
});

// Today has no comparison: part of a day against a whole one would always read as a fall.
const PERIOD_FACTORIES = {
  today: today => ({ range: { startDate: today, endDate: today }, previousRange: null }),
  fortnight: today => createCustomPeriod({ startDate: addDays(today, -13), endDate: today }),
  thisMonth: today => withPreviousMonths({ startDate: getMonthStart(today), endDate: today }, 1),
  lastMonth: today => {
    const endDate = addDays(getMonthStart(today), -1);
    return withPreviousMonths({ startDate: getMonthStart(endDate), endDate }, 1);
  },
  thisYear: today =>
    withPreviousMonths({ startDate: getFinancialYearStart(today), endDate: today }, 12),
};

export const PERIOD_PRESETS = Object.keys(PERIOD_FACTORIES);

/** @returns {{range: DateRange, previousRange: DateRange|null}} */
export const createPresetPeriod = (preset, today) => PERIOD_FACTORIES[preset](today);

/** Returns `amount / base` in basis points, or null without an amount or a positive base. */
export const calculateRatio = (amount, base) =>
  amount !== null && base > 0 ? scaleAmount(amount, BASIS_POINTS_PER_WHOLE, base) : null;

/** Returns the change since `previousPaise` in basis points, or null without previous sales. */
export const calculateGrowth = (currentPaise, previousPaise) =>
  calculateRatio(currentPaise - previousPaise, previousPaise);

/** Sums the `days` inside `range`. `marginPaise` is null when no sale has a known cost. */
export const sumDailySales = (days, { startDate, endDate }) => {
  const rangeDays = days.filter(({ date }) => date >= startDate && date <= endDate);
  const costedDays = rangeDays.filter(day => day.marginPaise !== null);
  return {
    salesPaise: sumField(rangeDays, 'salesPaise'),
    billCount: sumField(rangeDays, 'billCount'),
    returnedPaise: sumField(rangeDays, 'returnedPaise'),
    marginPaise: costedDays.length > 0 ? sumField(costedDays, 'marginPaise') : null,
    costedTaxablePaise: sumField(rangeDays, 'costedTaxablePaise'),
    uncostedPaise: sumField(rangeDays, 'uncostedPaise'),
  };
};
