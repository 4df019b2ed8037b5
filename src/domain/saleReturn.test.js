import fc from 'fast-check';

import { calculateBillTotals } from './billTotals';
import { GST_RATES } from './gst';
import { sumField } from './money';
import { calculateSaleReturn, countReturnableUnits } from './saleReturn';

const cartLineArbitrary = fc.record({
  mrpPaise: fc.integer({ min: 1, max: 90000 }),
  quantity: fc.integer({ min: 1, max: 20 }),
  unitsPerPack: fc.constantFrom(1, 10, 15),
  discountBasisPoints: fc.constantFrom(0, 750, 1000),
  gstRate: fc.constantFrom(...GST_RATES),
});

/** Returns every unit of a bill in the steps that `picks` select, and then the rest line by line. */
const returnWholeBill = (cartLines, totals, picks) => {
  const billLines = cartLines.map(({ quantity }, position) => ({
    ...totals.lines[position],
    id: `line-${position}`,
    position,
    quantity,
    returnedQuantity: 0,
  }));
  const steps = [...picks, ...billLines.map(line => [line.position, line.quantity])];
  return steps.map(([index, maxQuantity]) => {
    const line = billLines[index % billLines.length];
    const quantity = Math.min(maxQuantity, countReturnableUnits(line));
    const items = [{ position: line.position, quantity, isRestocked: true }];
    const saleReturn = calculateSaleReturn({ billLines, items, duesPaise: 0 });
    line.returnedQuantity += quantity;
    return saleReturn;
  });
};

const assertForAnyReturns = checkReturns =>
  fc.assert(
    fc.property(
      fc.array(cartLineArbitrary, { minLength: 1, maxLength: 5 }),
      fc.array(fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 6 })), { maxLength: 12 }),
      (cartLines, picks) => {
        const totals = calculateBillTotals(cartLines);
        checkReturns(returnWholeBill(cartLines, totals, picks), totals);
      }
    ),
    { seed: 7, numRuns: 300 }
  );

test('the returns of a whole bill sum to each of its figures', () => {
  assertForAnyReturns((returns, totals) => {
    for (const field of ['taxablePaise', 'cgstPaise', 'sgstPaise', 'roundOffPaise', 'totalPaise']) {
      expect(sumField(returns, field)).toBe(totals[field]);
    }
  });
});

test('no return is negative, so part of a bill never refunds more than its total', () => {
  assertForAnyReturns(returns => {
    expect(returns.filter(saleReturn => saleReturn.totalPaise < 0)).toEqual([]);
  });
});
