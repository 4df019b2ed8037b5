import fc from 'fast-check';

import { MAX_AMOUNT_PAISE } from '../domain/money';
import {
  compoundDiscounts,
  parseAmountPaise,
  parseBasisPoints,
  parseGstRate,
  parseQuantity,
  resolveGstRate,
} from './numbers';

test.each([
  ['118.1', 11810],
  ['1,23,456.50', 12345650],
  ['123,456.50', 12345650],
  ['₹ 1,040', 104000],
  ['Rs.40/-', 4000],
  ['  .5 ', 50],
  ['19.385', 1939],
  ['-3.20', -320],
  ['12,50', 1250],
  [19.39, 1939],
])('parseAmountPaise reads %p as %p', (value, expected) => {
  expect(parseAmountPaise(value)).toBe(expected);
});

test.each(['', '.', '-', '12E4', '1.2.3', '1,2,3', '10 20', '999999999999', null])(
  'parseAmountPaise rejects %p',
  value => {
    expect(parseAmountPaise(value)).toBeNull();
  }
);

test('parseAmountPaise inverts Indian grouping', () => {
  const formatter = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_PAISE }), amountPaise => {
      expect(parseAmountPaise(formatter.format(amountPaise / 100))).toBe(amountPaise);
    }),
    { seed: 1 }
  );
});

test.each([
  ['2.5 %', 250],
  ['100', 10000],
  ['101', null],
  ['-1', null],
])('parseBasisPoints reads %p as %p', (value, expected) => {
  expect(parseBasisPoints(value)).toBe(expected);
});

test.each([
  ['5.00', 5],
  ['GST@18%', 18],
  ['2.5+2.5', 5],
  ['Exempt', 0],
  ['7', null],
  ['', null],
])('parseGstRate reads %p as %p', (value, expected) => {
  expect(parseGstRate(value)).toBe(expected);
});

test.each([
  [{ cgstRate: '2.5', sgstRate: '2.5', igstRate: '0' }, 5],
  [{ cgstRate: '0', sgstRate: '0', igstRate: '18' }, 18],
  [{ cgstRate: '6' }, 12],
  [{ cgstRate: '0', sgstRate: '0' }, 0],
  [{ cgstRate: '2.5', sgstRate: '9' }, null],
  [{ cgstRate: '4.85', sgstRate: '4.85', igstRate: '0' }, null],
  [{ gstRate: '7', igstRate: '0' }, null],
  [{ gstRate: '' }, null],
])('resolveGstRate reads %j as %p', (cells, expected) => {
  expect(resolveGstRate(cells)).toBe(expected);
});

test('compoundDiscounts applies the second discount to the remainder', () => {
  expect(compoundDiscounts([1000, 500, null])).toBe(1450);
});

test.each([
  ['10', { quantity: 10, freeQuantity: null }],
  ['10 + 1', { quantity: 10, freeQuantity: 1 }],
  ['2.750+.250', { quantity: 2.75, freeQuantity: 0.25 }],
  ['-3', { quantity: -3, freeQuantity: null }],
  ['5 Nos', { quantity: 5, freeQuantity: null }],
  ['10+', null],
  ['1+2+3', null],
])('parseQuantity reads %p', (value, expected) => {
  expect(parseQuantity(value)).toEqual(expected);
});
