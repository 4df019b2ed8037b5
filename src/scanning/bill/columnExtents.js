import { getCenterX, getExtent, getHorizontalGap, getWidth } from '../geometry/words';
import { findMaximum, getMatchRatio, getMedian, getQuantile } from '../statistics';
import { isDateText, isHsnText } from './cellValues';
import { BOTH_TIERS } from './headerColumns';

const MIN_UNLABELLED_RATIO = 0.4;

const sharesTier = (first, second) => first.tiers.some(tier => second.tiers.includes(tier));

/** Returns the largest group of `boxes` that lie one above the other. */
const findLargestStack = boxes =>
  findMaximum(
    boxes.map(box => boxes.filter(other => getHorizontalGap(box, other) < 0)),
    stack => stack.length
  ) ?? [];

const getTypicalExtent = boxes => ({
  left: getQuantile(
    boxes.map(box => box.left),
    0.15
  ),
  right: getQuantile(
    boxes.map(box => box.right),
    0.85
  ),
});

const insertColumn = (columns, field, boxes) => {
  const column = { field, rank: 0, key: '', ...getTypicalExtent(boxes), tiers: BOTH_TIERS };
  const index = columns.findIndex(other => other.left > getCenterX(column));
  return index < 0
    ? [...columns, column]
    : [...columns.slice(0, index), column, ...columns.slice(index)];
};

/** Names vary in length, so the name column reaches to its neighbours. */
export const widenNameColumn = columns =>
  columns.map((column, index) => {
    if (column.field !== 'name') {
      return column;
    }
    const isBeside = other => other.tiers.includes(column.tiers[0]) && !other.isAlternate;
    const previous = columns.slice(0, index).filter(isBeside).pop();
    const next = columns.slice(index + 1).find(isBeside);
    return {
      ...column,
      left:
        column.isLeftAligned && previous?.field !== 'serialNo'
          ? column.left - 0.5
          : Math.min(
              previous?.right ?? column.left - 25,
              column.isMeasured ? Infinity : column.left
            ),
      right: Math.max(column.left + 1, (next?.left ?? Infinity) - 2),
    };
  });

/** Adds the serial number, expiry and HSN columns that the values show and no header names. */
export const addInferredColumns = (headerColumns, bodyRows) => {
  const numericRows = bodyRows.filter(
    row => row.words.filter(word => /\d/.test(word.text)).length >= 3
  );
  const words = bodyRows.flatMap(row => row.words);
  const isFrequent = stack =>
    stack.length > 0 && stack.length >= MIN_UNLABELLED_RATIO * numericRows.length;
  const lacksField = field => headerColumns.every(column => column.field !== field);
  let columns = headerColumns;

  const leadingNumbers = findLargestStack(
    bodyRows
      .map(row => row.words[0])
      .filter(word => /^\d{1,3}[.)]?$/.test(word.text) && word.right < columns[0].left + 1)
  );
  const isSequence =
    getMatchRatio(
      leadingNumbers,
      (word, index) => parseInt(word.text, 10) === parseInt(leadingNumbers[0].text, 10) + index
    ) > 0.6;
  if (
    lacksField('serialNo') &&
    isFrequent(leadingNumbers) &&
    isSequence &&
    columns[0].field !== 'quantity'
  ) {
    columns = insertColumn(columns, 'serialNo', leadingNumbers);
  }
  const isUnclaimed = word =>
    headerColumns.every(
      column =>
        (!['manufactureDate', 'itemCode'].includes(column.field) && column.key !== 'mfg') ||
        getHorizontalGap(column, word) > 0
    );
  [
    ['expiry', word => isDateText(word.text)],
    ['hsn', word => isHsnText(word.text) && word.text.startsWith('300')],
  ].forEach(([field, isValue]) => {
    const stack = lacksField(field)
      ? findLargestStack(words.filter(word => isValue(word) && isUnclaimed(word)))
      : [];
    if (isFrequent(stack)) {
      columns = insertColumn(columns, field, stack);
    }
  });
  return columns;
};

/** Adds an `unknown` column for each stack of words that no header claimed. */
export const addUnlabelledColumns = (columns, alignedRows, itemCount) => {
  let words = alignedRows.flatMap(row => row.skippedWords);
  let extendedColumns = columns;
  let stack = findLargestStack(words);
  while (stack.length >= Math.max(2, MIN_UNLABELLED_RATIO * itemCount)) {
    const stackedWords = stack;
    extendedColumns = insertColumn(extendedColumns, 'unknown', stackedWords);
    words = words.filter(word => !stackedWords.includes(word));
    stack = findLargestStack(words);
  }
  return extendedColumns;
};

/** Replaces each column's extent by that of most of the cells assigned to it. */
export const measureColumns = (columns, alignedRows) => {
  const cells = alignedRows.flatMap(row => row.cells);
  const measurements = columns.map(column => {
    const stack = findLargestStack(
      cells.filter(cell => cell.column === column).map(cell => getExtent(cell.words))
    );
    const { left, right } = stack.length > 0 ? getTypicalExtent(stack) : column;
    const medianLeft = getMedian(stack.map(box => box.left));
    const isLeftAligned =
      stack.length >= 3 &&
      getMatchRatio(stack, box => Math.abs(box.left - medianLeft) < 0.8) >= 0.6;
    return {
      column,
      cellCount: stack.length,
      left: isLeftAligned ? medianLeft : left,
      right,
      isLeftAligned,
    };
  });
  // A few cells within another column's extent are that column's own values, wrongly assigned.
  const isDisplaced = measurement =>
    measurements.some(
      other =>
        other.cellCount > 1.5 * measurement.cellCount &&
        sharesTier(other.column, measurement.column) &&
        ![other, measurement].some(({ column }) =>
          ['name', 'expiry', 'hsn'].includes(column.field)
        ) &&
        getHorizontalGap(other, measurement) < -0.6 * getWidth(measurement)
    );
  return measurements.map(measurement => {
    const { column, cellCount, ...extent } = measurement;
    return cellCount === 0 || isDisplaced(measurement)
      ? column
      : { ...column, ...extent, isMeasured: true };
  });
};
