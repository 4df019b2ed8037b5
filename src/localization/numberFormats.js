import currency from 'currency.js';

// Money is in paise and percentages are in basis points: both are hundredths.
const HUNDREDTHS_OPTIONS = { fromCents: true, useVedic: true, negativePattern: '−!#' };

const formatHundredths = (value, symbol) =>
  currency(value, { ...HUNDREDTHS_OPTIONS, symbol }).format();

/** `₹12,34,567.50`. A negative amount starts with U+2212. */
export const formatMoney = amountPaise => formatHundredths(amountPaise, '₹');

/** `₹221` for whole rupees, otherwise as `formatMoney`. */
export const formatMoneyShort = amountPaise => formatMoney(amountPaise).replace(/\.00$/, '');

/** `1,234.50`, for a column whose heading names the currency. */
export const formatAmount = amountPaise => formatHundredths(amountPaise, '');

/** `2,140` */
export const formatCount = count =>
  currency(count, { ...HUNDREDTHS_OPTIONS, fromCents: false, precision: 0, symbol: '' }).format();

/** `12.5%`, or `12.50%` when `decimalCount` is 2. */
export const formatPercent = (basisPoints, decimalCount) => {
  const percent = currency(basisPoints / 100, {
    useVedic: true,
    negativePattern: '−#',
    symbol: '',
    precision: decimalCount ?? 2,
  }).format();
  return `${decimalCount === undefined ? percent.replace(/\.?0+$/, '') : percent}%`;
};
