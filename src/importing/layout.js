import { mapFileHeaders } from '../parsing/fileHeaders';
import { parseExpiry } from '../parsing/dates';
import { parseAmountPaise, resolveGstRate } from '../parsing/numbers';

import { cleanCell, isFilledCell } from './cells';
import { listFields } from './fields';

/**
 * Where the records of a file are, and what its columns mean.
 *
 * @typedef {object} Layout
 * @property {import('./fields').FileKind} fileKind
 * @property {import('./tableFile').Sheet} sheet
 * @property {number} firstRowIndex The first row below the header.
 * @property {string[]} headers Empty if the file has no header row.
 * @property {Record<string, number>} columnIndexes By field.
 * @property {string} [recordTag] The first cell of every record, in a file without a header.
 * @property {'dayFirst'|'monthFirst'} [dateOrder] The user's choice, where the dates are ambiguous.
 */

const MAX_HEADER_ROW_INDEX = 60;
const SAMPLE_ROW_COUNT = 100;
const NUMBER_PATTERN = /^[\d.,-]+$/;

export const hasTag = (cells, tag) => cleanCell(cells[0]).toUpperCase() === tag;

/** Returns up to `SAMPLE_ROW_COUNT` rows with several cells, spread evenly below the header. */
export const listSampleRows = ({ sheet, firstRowIndex, recordTag }) => {
  const stride = Math.max(Math.ceil((sheet.rows.length - firstRowIndex) / SAMPLE_ROW_COUNT), 1);
  const rows = [];
  for (let startIndex = firstRowIndex; startIndex < sheet.rows.length; startIndex += stride) {
    const row = sheet.rows
      .slice(startIndex, startIndex + stride)
      .find(cells => (recordTag ? hasTag(cells, recordTag) : cells.some(isFilledCell)));
    if (row) {
      rows.push(row);
    }
  }
  return rows;
};

const mapHeaders = (headers, fileKind) => {
  const fields = listFields(fileKind);
  return Object.fromEntries(
    Object.entries(mapFileHeaders(headers, fileKind)).filter(([field]) => fields.includes(field))
  );
};

export const countFields = layout => Object.keys(layout.columnIndexes).length;

const hasNumber = cells => cells.some(cell => NUMBER_PATTERN.test(cell));

/** Returns the readings of a header that ends at `rowIndex`: that row alone, and with the one above. */
const listHeaderCandidates = (rows, rowIndex) => {
  const cells = rows[rowIndex].map(cleanCell);
  const upperCells = rows[rowIndex - 1]?.map(cleanCell) ?? [];
  const joinedCells = Array.from(
    { length: Math.max(cells.length, upperCells.length) },
    (_, index) => `${upperCells[index] ?? ''} ${cells[index] ?? ''}`.trim()
  );
  const isText = cells.some(Boolean) && !cells.some(cell => /\d/.test(cell));
  return (isText ? [cells, joinedCells] : [cells]).map(headers => ({
    firstRowIndex: rowIndex + 1,
    headers,
  }));
};

/** Without a known header, the table starts at its first widest row, for the user to map. */
const inferHeader = rows => {
  const cellCounts = rows.map(cells => cells.filter(isFilledCell).length);
  const rowIndex = cellCounts.findIndex(count => count > Math.max(...cellCounts) / 2);
  const cells = rows[rowIndex]?.map(cleanCell) ?? [];
  return hasNumber(cells)
    ? { firstRowIndex: rowIndex, headers: [] }
    : { firstRowIndex: rowIndex + 1, headers: cells };
};

/** True if at least half of the numbers in `texts` are not a valid CGST or SGST rate. */
const holdsTaxAmounts = texts => {
  const numberTexts = texts.filter(text => parseAmountPaise(text) > 0);
  const amountTexts = numberTexts.filter(text => resolveGstRate({ cgstRate: text }) === null);
  return amountTexts.length > 0 && amountTexts.length >= numberTexts.length / 2;
};

/**
 * Of two columns for one field, prefers one that has values. `MFG` may also head dates, and `CGST`
 * amounts.
 */
const mapColumnsByContent = layout => {
  const { headers, fileKind } = layout;
  const sampleRows = listSampleRows(layout);
  const listTexts = columnIndex => sampleRows.map(cells => cleanCell(cells[columnIndex]));
  const isDateHeader = (header, columnIndex) =>
    /^mfg\.?$/i.test(header) &&
    listTexts(columnIndex).every(text => !/[A-Z]/i.test(text) || parseExpiry(text));
  const isTaxAmountHeader = (header, columnIndex) =>
    /^[cs]\.?gst$/i.test(header) && holdsTaxAmounts(listTexts(columnIndex));
  const usableHeaders = headers.map((header, index) =>
    isDateHeader(header, index) || isTaxAmountHeader(header, index) ? '' : header
  );
  const filledHeaders = usableHeaders.map((header, index) =>
    header && sampleRows.some(cells => isFilledCell(cells[index])) ? header : ''
  );
  return { ...mapHeaders(usableHeaders, fileKind), ...mapHeaders(filledHeaders, fileKind) };
};

/**
 * Finds the header of `sheet` below any title rows: the first row that names the most fields.
 *
 * @returns {Layout}
 */
const detectLayout = (sheet, fileKind) => {
  const topRows = sheet.rows.slice(0, MAX_HEADER_ROW_INDEX);
  const candidates = topRows
    .flatMap((cells, rowIndex) => listHeaderCandidates(topRows, rowIndex))
    .map(header => ({ ...header, columnIndexes: mapHeaders(header.headers, fileKind) }))
    .filter(header => countFields(header) >= 2);
  const fieldCount = Math.max(...candidates.map(countFields));
  const [first, ...others] = candidates.filter(header => countFields(header) === fieldCount);
  // A header that maps as well with the next row continues there: `Batch` above `No.`.
  const bestHeader =
    others.find(header => header.firstRowIndex === first.firstRowIndex + 1) ?? first;
  const layout = { fileKind, sheet, ...(bestHeader ?? inferHeader(topRows)) };
  return { ...layout, columnIndexes: mapColumnsByContent(layout) };
};

/** Returns one layout per sheet, the one with the most known columns first. */
export const detectLayouts = (sheets, fileKind) =>
  sheets
    .map(sheet => detectLayout(sheet, fileKind))
    .sort((left, right) => countFields(right) - countFields(left));
