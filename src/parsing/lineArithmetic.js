import { BASIS_POINTS_PER_WHOLE, PAISE_PER_RUPEE } from '../domain/money';
import { flagField } from './parsedBill';

// Suppliers round each of discount, CGST and SGST, and some print a rate rounded from more digits.
const ROUNDING_TOLERANCE_PAISE = 2;
const RATE_TOLERANCE_PAISE = 0.5;
// A compounded discount is rounded to a basis point.
const DISCOUNT_TOLERANCE = 0.5 / BASIS_POINTS_PER_WHOLE;

const formatRupees = amountPaise => (amountPaise / PAISE_PER_RUPEE).toFixed(2);

/** Returns the multiples of quantity × rate that a bill may print as the amount of `line`. */
const listAmountFactors = ({ discountBasisPoints, gstRate }) => {
  const discountFactor = 1 - discountBasisPoints / BASIS_POINTS_PER_WHOLE;
  return [1, discountFactor, discountFactor * (1 + (gstRate ?? 0) / 100)];
};

/** True if `amountPaise` is `quantity` × `ratePaise` × `factor`, within rounding. */
export const isProductOf = (amountPaise, quantity, ratePaise, factor = 1) =>
  Math.abs(quantity * ratePaise * factor - amountPaise) <=
  ROUNDING_TOLERANCE_PAISE +
    quantity * RATE_TOLERANCE_PAISE +
    (factor === 1 ? 0 : amountPaise * DISCOUNT_TOLERANCE);

/** True if the printed amount is quantity × rate: plain, less discount, or that plus GST. */
export const matchesPrintedAmount = line =>
  line.quantity !== null &&
  line.ratePaise !== null &&
  line.printedAmountPaise !== null &&
  listAmountFactors(line).some(factor =>
    isProductOf(line.printedAmountPaise, line.quantity, line.ratePaise, factor)
  );

/** Returns the whole quantity at which the rate gives the printed amount, or undefined. */
export const inferQuantity = line =>
  listAmountFactors(line)
    .map(factor => Math.round(line.printedAmountPaise / (line.ratePaise * factor)))
    .find(
      quantity =>
        quantity > 0 && Number.isFinite(quantity) && matchesPrintedAmount({ ...line, quantity })
    );

/** Flags the quantity, or else both quantity and rate, unless they give the printed amount. */
export const checkLineAmount = line => {
  const { quantity, ratePaise, printedAmountPaise } = line;
  if ([quantity, ratePaise, printedAmountPaise].includes(null) || matchesPrintedAmount(line)) {
    return line;
  }
  const values = {
    quantity,
    rate: formatRupees(ratePaise),
    amount: formatRupees(printedAmountPaise),
  };
  const suggestedQuantity = inferQuantity(line);
  if (suggestedQuantity) {
    return flagField(line, 'quantity', 'scanning:reasons.quantityMismatch', {
      ...values,
      suggestedQuantity,
    });
  }
  return ['quantity', 'ratePaise'].reduce(
    (flaggedLine, field) =>
      flagField(flaggedLine, field, 'scanning:reasons.amountMismatch', values),
    line
  );
};

/** Flags both prices if the rate exceeds the MRP. */
export const checkLinePrices = line => {
  if (line.mrpPaise === null || line.ratePaise === null || line.ratePaise <= line.mrpPaise) {
    return line;
  }
  const values = { rate: formatRupees(line.ratePaise), mrp: formatRupees(line.mrpPaise) };
  return ['mrpPaise', 'ratePaise'].reduce(
    (flaggedLine, field) => flagField(flaggedLine, field, 'scanning:reasons.rateAboveMrp', values),
    line
  );
};

/** Returns `line` with every field flagged that its own arithmetic contradicts. */
export const checkLineArithmetic = line => checkLinePrices(checkLineAmount(line));
