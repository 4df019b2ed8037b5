import { SSF, read as readXlsx, utils as xlsxUtils } from '@e965/xlsx';

import { MAX_ROW_COUNT, createRowLimitError } from './limits';
import { memoize } from './memoize';

// Probing unzips the file a second time. An XLSX file of `MAX_ROW_COUNT` rows is larger than this.
const MIN_PROBED_BYTE_COUNT = 4_000_000;
const READ_OPTIONS = {
  type: 'array',
  dense: true,
  // Keeps the cells of HTML and UTF-16 files as text.
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const DAYS_FROM_1900_TO_1904 = 1462;

const isDateFormat = memoize(format => SSF.is_date(format));

const formatSerial = memoize((serial, format) => {
  // Excel takes a typed `03/28` for 28 March and `01/30` for 1930, so these keep the typed parts.
  if (!/y/i.test(format)) {
    return SSF.format('mmm-dd', serial);
  }
  return SSF.format(/d/i.test(format) ? 'yyyy-mm-dd' : 'mmm-yy', serial);
});

const formatNumberCell = (cell, date1904) => {
  const format = cell.z ?? 'General';
  if (format !== 'General' && isDateFormat(format)) {
    return formatSerial(cell.v + (date1904 ? DAYS_FROM_1900_TO_1904 : 0), format);
  }
  // Leading zeros and an exponent are part of a batch number.
  if (/^00+$|E\+/.test(format)) {
    return SSF.format(format, cell.v);
  }
  return format.includes('%')
    ? `${Number((cell.v * 100).toFixed(6))}%`
    : String(Number(cell.v.toFixed(6)));
};

const formatCell = (cell, date1904) => {
  if (cell?.t === 'n') {
    return formatNumberCell(cell, date1904);
  }
  if (cell?.t === 'e') {
    return '#ERROR';
  }
  return String(cell?.v ?? '');
};

/** Copies a cell that is merged over several rows, such as an item's name, into each of them. */
const fillMergedRows = (rows, merges = []) => {
  for (const { s: start, e: end } of merges) {
    rows.slice(start.r + 1, end.r + 1).forEach(cells => {
      cells[start.c] = rows[start.r][start.c] ?? '';
    });
  }
};

const convertWorksheet = (worksheet, date1904) => {
  const cellRows = Array.from(worksheet['!data'] ?? [], cells => cells ?? []);
  const columnCount = cellRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const rows = cellRows.map(cells => {
    const texts = new Array(cells.length > 0 ? columnCount : 0).fill('');
    cells.forEach((cell, columnIndex) => {
      texts[columnIndex] = formatCell(cell, date1904);
    });
    return texts;
  });
  fillMergedRows(rows, worksheet['!merges']);
  return rows;
};

const assertDeclaredRowCount = bytes => {
  const { Sheets } = readXlsx(bytes, { ...READ_OPTIONS, sheetRows: 1 });
  const ranges = Object.values(Sheets).map(worksheet => worksheet['!fullref'] ?? 'A1');
  if (ranges.some(range => xlsxUtils.decode_range(range).e.r >= MAX_ROW_COUNT)) {
    throw createRowLimitError();
  }
};

/** Returns the visible sheets of a workbook, with every cell as text. */
export const readWorkbook = bytes => {
  const isZipFile = String.fromCharCode(bytes[0], bytes[1]) === 'PK';
  if (isZipFile && bytes.length >= MIN_PROBED_BYTE_COUNT) {
    assertDeclaredRowCount(bytes);
  }
  const { SheetNames, Sheets, Workbook } = readXlsx(bytes, {
    ...READ_OPTIONS,
    sheetRows: MAX_ROW_COUNT + 1,
  });
  return SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden).map(name => ({
    name,
    rows: convertWorksheet(Sheets[name], Boolean(Workbook?.WBProps?.date1904)),
  }));
};
