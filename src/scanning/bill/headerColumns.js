import { getCenterX, getExtent, getHorizontalGap, joinTexts } from '../geometry/words';
import { findMinimum } from '../statistics';
import {
  canJoinHeaders,
  areSeparateHeaders,
  joinHeaderPhrases,
  MAX_PHRASE_GAP,
} from './headerPhrases';
import { findExactHeader } from './headerWords';

/**
 * A column of the item table. Where an item takes two text rows, `tiers` lists the rows (0, 1)
 * in which the column has a value.
 *
 * @typedef {{field: string, rank: number, key: string, left: number, right: number,
 *   tiers: number[]}} Column `field` is `unknown` under an unknown header.
 */

export const BOTH_TIERS = [0, 1];
const UNKNOWN_HEADER = { field: 'unknown', rank: 0, key: '' };
const GROUP_FIELDS = [
  'cgstRate',
  'sgstRate',
  'igstRate',
  'gstRate',
  'discount',
  'schemeDiscount',
  'quantity',
  'freeQuantity',
];
// Under another header, these words only qualify it: `Rate` over `Per`.
const QUALIFIER_FIELDS = ['serialNo', 'itemCode', 'unit'];
const NAME_SUFFIX_KEYS = ['name', 'description'];
const MIN_STACK_OFFSET = 0.8;

/** Copies a header that spans two others, as `CGST` spans `%` and `Amt`, above each of them. */
const distributeGroupHeaders = phraseRows =>
  phraseRows.flatMap((phrases, rowIndex) =>
    phrases.flatMap(phrase => {
      const lowerPhrases = phraseRows
        .slice(rowIndex + 1)
        .find(row => row[0].y - phrase.y > MIN_STACK_OFFSET);
      if (!GROUP_FIELDS.includes(phrase.header?.field) || !lowerPhrases) {
        return [phrase];
      }
      const pairs = lowerPhrases
        .slice(1)
        .map((second, index) => [lowerPhrases[index], second])
        .filter(pair => {
          const fields = pair.map(lower => findExactHeader(`${phrase.text} ${lower.text}`)?.field);
          const coversOtherHeader = phrases.some(
            other =>
              other !== phrase &&
              pair.some(
                lower =>
                  getHorizontalGap(other, lower) < Math.min(0, getHorizontalGap(phrase, lower))
              )
          );
          return (
            fields.every(Boolean) &&
            /^(?:rate|%|\(%\)|billed)/i.test(pair[0].text) &&
            fields[0] !== fields[1] &&
            !coversOtherHeader &&
            getHorizontalGap(phrase, getExtent(pair)) < 0
          );
        });
      const pair = findMinimum(pairs, candidate =>
        Math.abs(getCenterX(getExtent(candidate)) - getCenterX(phrase))
      );
      return pair
        ? pair.map(({ left, right }) => ({ ...phrase, left, right, isGroup: true }))
        : [phrase];
    })
  );

/** Groups `phrases`, which run from the top row down, into vertical stacks. */
const stackPhrases = phrases => {
  const stacks = [];
  phrases.forEach(phrase => {
    const getGap = stack => getHorizontalGap(getExtent(stack), phrase);
    const canStack = stack =>
      getGap(stack) < 0.3 && phrase.y - stack[stack.length - 1].y > MIN_STACK_OFFSET;
    const stack = findMinimum(stacks.filter(canStack), getGap);
    if (stack) {
      stack.push(phrase);
    } else {
      stacks.push([phrase]);
    }
  });
  return stacks;
};

/** Returns the headers in a stack: one for `Exp` over `Date`, two for `Batch` over `Exp`. */
const readStack = (stack, bandWords) => {
  if (stack.length === 0) {
    return [];
  }
  for (let length = stack.length; length > 1; length -= 1) {
    const parts = stack.slice(0, length);
    const header = findExactHeader(joinTexts(parts));
    const isNameOverPack = header?.field === 'name' && parts[1].header?.field === 'pack';
    if (
      header &&
      !isNameOverPack &&
      (parts[0].isGroup || canJoinHeaders(parts, header, bandWords))
    ) {
      return [header, ...readStack(stack.slice(length), bandWords)];
    }
  }
  return [stack[0].header, ...readStack(stack.slice(1), bandWords)].filter(Boolean);
};

const createStackColumns = (stack, bandWords) => {
  const headers = readStack(stack, bandWords).filter(
    (header, index, all) =>
      all.findIndex(other => other.field === header.field) === index &&
      (index === 0 || !QUALIFIER_FIELDS.includes(header.field))
  );
  const [{ y, isAlternate }] = stack;
  const box = { ...getExtent(stack), y, isAlternate };
  return headers.length <= 1
    ? [{ ...box, ...(headers[0] ?? UNKNOWN_HEADER), tiers: BOTH_TIERS }]
    : headers.map((header, index) => ({ ...box, ...header, tiers: [Math.min(index, 1)] }));
};

/** True if the unknown or repeated `word` is part of the header of `column`, as in `Basic Rate`. */
const isPartOfHeader = (word, column, columns, bodyRows) => {
  if (
    word === column ||
    column.field === 'unknown' ||
    getHorizontalGap(word, column) >= MAX_PHRASE_GAP
  ) {
    return false;
  }
  if (column.field === 'name') {
    const isAfterName = word.left > column.left;
    return word.field === 'name'
      ? isAfterName
      : word.field === 'unknown' && (isAfterName || NAME_SUFFIX_KEYS.includes(column.key));
  }
  return word.field === 'unknown' && !areSeparateHeaders(column, word, columns, bodyRows);
};

const mergeHeaderWords = (columns, bodyRows) =>
  columns.filter(word => {
    const owners = columns.filter(column => isPartOfHeader(word, column, columns, bodyRows));
    const owner = findMinimum(owners, column => getHorizontalGap(column, word));
    if (owner) {
      Object.assign(owner, getExtent([owner, word]));
    }
    return !owner;
  });

/** `Units` heads the quantity in a table that has no other header for it. */
const resolveUnitsHeader = (column, index, columns) =>
  column.key === 'units' && !columns.some(other => other.field === 'quantity')
    ? { ...column, field: 'quantity' }
    : column;

/**
 * Reads the columns that `band` names, from left to right. A label that is only in the lower row of
 * a header either heads the items' second row or is aligned to the bottom, so both are returned.
 *
 * @param {object[]} bodyRows The first rows below `band`, which tell `GST Amount` from two columns.
 * @returns {Column[][]} One or two readings of the header.
 */
export const listHeaderReadings = (band, bodyRows) => {
  const bandWords = band.rows.flatMap(row => row.words);
  const phraseRows = band.rows.map(row => joinHeaderPhrases(row, bandWords, bodyRows));
  const stackColumns = stackPhrases(distributeGroupHeaders(phraseRows))
    .flatMap(stack => createStackColumns(stack, bandWords))
    .map(resolveUnitsHeader)
    .sort((first, second) => getCenterX(first) - getCenterX(second));
  const columns = mergeHeaderWords(stackColumns, bodyRows).map((column, index, all) =>
    all[index + 1]?.isAlternate ? { ...column, tiers: [0] } : column
  );
  const isLowerOnly = column => column.y - band.top > MIN_STACK_OFFSET && column.y === band.bottom;
  return columns.some(isLowerOnly)
    ? [columns, columns.map(column => (isLowerOnly(column) ? { ...column, tiers: [1] } : column))]
    : [columns];
};
