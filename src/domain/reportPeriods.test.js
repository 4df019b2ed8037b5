import fc from 'fast-check';

import { addDays } from './dates';
import {
  calculateGrowth,
  countRangeDays,
  createPresetPeriod,
  getMonth,
  splitRangeByMonth,
} from './reportPeriods';

const createRange = (startDate, endDate) => ({ startDate, endDate });

test.each([
  ['fortnight', '2027-01-11', ['2026-12-29', '2027-01-11'], ['2026-12-15', '2026-12-28']],
  ['thisMonth', '2027-01-11', ['2027-01-01', '2027-01-11'], ['2026-12-01', '2026-12-11']],
  ['thisMonth', '2027-03-30', ['2027-03-01', '2027-03-30'], ['2027-02-01', '2027-02-28']],
  ['lastMonth', '2027-03-05', ['2027-02-01', '2027-02-28'], ['2027-01-01', '2027-01-31']],
  ['thisYear', '2027-03-31', ['2026-04-01', '2027-03-31'], ['2025-04-01', '2026-03-31']],
  ['thisYear', '2027-04-01', ['2027-04-01', '2027-04-01'], ['2026-04-01', '2026-04-01']],
])('%s on %s is %j, compared with %j', (preset, today, dates, previousDates) => {
  expect(createPresetPeriod(preset, today)).toEqual({
    range: createRange(...dates),
    previousRange: createRange(...previousDates),
  });
});

test('the months of a range cover each of its days once', () => {
  const property = fc.property(fc.nat(800), fc.nat(800), (offset, length) => {
    const startDate = addDays('2026-01-01', offset);
    const months = splitRangeByMonth(createRange(startDate, addDays(startDate, length)));

    const dayCount = months.reduce((sum, month) => sum + countRangeDays(month), 0);
    expect(dayCount).toBe(length + 1);
    expect(months.filter(month => getMonth(month.startDate) !== getMonth(month.endDate))).toEqual(
      []
    );
  });
  fc.assert(property, { seed: 8, numRuns: 40 });
});

test.each([
  [10820, 10000, 820],
  [5000, 10000, -5000],
  [5000, 0, null],
  [5000, -100, null],
])('the growth of %i over %i is %p basis points', (currentPaise, previousPaise, expected) => {
  expect(calculateGrowth(currentPaise, previousPaise)).toBe(expected);
});
