// Set-based statements over lists of rows. Each list is bound as one JSON parameter. Table and
// column names are interpolated, so they must come from the code or from the schema.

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
      `INSERT INTO ${table} (${columns}) SELECT ${selectJsonColumns(columns)} FROM json_each(?)`,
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

/** Inserts or overwrites whole rows. A stored row that is already equal is not written. */
export const upsertRows = (tx, table, columns, rows) => {
  const changedColumns = columns.filter(column => column !== 'id');
  const newValues = changedColumns.map(column => `excluded.${column}`);
  return tx.run(
    `INSERT INTO ${table} (${columns})
     SELECT ${selectJsonColumns(columns)} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (${changedColumns}) = (${newValues})
     WHERE (${changedColumns}) IS NOT (${newValues})`,
    [JSON.stringify(rows)]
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
