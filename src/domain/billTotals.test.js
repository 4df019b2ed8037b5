import fc from 'fast-check';

import vectors from '../../test/fixtures/vectors/bill_totals.json';
import {
  calculateBillTotals,
  calculateLineMargin,
  mergeBillLines,
  sliceLineFigures,
  sumGross,
} from './billTotals';
import { GST_RATES } from './gst';
import { sumField } from './money';

const PROPERTY_OPTIONS = { seed: 2, numRuns: 200 };

const lineArbitrary = fc.record({
  mrpPaise: fc.integer({ min: 1, max: 5_000_000 }),
  unitsPerPack: fc.integer({ min: 1, max: 120 }),
  quantity: fc.integer({ min: 1, max: 500 }),
  discountBasisPoints: fc.integer({ min: 0, max: 10_000 }),
  gstRate: fc.constantFrom(...GST_RATES),
});

const billArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }).chain(lines => {
  const grossPaise = sumGross(lines);
  return fc.record({
    lines: fc.constant(lines),
    grossPaise: fc.constant(grossPaise),
    billDiscountPaise: fc.nat({ max: Math.min(grossPaise, 2 ** 31 - 1) }),
  });
});

const assertForAllBills = predicate =>
  fc.assert(
    fc.property(billArbitrary, bill =>
      predicate(calculateBillTotals(bill.lines, bill.billDiscountPaise), bill)
    ),
    PROPERTY_OPTIONS
  );

describe('calculateBillTotals', () => {
  test.each(vectors)('$name', ({ lines, billDiscountPaise, expected }) => {
    expect(calculateBillTotals(lines, billDiscountPaise)).toMatchObject(expected);
  });

  test('the total is the nearest whole rupee to the sum of the lines', () => {
    assertForAllBills(totals => {
      expect(totals.totalPaise % 100).toBe(0);
      const differencePaise = totals.totalPaise - sumField(totals.lines, 'grossPaise');
      expect(Math.abs(differencePaise)).toBeLessThanOrEqual(50);
    });
  });

  test('an amount off the bill is spread without losing a paisa', () => {
    assertForAllBills((totals, { grossPaise, billDiscountPaise }) => {
      expect(sumField(totals.lines, 'grossPaise')).toBe(grossPaise - billDiscountPaise);
    });
  });

  test('no line becomes negative', () => {
    assertForAllBills(totals => {
      expect(totals.lines.filter(line => line.grossPaise < 0)).toEqual([]);
    });
  });
});

describe('sliceLineFigures', () => {
  test('consecutive slices merge back into the line', () => {
    const quantitiesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
    fc.assert(
      fc.property(lineArbitrary, quantitiesArbitrary, (input, quantities) => {
        const quantity = quantities.reduce((sum, value) => sum + value);
        const [figures] = calculateBillTotals([{ ...input, quantity }]).lines;
        const line = { ...figures, position: 0, quantity };
        const slices = [];
        for (const sliceQuantity of quantities) {
          const sliceFigures = sliceLineFigures(line, sumField(slices, 'quantity'), sliceQuantity);
          slices.push({ ...sliceFigures, position: 0, quantity: sliceQuantity });
        }

        expect(mergeBillLines(slices)).toEqual([line]);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('calculateLineMargin', () => {
  const line = {
    mrpPaise: 15500,
    unitsPerPack: 15,
    quantity: 6,
    discountBasisPoints: 1000,
    gstRate: 5,
  };
  const savedLine = { ...line, ...calculateBillTotals([line]).lines[0] };

  test('loose tablets carry their share of the pack cost', () => {
    expect(calculateLineMargin({ ...savedLine, costAtSalePaise: 11810 })).toBe(590);
  });

  test('an unknown cost gives an unknown margin', () => {
    expect(calculateLineMargin({ ...savedLine, costAtSalePaise: null })).toBeNull();
  });
});
