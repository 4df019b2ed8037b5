import moment from 'moment';

// Instants are epoch milliseconds. Dates are `YYYY-MM-DD` strings, which sort chronologically.

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

// Asia/Kolkata has had no daylight saving time since 1945.
const INDIA_UTC_OFFSET_MINUTES = 330;
const INDIA_UTC_OFFSET_MS = INDIA_UTC_OFFSET_MINUTES * 60 * 1000;

/** Returns `instant` as a moment whose fields read in Asia/Kolkata. */
export const toIndiaMoment = instant => moment.utc(instant).utcOffset(INDIA_UTC_OFFSET_MINUTES);

/** Returns the calendar date of `instant` in Asia/Kolkata. */
export const getBusinessDate = instant =>
  new Date(instant + INDIA_UTC_OFFSET_MS).toISOString().slice(0, ISO_DATE_FORMAT.length);

/** Returns the instant at which `date` begins in Asia/Kolkata. */
export const getStartOfDate = date => moment.utc(date).valueOf() - INDIA_UTC_OFFSET_MS;

export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);

export const addMonths = (date, monthCount) =>
  moment.utc(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);

export const countDaysBetween = (startDate, endDate) =>
  moment.utc(endDate).diff(moment.utc(startDate), 'days');

/** Returns the last date of a month. `month` is 1 to 12. */
export const getMonthEnd = (year, month) =>
  moment
    .utc([year, month - 1])
    .endOf('month')
    .format(ISO_DATE_FORMAT);

/** A batch sells through its `expiry` date. A null `expiry` never expires. */
export const isExpired = (expiry, today) => expiry !== null && expiry < today;
