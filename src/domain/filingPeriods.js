import { addDays, addMonths } from './dates';

// India's financial year, and so its first quarter, begins in April.
const FIRST_MONTH = 4;
const MONTH_COUNT_BY_LENGTH = { month: 1, quarter: 3, year: 12 };

export const PERIOD_LENGTHS = Object.keys(MONTH_COUNT_BY_LENGTH);

/** @typedef {{length: 'month'|'quarter'|'year', startDate: string, endDate: string}} FilingPeriod */

/** @returns {FilingPeriod} The month, quarter or financial year that contains `date`. */
export const getFilingPeriod = (length, date) => {
  const monthCount = MONTH_COUNT_BY_LENGTH[length];
  const [year, month] = date.split('-');
  const elapsedMonthCount = (Number(month) - FIRST_MONTH + 12) % monthCount;
  const startDate = addMonths(`${year}-${month}-01`, -elapsedMonthCount);
  return { length, startDate, endDate: addDays(addMonths(startDate, monthCount), -1) };
};

export const getPreviousPeriod = ({ length, startDate }) =>
  getFilingPeriod(length, addDays(startDate, -1));

export const getNextPeriod = ({ length, endDate }) => getFilingPeriod(length, addDays(endDate, 1));
