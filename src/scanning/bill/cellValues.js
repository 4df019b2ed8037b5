import { replaceLookalikes } from '../../parsing/confusables';
import { parseExpiry } from '../../parsing/dates';
import { parseAmountPaise, parseBasisPoints, parseQuantity } from '../../parsing/numbers';

// Each reader tolerates what a recogniser does to a cell, then defers to the shared parser.

const MAX_EXPIRY_YEAR = '2046';

const trimPunctuation = text => text.replace(/^[^\w₹.]+|[^\w%]+$/g, '');

/** Repairs lookalike letters, stray spaces and a colon read for the point, in a numeric cell. */
export const repairNumber = text => {
  const trimmedText = trimPunctuation(text.replace(/^(?:RS\.?|₹)\s*/i, ''))
    .replace(/\s*([.,+])\s*/g, '$1')
    .replace(/(\d)[:;](\d\d)$/, '$1.$2');
  const repairedText = replaceLookalikes(trimmedText);
  const letterCount = trimmedText.replace(/[^A-Za-z]/g, '').length;
  const digitCount = trimmedText.replace(/\D/g, '').length;
  return /^[\d.,+%\s]+$/.test(repairedText) && letterCount <= Math.max(1, digitCount / 2)
    ? repairedText
    : trimmedText;
};

/** A dot-matrix decimal point is often not read: `199 50`. */
const repairDecimal = text => repairNumber(text).replace(/^(\d+) (\d\d)$/, '$1.$2');

export const readAmountPaise = text =>
  parseAmountPaise(repairDecimal(text).replace(/\.(?=\d{3}\.\d\d$)/, ','));

export const readBasisPoints = text => parseBasisPoints(repairDecimal(text));

/** Under a `Qty/Free` header, a cell reads `10/1`. */
export const readQuantity = text =>
  parseQuantity(repairNumber(text.replace(/\s*\/\s*/, '+').replace(/\+-?$/, '')));

export const readExpiry = text => {
  const trimmedText = trimPunctuation(text);
  const hasMonthName = /[A-Z0]{2}[A-Z]/i.test(trimmedText) && /[AEUVT]/i.test(trimmedText);
  const expiry = parseExpiry(
    hasMonthName
      ? trimmedText.replace(/0ct/i, 'Oct').replace(/N0v/i, 'Nov')
      : replaceLookalikes(trimmedText)
  );
  return expiry !== null && expiry < MAX_EXPIRY_YEAR ? expiry : null;
};

export const isBlankCell = text => /^(?:[-*./\s]*|N\.?\/?A\.?|NIL)$/i.test(text);

export const isDecimalText = text => /^[\d,]*\d\.\d\d$/.test(text);

/** True for a date with a slash, hyphen or month name, which no other column holds. */
export const isDateText = text =>
  /^\w{1,4}[/-]\w{2,4}(?:[/-]\d{2,4})?$|^[A-Z]{3}\W?\d{2,4}$/i.test(text) &&
  readExpiry(text) !== null;

export const isHsnText = text => /^(?:[1-9]\d{3}|[1-9]\d{5}|[1-9]\d{7})$/.test(text);
