// Marg's purchase files have no header. An H row starts a bill, T rows are its lines, and an F row
// has its totals.
import { isFilledCell } from './cells';
import { hasTag } from './layout';

export const MARG_INVOICE_COLUMNS = { invoiceNo: 2, invoiceDate: 3 };

const MIN_LINE_CELL_COUNT = 12;
const ITEM_COLUMNS = { manufacturer: 2, name: 5, pack: 6, batchNo: 8, expiry: 9 };
const WIDE_PRICE_COLUMNS = { gstRate: 12, rate: 14, mrp: 16, quantity: 20, freeQuantity: 21 };

// The known orders of a T row, the commonest first. Nothing in a file says which one it has.
const COLUMN_ORDERS = [
  { ...ITEM_COLUMNS, ...WIDE_PRICE_COLUMNS, discount: 22, amount: 25, taxAmount: 26, hsn: 38 },
  {
    ...ITEM_COLUMNS,
    rate: 11,
    mrp: 12,
    quantity: 15,
    freeQuantity: 16,
    discount: 17,
    amount: 21,
    cgstRate: 22,
    sgstRate: 26,
    hsn: 30,
  },
  { ...ITEM_COLUMNS, ...WIDE_PRICE_COLUMNS, manufacturer: 7, discount: 22, hsn: 28 },
];

const removeEmptyColumns = sheet => {
  const firstIndex = sheet.rows.reduce((index, cells) => {
    const filledIndex = cells.findIndex(isFilledCell);
    return filledIndex < 0 ? index : Math.min(index, filledIndex);
  }, Infinity);
  return { ...sheet, rows: sheet.rows.map(cells => cells.slice(firstIndex)) };
};

/** Returns one layout per known column order, or none if `fileSheet` is not a Marg file. */
export const listMargLayouts = fileSheet => {
  const sheet = removeEmptyColumns(fileSheet);
  if (!sheet.rows.some(cells => hasTag(cells, 'T') && cells.length >= MIN_LINE_CELL_COUNT)) {
    return [];
  }
  return COLUMN_ORDERS.map(columnIndexes => ({
    fileKind: 'purchase',
    sheet,
    firstRowIndex: 0,
    headers: [],
    recordTag: 'T',
    columnIndexes,
  }));
};
