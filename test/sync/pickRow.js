// Picking among the latest rows makes devices work on the same records, which causes conflicts.
const RECENT_ROW_COUNT = 8;

// An interrupted pull can leave a batch without its medicine, or a bill without its lines. Screens
// offer no action on those.
const VISIBILITY_CONDITIONS = {
  batches: 'EXISTS (SELECT 1 FROM medicines WHERE medicines.id = medicineId)',
  bills: 'EXISTS (SELECT 1 FROM billLines WHERE billId = bills.id)',
};

/** Returns one of the latest rows of `table` that match the SQL `condition`, or undefined. */
export const pickRow = async ({ context, random }, table, condition = 'true') => {
  const rows = await context.database.all(
    `SELECT * FROM ${table} WHERE (${condition}) AND ${VISIBILITY_CONDITIONS[table] ?? 'true'}
     ORDER BY rowid DESC LIMIT ${RECENT_ROW_COUNT}`
  );
  return random.pickItem(rows);
};

/** Returns an operation that calls `run(scope, row)` with a picked row, if there is one. */
export const createRowOperation = (table, run, condition) => async scope => {
  const row = await pickRow(scope, table, condition);
  if (row) {
    await run(scope, row);
  }
};
