// Set-based statements over lists of rows. Each list is bound as one JSON parameter. Table and
// column names are interpolated, so they must come from the code or from the schema.

// `json_each` renders `value` as text at every mention. The offset keeps SQLite from flattening
// this subquery, so each row is converted once, to a form that needs no parsing.
const JSON_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

const selectJsonColumns = columns => columns.map(column => `value ->> '$.${column}'`).join(', ');

const listColumns = row => Object.keys(row).filter(column => row[column] !== undefined);

/** Groups rows that set the same columns, so that an absent column keeps its value or default. */
const groupByColumns = rows => {
  const groups = new Map();
  for (const row of rows) {
    const columns = listColumns(row);
    const key = columns.join();
    if (!groups.has(key)) {
      groups.set(key, { columns, groupRows: [] });
    }
    groups.get(key).groupRows.push(row);
  }
  return [...groups.values()];
};

export const getRow = (database, table, id) =>
  database.get(`SELECT * FROM ${table} WHERE id = ?`, [id]);

export const listRowsById = (database, table, ids) =>
  database.all(`SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);

export const insertRows = async (tx, table, rows) => {
  for (const { columns, groupRows } of groupByColumns(rows)) {
    await tx.run(
      `INSERT INTO ${table} (${columns}) SELECT ${selectJsonColumns(columns)} FROM ${JSON_ROWS}`,
      [JSON.stringify(groupRows)]
    );
  }
};

/** Sets the columns that each of `rows` holds on the stored row with its `id`. */
export const updateRows = async (tx, table, rows) => {
  for (const { columns, groupRows } of groupByColumns(rows)) {
    const changedColumns = columns.filter(column => column !== 'id');
    if (changedColumns.length > 0) {
      await tx.run(
        `UPDATE ${table} SET (${changedColumns}) = (${selectJsonColumns(changedColumns)})
         FROM json_each(?) WHERE ${table}.id = value ->> '$.id'`,
        [JSON.stringify(groupRows)]
      );
    }
  }
};

/**
 * Inserts or overwrites whole rows, each a list of `values` in the order of `columns`. A stored row
 * that is already equal is not written. Columns that `table` lacks are skipped, as is an unknown
 * table, so these names may come from the server.
 */
export const upsertRows = async (tx, table, { columns, values }) => {
  const tableColumns = await tx.all('SELECT name FROM pragma_table_info(?)', [table]);
  const knownColumns = tableColumns.map(({ name }) => name).filter(name => columns.includes(name));
  if (knownColumns.length === 0) {
    return;
  }
  const selectedValues = knownColumns.map(column => `value ->> '$[${columns.indexOf(column)}]'`);
  const changedColumns = knownColumns.filter(column => column !== 'id');
  const newValues = changedColumns.map(column => `excluded.${column}`);
  await tx.run(
    `INSERT INTO ${table} (${knownColumns}) SELECT ${selectedValues} FROM ${JSON_ROWS} WHERE true
     ON CONFLICT (id) DO UPDATE SET (${changedColumns}) = (${newValues})
     WHERE (${changedColumns}) IS NOT (${newValues})`,
    [JSON.stringify(values)]
  );
};

export const deleteRows = (tx, table, ids) =>
  tx.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);

/** Returns `{id, ...fields}` with the `fields` that differ from `storedRow`, or null if none does. */
export const pickChangedFields = (storedRow, fields) => {
  const changedEntries = Object.entries(fields).filter(
    ([column, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(storedRow[column])
  );
  return changedEntries.length > 0
    ? { id: storedRow.id, ...Object.fromEntries(changedEntries) }
    : null;
};
