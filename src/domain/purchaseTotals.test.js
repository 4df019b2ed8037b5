import fc from 'fast-check';

import { GST_RATES } from './gst';
import { sumField } from './money';
import {
  calculatePurchaseRates,
  calculatePurchaseTotals,
  getReceivedQuantity,
} from './purchaseTotals';

const SEEDED = { seed: 4471, numRuns: 300 };

const createPurchase = (lines, fields) => ({
  lines: lines.map(line => ({
    packCount: 10,
    freePackCount: 0,
    unitsPerPack: 1,
    ratePaise: 10000,
    discountBasisPoints: 0,
    gstRate: 5,
    ...line,
  })),
  footerDiscountPaise: 0,
  printedTotalPaise: null,
  ...fields,
});

const purchaseArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      packCount: fc.integer({ min: 1, max: 500 }),
      freePackCount: fc.nat(50),
      ratePaise: fc.nat(500_000),
      discountBasisPoints: fc.nat(10_000),
      gstRate: fc.constantFrom(...GST_RATES),
    }),
    { minLength: 1, maxLength: 30 }
  ),
  footerDiscountPaise: fc.nat(100_000),
  printedTotalPaise: fc.constant(null),
});

const assertProperty = check => fc.assert(fc.property(purchaseArbitrary, check), SEEDED);

test('the footer discount comes off before GST, in proportion to each line', () => {
  const purchase = createPurchase([{}, { packCount: 30, gstRate: 18 }], {
    footerDiscountPaise: 40000,
  });
  expect(calculatePurchaseTotals(purchase)).toMatchObject({
    taxablePaise: 360000,
    taxPaise: 4500 + 48600,
    totalPaise: 413100,
  });
});

test('the purchase rate is net of both discounts and spread over the free packs', () => {
  const purchase = createPurchase([{ freePackCount: 1, discountBasisPoints: 1000 }], {
    footerDiscountPaise: 2000,
  });
  expect(calculatePurchaseRates(purchase, 'regular')).toEqual([8000]);
});

test("a composition dealer's purchase rate includes GST", () => {
  expect(calculatePurchaseRates(createPurchase([{}]), 'composition')).toEqual([10500]);
});

test('fractional billed and free packs add up to whole units', () => {
  const purchase = createPurchase([{ packCount: 2.7, freePackCount: 0.3, unitsPerPack: 15 }]);
  expect(getReceivedQuantity(purchase.lines[0])).toBe(45);
  expect(calculatePurchaseRates(purchase, 'regular')).toEqual([9000]);
});

test.each([
  [105050, 105050],
  [105100, 105000],
])('with lines of 1,050, a printed total of %i paise gives %i', (printedTotalPaise, expected) => {
  const purchase = createPurchase([{}], { printedTotalPaise });
  expect(calculatePurchaseTotals(purchase).totalPaise).toBe(expected);
});

test('the total is whole rupees, within half a rupee of taxable value plus tax', () => {
  assertProperty(purchase => {
    const { totalPaise, taxablePaise, taxPaise } = calculatePurchaseTotals(purchase);
    expect(totalPaise % 100).toBe(0);
    expect(Math.abs(totalPaise - taxablePaise - taxPaise)).toBeLessThanOrEqual(50);
  });
});

test('the footer discount is spread exactly and makes no line negative', () => {
  assertProperty(purchase => {
    const { lines, subtotalPaise } = calculatePurchaseTotals(purchase);
    const expected = Math.max(0, subtotalPaise - purchase.footerDiscountPaise);
    expect(sumField(lines, 'taxablePaise')).toBe(expected);
    expect(lines.filter(line => line.taxablePaise < 0)).toEqual([]);
  });
});

test("each rate times the packs received gives back the line's taxable value", () => {
  assertProperty(purchase => {
    const { lines } = calculatePurchaseTotals(purchase);
    calculatePurchaseRates(purchase, 'regular').forEach((ratePaise, index) => {
      const packCount = purchase.lines[index].packCount + purchase.lines[index].freePackCount;
      const errorPaise = Math.abs(ratePaise * packCount - lines[index].taxablePaise);
      expect(errorPaise).toBeLessThanOrEqual(packCount / 2);
    });
  });
});

test('free packs never change the total', () => {
  assertProperty(purchase => {
    const lines = purchase.lines.map(line => ({ ...line, freePackCount: 0 }));
    expect(calculatePurchaseTotals({ ...purchase, lines })).toEqual(
      calculatePurchaseTotals(purchase)
    );
  });
});
