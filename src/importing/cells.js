// Turns spreadsheet spellings into the text that the parsers in src/parsing expect.
import { isBlankDate } from '../parsing/dates';

// Everything but white space, control characters and the byte-order mark.
const VISIBLE_CHARACTERS =
  '!-~\\u00a1-\\u1fff\\u200c-\\u2027\\u2030-\\u2fff\\u3001-\\ufefe\\uff00-\\uffff';
const VISIBLE_PATTERN = new RegExp(`[${VISIBLE_CHARACTERS}]`);
const INVISIBLE_RUN_PATTERN = new RegExp(`[^${VISIBLE_CHARACTERS}]+`, 'g');
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'(.*)$/;
const PLACEHOLDER_PATTERN = /^(?:[\s.*_–—-]*|N\.?\/?A\.?|NULL|NONE|-BLANK-)$/i;
const NATIVE_DIGIT_PATTERN = /[०-९]/g;
const EXPONENT_PATTERN = /^-?\d+(?:\.\d+)?E[-+]?\d\d?$/i;
const NEGATIVE_PATTERN = /^\((.+)\)$|^(.*\d)-$|^[−–] ?(.+)$/;
const SPACE_GROUPING_PATTERN = /^-?\d{1,3}(?: \d\d)*(?: \d{3})+(?:[.,]\d+)?$/;
const DOT_GROUPING_PATTERN = /^\d{1,3}(?:\.\d{3})+,\d{1,2}$/;

/** What UTF-8 decoding leaves of a letter in another encoding. */
export const UNDECODED_CHARACTER = '\ufffd';

// Day 0 of the spreadsheet calendar, for dates after February 1900.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;
// 2009 to 2050. `42028` is April 2028 without its leading zero, and not a day in 2015.
const SERIAL_PATTERN = /^(?!\d20\d\d$)(?:4\d|5[0-4])\d{3}(?:\.\d+)?$/;
const ZERO_DATE_PATTERN = /\b(?:1899|1900)\b/;

/** Returns a cell without padding, control characters or a guard such as `="00123"`. */
export const cleanCell = cell =>
  cell ? cell.replace(INVISIBLE_RUN_PATTERN, ' ').trim().replace(TEXT_GUARD_PATTERN, '$1$2') : '';

export const isFilledCell = cell => Boolean(cell) && VISIBLE_PATTERN.test(cell);

/** Returns the mapped cells as `{field: text}`. A placeholder such as `-` or `N/A` becomes ''. */
export const pickFieldTexts = (cells, columnIndexes) => {
  const texts = {};
  for (const field of Object.keys(columnIndexes)) {
    const text = cleanCell(cells[columnIndexes[field]]);
    texts[field] = PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }
  return texts;
};

const convertDigits = text =>
  /[^ -~]/.test(text)
    ? text.normalize('NFKC').replace(NATIVE_DIGIT_PATTERN, digit => '०१२३४५६७८९'.indexOf(digit))
    : text;

/** Rewrites `(3)`, `3-`, `1 040.00`, `1.040,00`, `1.939E+01` and `१२` as plain decimals. */
export const normalizeNumberText = cellText => {
  const text = convertDigits(cellText);
  if (EXPONENT_PATTERN.test(text)) {
    return Number(text).toFixed(6);
  }
  return DOT_GROUPING_PATTERN.test(text) || SPACE_GROUPING_PATTERN.test(text)
    ? text.replace(/ |\.(?=.*,)/g, '')
    : text.replace(NEGATIVE_PATTERN, '-$1$2$3');
};

export const hasDecimalComma = text => /\d,\d\d?$/.test(text);

/** In a file with decimal commas, `1.550` is a grouped whole number. */
export const removeGroupingDots = text =>
  /^-?[1-9]\d{0,2}(?:\.\d{3})+$/.test(text) ? text.replace(/\./g, '') : text;

/** Rewrites a date serial or a date that lost its leading zero, and returns '' for "no date". */
export const normalizeDateText = cellText => {
  const text = convertDigits(cellText);
  if (isBlankDate(text) || ZERO_DATE_PATTERN.test(text)) {
    return '';
  }
  if (SERIAL_PATTERN.test(text)) {
    return new Date(SERIAL_EPOCH_MS + Math.floor(text) * DAY_MS).toISOString().slice(0, 10);
  }
  return /^(?:\d{3}|\d{5})$/.test(text) ? `0${text}` : text;
};

/** Returns the letters that a spreadsheet shows above the column at `columnIndex`. */
export const getColumnLetters = columnIndex =>
  (columnIndex >= 26 ? getColumnLetters(Math.floor(columnIndex / 26) - 1) : '') +
  String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
