import { addDays, getStartOfDate } from '../domain/dates';
import { parseCalendarDate } from '../parsing/dates';

// `billsByNumberSuffix` indexes this many trailing digits.
const INDEXED_DIGIT_COUNT = 3;
const MIN_PHONE_DIGIT_COUNT = 5;
const PHONE_DIGIT_COUNT = 10;
const NUMBER_PREFIX_PATTERN = /^[A-Z0-9]{1,4}-[A-Z0-9]{0,2}(-\d*)?$/;
const LAST_CHARACTER = '\uffff';

const selectCustomers = condition => `customerId IN (SELECT id FROM customers WHERE ${condition})`;

/** Either date may be undefined. */
export const createDateCondition = (startDate, endDate) => ({
  sql: 'createdAt >= ? AND createdAt < ?',
  parameters: [
    startDate ? getStartOfDate(startDate) : 0,
    endDate ? getStartOfDate(addDays(endDate, 1)) : Number.MAX_SAFE_INTEGER,
  ],
});

const createDigitsCondition = digits => {
  const suffix = digits.padStart(INDEXED_DIGIT_COUNT, '0');
  const sql = `substr(number, -${INDEXED_DIGIT_COUNT}) = ? AND number LIKE ?`;
  const parameters = [suffix.slice(-INDEXED_DIGIT_COUNT), `%${suffix}`];
  return digits.length < MIN_PHONE_DIGIT_COUNT
    ? { sql, parameters }
    : {
        sql: `(${sql} OR ${selectCustomers('instr(phone, ?)')})`,
        parameters: [...parameters, digits.slice(-PHONE_DIGIT_COUNT)],
      };
};

/**
 * Returns the SQL condition for a search text: a bill number's last digits or first characters, a
 * date, or a customer's phone or name. `currentYear` completes a date such as `11 Jan`.
 */
export const createSearchCondition = (query, currentYear) => {
  if (/^\+?\d[\d ]*$/.test(query)) {
    return createDigitsCondition(query.replace(/\D/g, ''));
  }
  const date = parseCalendarDate(query) ?? parseCalendarDate(`${query} ${currentYear}`);
  if (date) {
    return createDateCondition(date, date);
  }
  const numberPrefix = query.toUpperCase();
  if (NUMBER_PREFIX_PATTERN.test(numberPrefix)) {
    return {
      sql: 'number >= ? AND number < ?',
      parameters: [numberPrefix, numberPrefix + LAST_CHARACTER],
      // A short prefix matches most bills, which only the index order lists without a sort.
      order: 'number DESC',
    };
  }
  return { sql: selectCustomers('instr(lower(name), lower(?))'), parameters: [query] };
};
