import { getHorizontalGap, getWidth, sliceWord } from '../geometry/words';
import { findMinimum } from '../statistics';
import { isDateText } from './cellValues';

const MAX_PART_COST = 0.9;

// The first group of each pattern is one cell, and the rest of the word is the next.
const SELF_DELIMITING_PATTERNS = [
  /^([\d,]+\.\d\d)[\d,]+\.\d\d(?:[\d,]+\.\d\d)*$/,
  /^(\d?\d\/[2-3]\d)\d+\.\d\d/,
  /^(\d+['`]S)\w{3,}/i,
];
const TRAILING_DATE_PATTERN = /^(.{3,}?)(\/?)(?:0[1-9]|1[0-2]|[1-9])\/[2-3]\d(?:\d+\.\d\d)?$/;

const splitByPattern = word => {
  const firstPart = SELF_DELIMITING_PATTERNS.map(pattern => pattern.exec(word.text)?.[1]).find(
    Boolean
  );
  return firstPart
    ? [sliceWord(word, 0, firstPart.length), ...splitByPattern(sliceWord(word, firstPart.length))]
    : [word];
};

/** `AM26111/28` is either AM261 and 11/28, or AM2611 and 1/28, so both parts are marked. */
const splitTrailingDate = word => {
  const match = TRAILING_DATE_PATTERN.exec(word.text);
  if (!match) {
    return [word];
  }
  const [, firstPart, separator] = match;
  const markedWord = { ...word, isSplit: separator === '' };
  return [
    sliceWord(markedWord, 0, firstPart.length),
    sliceWord(markedWord, firstPart.length + separator.length),
  ];
};

/** Splits the words whose spelling shows that they are two cells, such as `155.00118.10`. */
export const splitUnambiguousMerges = (words, columns) => {
  const serialColumn = columns.find(column => column.field === 'serialNo');
  const expiryColumn = columns.find(column => column.field === 'expiry');
  // A batch number may end in a year, as `AB101/26` does, but then the row has an expiry besides.
  const canContainExpiry = word =>
    expiryColumn &&
    getHorizontalGap(word, expiryColumn) < -1 &&
    expiryColumn.tiers.length > 1 &&
    !words.some(other => isDateText(other.text));
  return words.flatMap((word, index) => {
    const serialText =
      index === 0 &&
      serialColumn &&
      word.left < serialColumn.right + 0.3 &&
      /^\d{1,3}[.)]?(?=[A-Za-z]{2})/.exec(word.text)?.[0];
    return serialText
      ? [sliceWord(word, 0, serialText.length), sliceWord(word, serialText.length)]
      : (canContainExpiry(word) ? splitTrailingDate(word) : [word]).flatMap(splitByPattern);
  });
};

const coversColumn = (word, column) =>
  -getHorizontalGap(word, column) >= Math.min(2.5, 0.6 * getWidth(column));

const splitAtBoundary = (word, [leftColumn, rightColumn], getCellCost) => {
  const splits = [...word.text.slice(1)]
    .map((character, index) => [sliceWord(word, 0, index + 1), sliceWord(word, index + 1)])
    .map(parts => ({
      parts,
      costs: [
        getCellCost(leftColumn.field, parts[0].text),
        getCellCost(rightColumn.field, parts[1].text),
      ],
      offset: Math.abs(
        parts[0].right -
          (leftColumn.field === 'name'
            ? rightColumn.left
            : (leftColumn.right + rightColumn.left) / 2)
      ),
    }))
    .filter(split => split.offset < 3 && split.costs.every(cost => cost <= MAX_PART_COST));
  return findMinimum(splits, ({ costs, offset }) => costs[0] + costs[1] + 0.4 * offset)?.parts;
};

/** Splits each word of an aligned `row` that covers two columns which are otherwise blank. */
export const splitSpanningWords = (row, columns, getCellCost) => {
  const tierColumns = columns.filter(
    column => column.tiers.includes(row.tier) && column.field !== 'unknown'
  );
  const isAvailable = (column, word) =>
    row.words.every(
      other =>
        other === word ||
        column.field === 'name' ||
        getHorizontalGap(other, column) > -0.6 * Math.min(getWidth(other), getWidth(column))
    );
  return row.words.flatMap(word => {
    const pair = tierColumns.filter(
      column => coversColumn(word, column) && isAvailable(column, word)
    );
    const isSideBySide = pair.length === 2 && getHorizontalGap(pair[0], pair[1]) > -1;
    const cell = row.cells.find(candidate => candidate.words.includes(word));
    const fitsOneColumn =
      cell &&
      !['name', 'batchNo', 'manufacturer'].includes(cell.column.field) &&
      getCellCost(cell.column.field, cell.text) <= 0;
    const parts =
      isSideBySide && !fitsOneColumn ? splitAtBoundary(word, pair, getCellCost) : undefined;
    return parts?.map(part => ({ ...part, isSplit: true })) ?? [word];
  });
};
