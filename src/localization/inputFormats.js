import currency from 'currency.js';

import { getMonthEnd } from '../domain/dates';

// Each parser returns null for blank text and NaN for invalid text.

// A comma is a digit separator only in Indian or Western grouping, so `12,50` is invalid.
const WHOLE_PART = String.raw`(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})`;
const INTEGER_PATTERN = new RegExp(`^-?${WHOLE_PART}$`);
const DECIMAL_PATTERN = new RegExp(String.raw`^-?(?:${WHOLE_PART}(?:\.\d{0,2})?|\.\d{1,2})$`);
const EXPIRY_PATTERN = /^(0[1-9]|1[0-2])\/(?:20)?(\d{2})$/;
const DEVANAGARI_ZERO = 0x0966;

const normalizeDigits = text =>
  text.replace(/[०-९]/g, digit => digit.charCodeAt(0) - DEVANAGARI_ZERO).trim();

const parseScaledInteger = (text, pattern, precision) => {
  const number = normalizeDigits(text);
  if (number === '') {
    return null;
  }
  return pattern.test(number) ? currency(number, { precision }).intValue : NaN;
};

/** Returns integer paise. */
export const parseMoneyInput = text =>
  parseScaledInteger(text.replace(/^\s*(?:₹|rs\.?)/i, ''), DECIMAL_PATTERN, 2);

/** Returns integer basis points. */
export const parsePercentInput = text =>
  parseScaledInteger(text.replace(/%\s*$/, ''), DECIMAL_PATTERN, 2);

export const parseIntegerInput = text => parseScaledInteger(text, INTEGER_PATTERN, 0);

/** Returns the last date of the month `MM/YY` or `MM/20YY`. */
export const parseExpiryInput = text => {
  if (text === '') {
    return null;
  }
  const match = EXPIRY_PATTERN.exec(text);
  return match ? getMonthEnd(2000 + Number(match[2]), Number(match[1])) : NaN;
};

/**
 * Reshapes typed or pasted `text` towards `MM/YY`: `228` and `2-28` become `02/28`. A year that
 * starts with `20` may have four digits.
 */
export const maskExpiryInput = text => {
  const digits = normalizeDigits(text)
    .replace(/^(\d)\D/, '0$1')
    .replace(/\D/g, '')
    .replace(/^[2-9]/, '0$&');
  const month = digits.slice(0, 2);
  const year = digits.slice(2, digits.startsWith('20', 2) ? 6 : 4);
  return year === '' ? month : `${month}/${year}`;
};

/** `33.60`, or `221` for whole rupees. */
export const formatMoneyInput = amountPaise =>
  currency(amountPaise, { fromCents: true }).toString().replace(/\.00$/, '');

export const formatPercentInput = basisPoints => String(basisPoints / 100);
