const JSON_COLUMNS = new Set([
  'buyer',
  'columnIndexes',
  'lines',
  'photoFileIds',
  'prescription',
  'previousRows',
  'seller',
  'tenders',
]);
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

const decodeColumn = (rows, column, decodeValue) => {
  for (const row of rows) {
    if (row[column] !== null) {
      row[column] = decodeValue(row[column]);
    }
  }
};

/** Parses JSON columns and converts `is…` and `has…` columns to booleans, in place. */
export const decodeRows = rows => {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (JSON_COLUMNS.has(column)) {
      decodeColumn(rows, column, JSON.parse);
    } else if (BOOLEAN_COLUMN_PATTERN.test(column)) {
      decodeColumn(rows, column, Boolean);
    }
  }
  return rows;
};
