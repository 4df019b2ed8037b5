import { flagField } from '../parsing/parsedBill';
import { getHeaderKey } from '../parsing/headers';

import {
  cleanCell,
  hasDecimalComma,
  isFilledCell,
  normalizeNumberText,
  pickFieldTexts,
  removeGroupingDots,
} from './cells';
import { inferDateOrder } from './dateOrder';
import { hasTag, listSampleRows } from './layout';
import { readShiftedRow } from './shiftedRows';

const NUMBER_FIELDS = ['quantity', 'rate', 'mrp', 'sellingPrice', 'amount', 'dues', 'advance'];

const ITEM_COUNT_PATTERN = /^[\d,]+ (?:items?|products?|records?)\W*$/i;
// The whole cell must match: TOTAL CARE is a product.
const TOTAL_PATTERN =
  /^\W*(?:(?:grand|sub|page|net|group)\W*)?totals?(?:\W+(?:qty|quantity|stock|value|amount|items?|products?|dues))?[\W\d]*(?:items?|products?|rows)?\W*$/i;

/**
 * Returns `parse(text)` for the cell of `field`, or null if the cell is blank. Text that `parse`
 * rejects is added to `unreadableTexts`.
 */
export const parseFieldText = (unreadableTexts, field, text, parse) => {
  const value = text ? parse(text) : null;
  if (text && value === null) {
    unreadableTexts[field] = text;
  }
  return value;
};

export const withNumberSpellings = parse => text => parse(normalizeNumberText(text));

export const flagUnreadableTexts = (record, unreadableTexts) =>
  Object.entries(unreadableTexts).reduce(
    (flaggedRecord, [field, text]) =>
      flagField(flaggedRecord, field, 'importing:reasons.unreadable', { text }),
    record
  );

/** Returns the number of cells in a row that is not shifted. */
const countColumns = layout => {
  const { headers, columnIndexes } = layout;
  const countUsedCells = cells => cells.map(isFilledCell).lastIndexOf(true) + 1;
  const rowLengths = headers.length > 0 ? [] : listSampleRows(layout).map(countUsedCells);
  return Math.max(
    countUsedCells(headers),
    rowLengths.length > 1 ? Math.min(...rowLengths) : 0,
    ...Object.values(columnIndexes).map(columnIndex => columnIndex + 1)
  );
};

/** Returns a function from a row's cells to `{field: text}`, in the file's own number style. */
const createTextPicker = layout => {
  const { columnIndexes } = layout;
  const numberFields = NUMBER_FIELDS.filter(field => field in columnIndexes);
  const usesDecimalComma = listSampleRows(layout).some(cells =>
    numberFields.some(field => hasDecimalComma(cleanCell(cells[columnIndexes[field]])))
  );
  return cells => {
    const texts = pickFieldTexts(cells, columnIndexes);
    for (const field of usesDecimalComma ? numberFields : []) {
      texts[field] = removeGroupingDots(texts[field]);
    }
    return texts;
  };
};

/** Returns why a row that is not empty holds no record, or null if it holds one. */
const classifyRow = (cells, texts, { headers, columnIndexes, recordTag }) => {
  const hasTypeColumn = getHeaderKey(headers[0]) === 'type';
  const isDetail = recordTag
    ? !hasTag(cells, recordTag)
    : hasTypeColumn && (hasTag(cells, 'H') || hasTag(cells, 'F'));
  if (isDetail || texts.name.toLowerCase() === headers[columnIndexes.name]?.toLowerCase()) {
    return 'heading';
  }
  if (/\d/.test(texts.expiry ?? '') || texts.phone) {
    return null;
  }
  const isTotalRow =
    ITEM_COUNT_PATTERN.test(texts.name) || cells.some(cell => TOTAL_PATTERN.test(cleanCell(cell)));
  if (isTotalRow && !texts.batchNo) {
    return 'total';
  }
  const isSingleCell = headers.length > 3 && cells.filter(isFilledCell).length === 1;
  return isSingleCell || !(texts.name || texts.batchNo) ? 'heading' : null;
};

/**
 * Returns a function from a row index to `{rowNumber, record}`, to `{rowNumber, skipReason, text}`
 * for a total or heading, or to null for an empty row.
 *
 * @param {import('./layout').Layout} layout
 * @param {(texts: Record<string, string>, dateOrder: string) => object} parseRecord Its result has
 *   `lowConfidenceFields`.
 */
export const createRowReader = (layout, parseRecord) => {
  const { sheet, columnIndexes } = layout;
  const dateOrder = layout.dateOrder ?? inferDateOrder(layout).dateOrder;
  const pickTexts = createTextPicker(layout);
  const table = { columnIndexes, columnCount: countColumns(layout) };

  return rowIndex => {
    const cells = sheet.rows[rowIndex];
    if (!cells.some(isFilledCell)) {
      return null;
    }
    const rowNumber = rowIndex + 1;
    const texts = pickTexts(cells);
    const skipReason = classifyRow(cells, texts, layout);
    if (skipReason) {
      return { rowNumber, skipReason, text: cells.map(cleanCell).filter(Boolean).join(' ') };
    }
    const readRecord = rowCells =>
      parseRecord(rowCells === cells ? texts : pickTexts(rowCells), dateOrder);
    return { rowNumber, record: readShiftedRow(cells, table, readRecord) };
  };
};

export const listRowIndexes = ({ sheet, firstRowIndex }) =>
  Array.from(sheet.rows.keys()).slice(firstRowIndex);

/** Reads all of `layout` in one step, and returns the rows that hold a record. */
export const readRecordRows = (layout, parseRecord) =>
  listRowIndexes(layout)
    .map(createRowReader(layout, parseRecord))
    .filter(row => row?.record);
