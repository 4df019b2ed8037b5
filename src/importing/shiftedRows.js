// An unquoted delimiter inside a value, as in the pack `15,S`, shifts the rest of its row.
import { isFilledCell } from './cells';

const TEXT_FIELDS = ['name', 'pack', 'manufacturer', 'composition', 'address', 'batchNo'];
const NUMBER_FIELDS = ['quantity', 'rate', 'mrp', 'amount', 'invoiceTotal', 'dues'];
const GROUPED_NUMBER_PATTERN = /^\s*[1-9]\d?(?:,\d\d)*,(?:\d\d|\d{3}(?:\.\d+)?)\s*$/;
const MAX_JOIN_COUNT = 3;
// Records have about ten fields, so one unreadable field outweighs any number of filled ones.
const FLAG_PENALTY = 100;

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
  return [...TEXT_FIELDS, ...NUMBER_FIELDS].flatMap(field => {
    const columnIndex = columnIndexes[field];
    if (!(columnIndex >= firstIndex) || !isFilledCell(cells[columnIndex])) {
      return [];
    }
    const joinedCells = joinCells(cells, columnIndex);
    return TEXT_FIELDS.includes(field) || GROUPED_NUMBER_PATTERN.test(joinedCells[columnIndex])
      ? [joinedCells, ...listJoinedRows(joinedCells, columnIndexes, joinCount - 1, columnIndex)]
      : [];
  });
};

const countFlags = record => record.lowConfidenceFields.length;

const countValues = record => Object.values(record).filter(Boolean).length;

/**
 * Returns `readRecord(cells)`, or the record of a rejoined row, with `isRejoined`, if that reads
 * better. One bad cell in a row of normal length is a typing mistake, and is left to its flag.
 *
 * @param {{columnIndexes: Record<string, number>, columnCount: number}} table
 */
export const readShiftedRow = (cells, { columnIndexes, columnCount }, readRecord) => {
  const record = readRecord(cells);
  const hasOverflow = rowCells => rowCells.slice(columnCount).some(isFilledCell);
  if (cells.length <= columnCount || (countFlags(record) < 2 && !hasOverflow(cells))) {
    return record;
  }
  const scoreRow = (rowCells, rowRecord) =>
    countValues(rowRecord) - FLAG_PENALTY * countFlags(rowRecord) - Number(hasOverflow(rowCells));
  const joinCount = Math.min(cells.length - columnCount, MAX_JOIN_COUNT);
  const [best] = listJoinedRows(cells, columnIndexes, joinCount)
    .map(rowCells => {
      const rowRecord = readRecord(rowCells);
      return { rowCells, rowRecord, score: scoreRow(rowCells, rowRecord) };
    })
    .filter(({ rowRecord }) => countFlags(rowRecord) === 0)
    .sort(
      (left, right) => right.score - left.score || right.rowCells.length - left.rowCells.length
    );
  return best?.score > scoreRow(cells, record) ? { ...best.rowRecord, isRejoined: true } : record;
};
