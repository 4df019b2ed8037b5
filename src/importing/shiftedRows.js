// An unquoted delimiter inside a value, as in the pack `15,S`, shifts the rest of its row.
import { flagField } from '../parsing/parsedBill';

import { isFilledCell } from './cells';

const WORDS_PATTERN = /^[^,]*[^\d\s.,]/;
const ANY_TEXT_PATTERN = /^[^,]*[^\s,]/;
const GROUPED_NUMBER_PATTERN = /^\s*[1-9]\d?(?:,\d\d)*,(?:\d\d|\d{3}(?:\.\d+)?)\s*$/;

// The fields that may hold a comma, each with the pattern that its rejoined text must match.
const JOINED_TEXT_PATTERNS = Object.entries({
  name: WORDS_PATTERN,
  manufacturer: WORDS_PATTERN,
  composition: WORDS_PATTERN,
  pack: ANY_TEXT_PATTERN,
  address: ANY_TEXT_PATTERN,
  batchNo: /^[\w /-]+,[\w /-]+$/,
  quantity: GROUPED_NUMBER_PATTERN,
  rate: GROUPED_NUMBER_PATTERN,
  mrp: GROUPED_NUMBER_PATTERN,
  amount: GROUPED_NUMBER_PATTERN,
  invoiceTotal: GROUPED_NUMBER_PATTERN,
  dues: GROUPED_NUMBER_PATTERN,
});
// The `040.00` of `1,040.00` is no price by itself.
const DIGIT_GROUP_PATTERN = /^0\d\d\.\d+$/;
const MAX_JOIN_COUNT = 3;
const FIGURE_FIELDS = ['quantity', 'ratePaise', 'mrpPaise', 'duesPaise'];
// A reading with this many fewer values than the most complete one still conflicts with it.
const VALUE_COUNT_TOLERANCE = 2;

const joinCells = (cells, columnIndex) => [
  ...cells.slice(0, columnIndex),
  `${cells[columnIndex]},${cells[columnIndex + 1]}`,
  ...cells.slice(columnIndex + 2),
];

/** Returns every row that up to `joinCount` joins, from `firstIndex` on, make of `cells`. */
const listJoinedRows = (cells, columnIndexes, joinCount, firstIndex = 0) => {
  if (joinCount <= 0) {
    return [];
  }
  return JOINED_TEXT_PATTERNS.flatMap(([field, pattern]) => {
    const columnIndex = columnIndexes[field];
    if (!(columnIndex >= firstIndex)) {
      return [];
    }
    const joinedCells = joinCells(cells, columnIndex);
    return pattern.test(joinedCells[columnIndex])
      ? [joinedCells, ...listJoinedRows(joinedCells, columnIndexes, joinCount - 1, columnIndex)]
      : [];
  });
};

const countValues = record => Object.values(record).filter(Boolean).length;

const isCoherent = ({ lowConfidenceFields, ratePaise, mrpPaise, unit }) =>
  lowConfidenceFields.length === 0 &&
  !(mrpPaise > 0 && ratePaise > mrpPaise) &&
  !/^\d+$/.test(unit ?? '');

const hasSameFigures = (left, right) => FIGURE_FIELDS.every(field => left[field] === right[field]);

/** Returns the coherent records of `rows`: the fullest first, and of equals the least joined. */
const rankReadings = (rows, readRecord) =>
  [...rows]
    .sort((left, right) => right.length - left.length)
    .map(readRecord)
    .filter(isCoherent)
    .sort((left, right) => countValues(right) - countValues(left));

/** Flags the figure that an import must not take on trust. */
const flagShiftedRecord = (record, cells) =>
  flagField(
    record,
    'duesPaise' in record ? 'duesPaise' : 'quantity',
    'importing:reasons.unreadable',
    {
      text: cells.filter(isFilledCell).join(),
    }
  );

/**
 * Returns `readRecord(cells)`, or the record of a rejoined row, with `isRejoined`, if the row is
 * shifted. A row that can be rejoined to different figures is flagged. One bad cell in a row of
 * normal length is a typing mistake, and is left to its own flag.
 *
 * @param {{columnIndexes: Record<string, number>, columnCount: number}} table
 */
export const readShiftedRow = (cells, { columnIndexes, columnCount }, readRecord) => {
  const record = readRecord(cells);
  const hasOverflow = rowCells => rowCells.slice(columnCount).some(isFilledCell);
  const flagCount = record.lowConfidenceFields.length;
  if (cells.length <= columnCount || (flagCount < 2 && !hasOverflow(cells))) {
    return record;
  }
  const joinCount = Math.min(cells.length - columnCount, MAX_JOIN_COUNT);
  const joinedRows = listJoinedRows(cells, columnIndexes, joinCount).filter(
    rowCells => !rowCells.some(cell => DIGIT_GROUP_PATTERN.test(cell))
  );
  const fittingReadings = rankReadings(
    joinedRows.filter(rowCells => !hasOverflow(rowCells)),
    readRecord
  );
  // A row may also end in values that have no header, and then no reading fits.
  const readings =
    fittingReadings.length > 0 || flagCount === 0
      ? fittingReadings
      : rankReadings(joinedRows, readRecord);
  const [best] = readings;
  if (!best || (flagCount === 0 && countValues(best) < countValues(record))) {
    return record;
  }
  const hasConflictingReading = readings.some(
    reading =>
      countValues(reading) >= countValues(best) - VALUE_COUNT_TOLERANCE &&
      !hasSameFigures(reading, best)
  );
  return hasConflictingReading ? flagShiftedRecord(record, cells) : { ...best, isRejoined: true };
};
