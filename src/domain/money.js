import { sumValues } from './collections';

export const PAISE_PER_RUPEE = 100;
export const BASIS_POINTS_PER_WHOLE = 10000;

/** The largest amount that any field accepts: ₹10 crore. The server has the same limit. */
export const MAX_AMOUNT_PAISE = 10_000_000_000;

/**
 * Returns `amount × numerator / denominator`, rounded half away from zero. All arguments are
 * integers and `denominator` is positive. BigInt keeps a product above 2^53 exact.
 */
export const scaleAmount = (amount, numerator, denominator) => {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const halfDivisor = product < 0n ? -divisor : divisor;
  return Number((2n * product + halfDivisor) / (2n * divisor));
};

export const roundToRupee = amountPaise =>
  scaleAmount(amountPaise, 1, PAISE_PER_RUPEE) * PAISE_PER_RUPEE;

/** Returns the sum of `item[field]` over `items`. */
export const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/**
 * Splits a non-negative `amount` in proportion to `weights` by largest remainder, ties to the
 * lower index. The shares sum to `amount`, unless every weight is zero.
 */
export const allocateAmount = (amount, weights) => {
  const totalWeight = BigInt(sumValues(weights));
  if (amount === 0 || totalWeight === 0n) {
    return weights.map(() => 0);
  }
  const parts = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, share: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const unallocatedAmount = amount - sumField(parts, 'share');
  [...parts]
    .sort((left, right) => Number(right.remainder - left.remainder) || left.index - right.index)
    .slice(0, unallocatedAmount)
    .forEach(part => {
      part.share += 1;
    });
  return parts.map(part => part.share);
};
