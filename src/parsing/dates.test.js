import fc from 'fast-check';
import moment from 'moment';

import { getMonthEnd } from '../domain/dates';
import { detectDateOrder, isBlankDate, parseCalendarDate, parseExpiry } from './dates';

const EXPIRY_FORMATS = [
  'M/YY',
  'MM-YY',
  'MM/YYYY',
  'DD/MM/YY',
  'DD-MM-YYYY',
  'DDMMYYYY',
  'DD-MMM-YY',
  'MMM.YY',
  'MMM . YYYY',
  'MMMM YYYY',
  'MMMYY',
  'YYYY-MM-DD',
  'YYYY-MM-DD HH:mm:ss',
  'MMM D, YYYY',
  'Do MMMM YYYY',
  'YYYYMMDD',
];

test.each(EXPIRY_FORMATS)('parseExpiry reads the format %s as the month end', format => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2021, max: 2040 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 28 }),
      (year, month, day) => {
        const text = moment.utc([year, month - 1, day]).format(format);
        expect(parseExpiry(text)).toBe(getMonthEnd(year, month));
      }
    ),
    { seed: 1, numRuns: 40 }
  );
});

test.each(['13/28', '30/02/2028', '00000000', '  -   -', 'AM2611', '2028', '02/028', null])(
  'parseExpiry rejects %p',
  text => {
    expect(parseExpiry(text)).toBeNull();
  }
);

test('parseExpiry reads DDMMYYYY that lost its leading zero', () => {
  expect(parseExpiry(1032028)).toBe('2028-03-31');
});

test('parseCalendarDate reads the day first', () => {
  expect(parseCalendarDate('09/01/2027')).toBe('2027-01-09');
});

test('parseCalendarDate rejects a date without a day', () => {
  expect(parseCalendarDate('01/2027')).toBeNull();
});

test.each(['', '  -   -', '00000000', 'N/A'])('isBlankDate accepts %p', text => {
  expect(isBlankDate(text)).toBe(true);
});

test.each([
  [['01/02/2028', '03/28'], 'dayFirst'],
  [['01/02/2028', '03/31/2028'], 'monthFirst'],
  [['31/03/2028', '03/31/2028'], null],
])('detectDateOrder of %j is %p', (texts, expected) => {
  expect(detectDateOrder(texts)).toBe(expected);
});
