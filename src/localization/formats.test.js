import { AxiosError } from 'axios';

import { RuleError } from '../domain/errors';
import {
  formatCalendarDate,
  formatCount,
  formatDateTime,
  formatExpiry,
  formatMoney,
  formatMoneyShort,
  formatPercent,
  formatQuantity,
  formatRelativeDate,
  getErrorMessage,
  i18n,
} from '.';

const STRIP = { unitsPerPack: 15, packUnit: 'strip', looseUnit: 'tablet' };
const PIECE = { unitsPerPack: 1, packUnit: 'piece', looseUnit: 'piece' };

afterEach(() => i18n.changeLanguage('en'));

describe('numbers', () => {
  test.each([
    [123456750, '₹12,34,567.50'],
    [0, '₹0.00'],
    [-39, '−₹0.39'],
  ])('formats %i paise', (amountPaise, expected) => {
    expect(formatMoney(amountPaise)).toBe(expected);
  });

  test('omits only zero paise from a short amount', () => {
    expect([22100, 3360].map(formatMoneyShort)).toEqual(['₹221', '₹33.60']);
  });

  test('groups a count in lakhs', () => {
    expect(formatCount(1234567)).toBe('12,34,567');
  });

  test.each([
    [0, undefined, '0%'],
    [10000, undefined, '100%'],
    [1250, undefined, '12.5%'],
    [2100, 1, '21.0%'],
    [-825, undefined, '−8.25%'],
  ])('formats %i basis points', (basisPoints, decimalCount, expected) => {
    expect(formatPercent(basisPoints, decimalCount)).toBe(expected);
  });
});

describe('dates', () => {
  test('shows an instant in Asia/Kolkata', () => {
    expect(formatDateTime(Date.parse('2027-03-31T19:00:00Z'))).toBe('1 Apr 2027, 12:30 am');
  });

  test('shows an expiry as month and year', () => {
    expect(formatExpiry('2028-02-29')).toBe('02/28');
  });

  test('names the day before today', () => {
    expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
  });

  test('uses the given language in place of the UI language', async () => {
    await i18n.changeLanguage('hi');
    expect(formatCalendarDate('2027-01-11', { language: 'en' })).toBe('11 Jan 2027');
  });
});

describe('quantities', () => {
  test.each([
    [34, STRIP, '2 strips + 4'],
    [15, STRIP, '1 strip'],
    [6, STRIP, '6 tabs'],
    [0, STRIP, '0'],
    [-34, STRIP, '−(2 strips + 4)'],
    [11, PIECE, '11'],
  ])('formats %i base units', (quantity, units, expected) => {
    expect(formatQuantity(quantity, units)).toBe(expected);
  });

  test('selects plural forms without Intl.PluralRules, as on Hermes', async () => {
    const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    i18n.services.pluralResolver.clearCache();
    const texts = ['en', 'hi'].flatMap(language =>
      [15, 30].map(quantity => formatQuantity(quantity, STRIP, { language }))
    );
    pluralRules.mockRestore();
    expect(texts).toEqual(['1 strip', '2 strips', '1 पत्ता', '2 पत्ते']);
  });
});

describe('getErrorMessage', () => {
  const createRequestError = (code, response) => new AxiosError('', code, {}, {}, response);

  test('interpolates the details of a rule error', () => {
    const error = new RuleError('common:validation.maxLength', { limit: 5 });
    expect(getErrorMessage(error)).toBe('Use at most 5 characters');
  });

  test('translates a known API error code', () => {
    i18n.addResource('en', 'accounts', 'apiErrors.sample_code', 'Sample message');
    const error = createRequestError('', { status: 409, data: { code: 'sample_code' } });
    expect(getErrorMessage(error)).toBe('Sample message');
  });

  test.each([
    ['offline', createRequestError('ERR_NETWORK')],
    ['timeout', createRequestError('ECONNABORTED')],
    ['tooLarge', createRequestError('', { status: 413, data: 'Content Too Large' })],
    ['server', createRequestError('', { status: 502, data: '<html>' })],
    ['unexpected', new Error('SQLITE_IOERR')],
  ])('uses the %s message', (key, error) => {
    expect(getErrorMessage(error)).toBe(i18n.t(`errors.${key}`));
  });
});
