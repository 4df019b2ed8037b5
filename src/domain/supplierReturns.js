import { allocateAmount, scaleAmount, sumField } from './money';

/**
 * Returns what the store paid, GST included, for `quantity` base units of `batch`, or null if that
 * is unknown. A composition dealer's purchase rate includes GST already.
 */
export const estimateCredit = (batch, quantity, gstScheme) => {
  const gstRate = gstScheme === 'composition' ? 0 : batch.gstRate;
  return batch.purchaseRatePaise === null || gstRate === null
    ? null
    : scaleAmount(batch.purchaseRatePaise, quantity * (100 + gstRate), batch.unitsPerPack * 100);
};

/** Returns the sum of the lines' `creditPaise`, or null if any is unknown. */
export const sumCredits = lines =>
  lines.some(line => line.creditPaise === null) ? null : sumField(lines, 'creditPaise');

/** Spreads `totalPaise` over the lines by their estimated credit, or else by their value at MRP. */
export const allocateCredit = (totalPaise, lines) => {
  const getValuePaise = ({ batch, quantity }) =>
    Math.max(1, scaleAmount(batch.mrpPaise, quantity, batch.unitsPerPack));
  return allocateAmount(
    totalPaise,
    lines.map(sumCredits(lines) ? line => line.creditPaise : getValuePaise)
  );
};
