import fc from 'fast-check';

import { MAX_AMOUNT_PAISE } from '../domain/money';
import {
  formatMoney,
  formatMoneyInput,
  formatPercentInput,
  maskExpiryInput,
  parseExpiryInput,
  parseIntegerInput,
  parseMoneyInput,
  parsePercentInput,
} from '.';

const PROPERTY_OPTIONS = { seed: 1 };

test.each([
  ['33.6', 3360],
  ['1.15', 115],
  ['.5', 50],
  ['12.', 1200],
  [' Rs. 1,23,456.50 ', 12345650],
  ['१२०', 12000],
  ['-5', -500],
  [' ', null],
  ['12,50', NaN],
  ['1.005', NaN],
  ['1.2.3', NaN],
  ['1e3', NaN],
  ['.', NaN],
])('parses the amount "%s"', (text, expected) => {
  expect(parseMoneyInput(text)).toBe(expected);
});

test.each([formatMoneyInput, formatMoney])('parses any amount from %p exactly', format => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_PAISE }), amountPaise => {
      expect(parseMoneyInput(format(amountPaise))).toBe(amountPaise);
    }),
    PROPERTY_OPTIONS
  );
});

test('parses any formatted percentage exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10000 }), basisPoints => {
      expect(parsePercentInput(`${formatPercentInput(basisPoints)}%`)).toBe(basisPoints);
    }),
    PROPERTY_OPTIONS
  );
});

test.each([
  ['007', 7],
  ['1,200', 1200],
  ['', null],
  ['1.5', NaN],
])('parses the integer "%s"', (text, expected) => {
  expect(parseIntegerInput(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['2', '02'],
  ['02/', '02'],
  ['022', '02/2'],
  ['228', '02/28'],
  ['1/28', '01/28'],
  ['12-289', '12/28'],
  ['02/2028', '02/2028'],
])('masks the expiry "%s"', (text, expected) => {
  expect(maskExpiryInput(text)).toBe(expected);
});

test.each([
  ['02/28', '2028-02-29'],
  ['02/2028', '2028-02-29'],
  ['', null],
  ['13/28', NaN],
  ['02/2', NaN],
])('parses the expiry "%s"', (text, expected) => {
  expect(parseExpiryInput(text)).toBe(expected);
});
