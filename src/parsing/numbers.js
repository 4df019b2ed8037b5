import { GST_RATES } from '../domain/gst';
import { BASIS_POINTS_PER_WHOLE, MAX_AMOUNT_PAISE } from '../domain/money';

const CURRENCY_PATTERN = /₹|\b(?:RS|INR)(?![A-Z])\.?|\/-$/g;
// The last digit group has three digits in both Indian and Western grouping.
const DECIMAL_PATTERN = /^([-+]?)(\d{1,3}(?:,\d{2,3})*,\d{3}|\d*)(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^([-+]?\d+),(\d{1,2})$/;

/** Returns the decimal in `value` times 10^`scale`, rounded half away from zero, or null. */
const parseScaledInteger = (value, scale) => {
  const text = String(value ?? '')
    .trim()
    .replace('·', '.')
    .replace(DECIMAL_COMMA_PATTERN, '$1.$2');
  const match = DECIMAL_PATTERN.exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, sign, wholeDigits, fractionDigits = ''] = match;
  const paddedFraction = fractionDigits.padEnd(scale + 1, '0');
  const magnitude =
    Number(wholeDigits.replace(/,/g, '') + paddedFraction.slice(0, scale)) +
    (paddedFraction[scale] >= '5' ? 1 : 0);
  if (!Number.isSafeInteger(magnitude)) {
    return null;
  }
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
};

/** Parses a signed decimal such as `1,040.5`, to three decimal places. Returns null otherwise. */
export const parseDecimal = value => {
  const thousandths = parseScaledInteger(value, 3);
  return thousandths === null ? null : thousandths / 1000;
};

/** Parses signed rupees such as `₹1,23,456.50` or `Rs. 40/-` to paise. Returns null otherwise. */
export const parseAmountPaise = value => {
  const text = String(value ?? '')
    .trim()
    .toUpperCase();
  const amountPaise = parseScaledInteger(text.replace(CURRENCY_PATTERN, ''), 2);
  return amountPaise !== null && Math.abs(amountPaise) <= MAX_AMOUNT_PAISE ? amountPaise : null;
};

/** Parses a percentage from 0 to 100, such as `2.5` or `2.5 %`. Returns null otherwise. */
export const parseBasisPoints = value => {
  const basisPoints = parseScaledInteger(String(value ?? '').replace('%', ''), 2);
  return basisPoints !== null && basisPoints >= 0 && basisPoints <= BASIS_POINTS_PER_WHOLE
    ? basisPoints
    : null;
};

const toGstRate = basisPoints =>
  basisPoints !== null && GST_RATES.includes(basisPoints / 100) ? basisPoints / 100 : null;

/** Parses `5`, `5.00%`, `GST@5%`, `2.5+2.5` or `Exempt` to one of `GST_RATES`, or null. */
export const parseGstRate = value => {
  const text = String(value ?? '')
    .trim()
    .toUpperCase();
  if (/^(NIL|EXEMPT|TAX ?FREE)/.test(text)) {
    return 0;
  }
  const parts = text
    .replace(/^I?GST\s*[@-]?/, '')
    .split('+')
    .map(parseBasisPoints);
  return parts.includes(null) ? null : toGstRate(parts.reduce((sum, part) => sum + part));
};

/**
 * Returns a row's GST rate from the texts of whichever tax columns it has, or null if they are
 * blank, disagree or give no legal rate. One half alone is doubled.
 */
export const resolveGstRate = ({ gstRate, cgstRate, sgstRate, igstRate }) => {
  const halves = [cgstRate, sgstRate].map(parseBasisPoints).filter(half => half !== null);
  const rates = [
    ...[gstRate, igstRate].filter(text => /\w/.test(text ?? '')).map(parseGstRate),
    ...halves.map(half => toGstRate(2 * half)),
  ];
  // The columns that do not apply to a sale are printed as zero.
  const nonZeroRates = [...new Set(rates)].filter(rate => rate !== 0);
  if (nonZeroRates.length === 0) {
    return rates.length > 0 ? 0 : null;
  }
  return nonZeroRates.length === 1 ? nonZeroRates[0] : null;
};

/** Returns the single discount that equals applying each of `basisPointsList` in turn. */
export const compoundDiscounts = basisPointsList =>
  Math.round(
    BASIS_POINTS_PER_WHOLE -
      basisPointsList.reduce(
        (remaining, basisPoints) => remaining * (1 - (basisPoints ?? 0) / BASIS_POINTS_PER_WHOLE),
        BASIS_POINTS_PER_WHOLE
      )
  );

const QUANTITY_UNIT_PATTERN = /\s*(?:PCS|NOS?|STRIPS?|STR|BOX|BTLS?|BOTTLES?|PKTS?|UNITS?)\.?$/i;

/**
 * Parses a count of packs such as `10`, `-3`, `10+1`, `2.750+.250` or `5 Nos`.
 *
 * @returns {{quantity: number, freeQuantity: number|null}|null} `freeQuantity` is null unless
 *   the text has a `+` part.
 */
export const parseQuantity = value => {
  const parts = String(value ?? '')
    .trim()
    .replace(QUANTITY_UNIT_PATTERN, '')
    .split('+');
  const counts = parts.map(parseDecimal);
  if (counts.length > 2 || counts.includes(null)) {
    return null;
  }
  return { quantity: counts[0], freeQuantity: counts[1] ?? null };
};
