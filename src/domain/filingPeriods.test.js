import { getFilingPeriod, getNextPeriod, getPreviousPeriod } from './filingPeriods';

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-04-01', '2027-04-01', '2027-06-30'],
  ['year', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['year', '2027-04-01', '2027-04-01', '2028-03-31'],
])('the %s of %s runs from %s to %s', (length, date, startDate, endDate) => {
  expect(getFilingPeriod(length, date)).toEqual({ length, startDate, endDate });
});

test('December precedes January', () => {
  const january = getFilingPeriod('month', '2027-01-11');

  expect(getPreviousPeriod(january).startDate).toBe('2026-12-01');
});

test('the next quarter begins the day after this one ends', () => {
  expect(getNextPeriod(getFilingPeriod('quarter', '2026-11-05')).startDate).toBe('2027-01-01');
});
