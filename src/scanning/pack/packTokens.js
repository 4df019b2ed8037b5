import { replaceLookalikes } from '../../parsing/confusables';
import { parseExpiry } from '../../parsing/dates';
import { parseAmountPaise } from '../../parsing/numbers';
import { locateSpan } from './packLines';

const DIGIT = '[\\dOILSB]';
const MONTH_NAME = '(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|[S5]EP|[O0]CT|N[O0]V|DEC)[A-Z]{0,6}?';
const YEAR = `(?:2[0O]${DIGIT}{2}|[1-4]${DIGIT})(?![\\dA-Z]|[/·]\\d)`;
const DATE_SUFFIX = '(?:\\.?\\s*(?:DATE|DT|ON)\\b)?';
const MAX_SHELF_YEAR = '2045';

const createPattern = source => new RegExp(source, 'g');

const readDate = ([, month, year]) => {
  const monthText =
    month.length > 2 ? month.replace('0', 'O').replace('5', 'S') : replaceLookalikes(month);
  const date = parseExpiry(`${monthText}/${replaceLookalikes(year)}`);
  return date && date > '2015' && date < MAX_SHELF_YEAR ? date : null;
};

const readPrice = ([, rupees, paise = '00']) =>
  /\d/.test(rupees) ? parseAmountPaise(replaceLookalikes(`${rupees}.${paise}`)) || null : null;

const readCount = ([, count]) => Number(replaceLookalikes(count)) || null;

const readLabel = () => true;

// Each rule consumes its text, so that a later rule cannot read it again.
const TOKEN_RULES = [
  [
    'ignored',
    /\b(?:MFG\W*)?(?:LIC(?:EN[CS]E)?|M\.?\s?L|REGD?|CODE)\b\W*(?:N[O0]\b\W*)?(?:[A-Z]*[\d/-]\S*)?/g,
    readLabel,
  ],
  ['ignored', /\b(?:MFG|MFD|MKTD?)\W*(?:BY|IN)\b.*/g, readLabel],
  // In an address, `Plot No. 12-28` is not a date.
  [
    'ignored',
    /\b(?:PLOT|SURVEY|KHASRA|GAT|SHED|SECTOR)\b\W*(?:N[O0]S?\b\W*)?(?:[A-Z]?[\d/-]\S*)?/g,
    readLabel,
  ],
  ['ignored', /\bOLD\W*M\W{0,2}R\W{0,2}P\W*(?:RS\W*)?\d[\d,.]*/g, readLabel],
  // After its label, `104-25` is a batch number and not a price.
  ['code', /(?<=(?:\bB\W{0,2}|BATCH\W{0,2})NO\W{0,4})\d{3,6}-\d\d\b/g, ([text]) => text],
  [
    'batchLabel',
    /\b(?:(?:BATCH|LOT)(?:\W*(?:NUMBER|N[O0](?![A-Z])))?|[B8]\s?[.,]?\s?N[O0](?![A-Z])|B\.\s?N\b)/g,
    readLabel,
  ],
  [
    'madeLabel',
    createPattern(`(?<![A-Z])(?:MFG|MFD|PKD|PACKED|MANUFACTURING)${DATE_SUFFIX}`),
    readLabel,
  ],
  [
    'expiryLabel',
    createPattern(
      `(?<![A-Z])(?:EXP(?:IRY|IRES)?|USE\\s*(?:BEFORE|BY)|BEST\\s*BEFORE)(?!ORT|ECT|OS)${DATE_SUFFIX}`
    ),
    readLabel,
  ],
  [
    'priceLabel',
    /(?<![A-Z])(?:M\W{0,2}R\W{0,2}P|(?:MAX\w*\W*)?RETAIL\s*PRICE)(?:\W*RS)?|\bRS(?![A-Z])|₹/g,
    readLabel,
  ],
  // A unit price is printed beside the MRP.
  ['ignored', /\d+\.\d\d\s*(?:\/|PER)\s*(?:TAB(?:LET)?|CAP(?:SULE)?|ML|GM?|UNIT|N)\b/g, readLabel],
  ['ignored', /\b\d+(?:\.\d+)?\s*(?:(?:MG|MCG|ML|GM|IU)\b|%|°)/g, readLabel],
  [
    'date',
    /\b(20\d\d)[/-](\d\d)(?:[/-]\d\d)?\b/g,
    ([text, year, month]) => readDate([text, month, year]),
  ],
  ['date', createPattern(`\\b(?:\\d\\d[\\s/.-]+)?(${MONTH_NAME})[\\s/.,'-]*(${YEAR})`), readDate],
  ['date', createPattern(`\\b(?:\\d\\d[/.-])?(${DIGIT}{1,2})\\s?[/-]\\s?(${YEAR})`), readDate],
  ['date', /\b(?:\d\d\.)?(\d\d)\s?[. ]\s?(20\d\d)\b/g, readDate],
  ['date', /\b\d\d\.(\d\d)\.(\d\d)\b/g, readDate],
  [
    'price',
    createPattern(
      `\\b(${DIGIT}{1,3}(?:,\\d{2,3})+|${DIGIT}{1,6})\\s?[.·•,=-]\\s?(${DIGIT}{2})(?![\\dA-Z])`
    ),
    readPrice,
  ],
  [
    'count',
    createPattern(
      `(?:\\bPER|\\bFOR|\\bOF|/)\\s*(?:1\\s?X\\s?)?(${DIGIT}{1,3})\\s*(?:TAB|CAP|['’]?S\\b|N\\b)[A-Z]*`
    ),
    readCount,
  ],
  [
    'packCount',
    /\b(?:\d+\s*[X×]\s*)*(\d{1,2})\s*(?:TABLETS|CAPSULES|TABS|CAPS|['’]S)\b/g,
    readCount,
  ],
  ['code', /\b[A-Z0-9](?:[A-Z0-9/-]*[A-Z0-9])?\b/g, ([text]) => text],
];

/**
 * Returns the labels and values on one line of a pack, in reading order.
 *
 * @returns {Array<{type: string, value: any}>} Each with the fields of `locateSpan`.
 */
export const tokenizePackLine = line => {
  // Upper-casing only ASCII keeps every character at its index.
  let remainingText = line.text.replace(/[a-z]/g, letter => letter.toUpperCase());
  const tokens = [];
  TOKEN_RULES.forEach(([type, pattern, readValue]) => {
    [...remainingText.matchAll(pattern)].forEach(match => {
      const value = readValue(match);
      if (value === null) {
        return;
      }
      const endIndex = match.index + match[0].length;
      tokens.push({ type, value, ...locateSpan(line, match.index, endIndex) });
      remainingText =
        remainingText.slice(0, match.index) +
        '#'.repeat(match[0].length) +
        remainingText.slice(endIndex);
    });
  });
  return tokens.sort((first, second) => first.startIndex - second.startIndex);
};
