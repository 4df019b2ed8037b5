const MONTH_NAMES = [
  'JANUARY',
  'FEBRUARY',
  'MARCH',
  'APRIL',
  'MAY',
  'JUNE',
  'JULY',
  'AUGUST',
  'SEPTEMBER',
  'OCTOBER',
  'NOVEMBER',
  'DECEMBER',
];
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const TIME_PATTERN = /[T ]\s*\d{1,2}:\d{2}.*$/;

// Dates without separators. The first pattern that gives a valid date wins.
const COMPACT_PATTERNS = [
  /^(\d\d)(\d\d)(20\d\d)$/,
  /^(20\d\d)(\d\d)(\d\d)$/,
  // A spreadsheet drops the leading zero of DDMMYYYY.
  /^(\d)(\d\d)(20\d\d)$/,
  /^(\d\d)(20\d\d)$/,
  /^(\d\d)(\d\d)(\d\d)$/,
  /^(\d\d)(\d\d)$/,
];

// Import calls this for every row, and `Date` is many times faster than moment under Hermes.
const countDaysInMonth = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

const joinDate = (year, month, day) =>
  `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

const isMonthName = part => /^[A-Z]/.test(part);

const parseMonth = part => {
  if (isMonthName(part)) {
    return part.length >= 3 ? MONTH_NAMES.findIndex(name => name.startsWith(part)) + 1 : 0;
  }
  return part.length <= 2 ? Number(part) : 0;
};

const createDateFields = (yearPart, monthPart, dayPart) => {
  const year = Number(yearPart) + (yearPart.length === 2 ? MIN_YEAR : 0);
  const month = parseMonth(monthPart);
  const day = dayPart === undefined ? null : Number(dayPart);
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    (day === null || (day >= 1 && day <= countDaysInMonth(year, month)));
  return isValid ? { year, month, day } : null;
};

const interpretParts = (parts, dateOrder) => {
  const [first, second, third] = parts;
  if (parts.length === 2) {
    return (first.length === 4 && !isMonthName(first)) || isMonthName(second)
      ? createDateFields(first, second)
      : createDateFields(second, first);
  }
  if (parts.length !== 3) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return createDateFields(first, second, third);
  }
  return isMonthName(first) || (dateOrder === 'monthFirst' && !isMonthName(second))
    ? createDateFields(third, first, second)
    : createDateFields(third, second, first);
};

const splitDateText = value => {
  const text = String(value ?? '')
    .toUpperCase()
    .replace(TIME_PATTERN, '')
    .replace(/(\d)(?:ST|ND|RD|TH)\b/, '$1');
  return /^[A-Z0-9\s/.,'-]*$/.test(text) ? (text.match(/[A-Z]+|\d+/g) ?? []) : [];
};

const parseDateFields = (value, dateOrder) => {
  const parts = splitDateText(value);
  if (parts.length !== 1) {
    return interpretParts(parts, dateOrder);
  }
  return (
    COMPACT_PATTERNS.map(pattern => pattern.exec(parts[0]))
      .map(match => match && interpretParts(match.slice(1), 'dayFirst'))
      .find(Boolean) ?? null
  );
};

/**
 * Parses an expiry such as `7/27`, `NOV.2027`, `01/02/28`, `01112028` or `2028-02-29`.
 *
 * @param {'dayFirst'|'monthFirst'} [dateOrder] The order of an all-numeric date with a day.
 * @returns {string|null} The last date of that month.
 */
export const parseExpiry = (value, dateOrder = 'dayFirst') => {
  const fields = parseDateFields(value, dateOrder);
  return fields && joinDate(fields.year, fields.month, countDaysInMonth(fields.year, fields.month));
};

/** Parses a date that has a day, such as `09/01/2027`, `09012027` or `9-Jan-27`, or gives null. */
export const parseCalendarDate = (value, dateOrder = 'dayFirst') => {
  const fields = parseDateFields(value, dateOrder);
  return fields?.day ? joinDate(fields.year, fields.month, fields.day) : null;
};

/** True for the ways in which a bill or file says "no date": blank, `  -   -`, `00000000`, `NA`. */
export const isBlankDate = value =>
  /^(?:[\s0/.*-]*|N\.?\/?A\.?|NIL|NONE)$/i.test(String(value ?? '').trim());

/**
 * Returns the order that fits all of one column's `values`: `dayFirst` unless some value is valid
 * only month first, and null if each order is ruled out by some value.
 */
export const detectDateOrder = values => {
  const distinctValues = [...new Set(values)];
  const requiresOrder = (order, otherOrder) =>
    distinctValues.some(
      value => !parseDateFields(value, otherOrder) && parseDateFields(value, order)
    );
  if (!requiresOrder('monthFirst', 'dayFirst')) {
    return 'dayFirst';
  }
  return requiresOrder('dayFirst', 'monthFirst') ? null : 'monthFirst';
};
