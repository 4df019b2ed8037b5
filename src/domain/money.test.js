import fc from 'fast-check';

import { allocateAmount, roundToRupee, scaleAmount } from './money';

test.each([
  [1050, 1100],
  [1049, 1000],
  [-1050, -1100],
])('%i paise round to %i', (amountPaise, expectedPaise) => {
  expect(roundToRupee(amountPaise)).toBe(expectedPaise);
});

test('scaling is exact when the product exceeds 2^53', () => {
  expect(scaleAmount(9_999_999_999, 9_999_999, 9_999_999)).toBe(9_999_999_999);
});

test('a tied remainder goes to the lower index', () => {
  expect(allocateAmount(1, [5, 5])).toEqual([1, 0]);
});

test('allocated shares sum to the amount', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(1e9), weightLists, (amount, weights) => {
      expect(allocateAmount(amount, weights).reduce((sum, share) => sum + share)).toBe(amount);
    }),
    { seed: 1 }
  );
});
