import { getSyncState } from '../../src/database/syncState';

/** Returns every row of the store on the server, as `{tableName: rows}`, read through `device`. */
export const fetchServerRows = async ({ api, database, account }) => {
  const { deviceId, epoch } = await getSyncState(database);
  const rowsByTable = {};
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    const params = { storeId: account.storeId, deviceId, epoch, since: page.cursor, limit: 20_000 };
    page = (await api.get('/sync', { params })).data;
    for (const [table, { columns, values }] of Object.entries(page.rows)) {
      const rows = values.map(row =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]]))
      );
      rowsByTable[table] = [...(rowsByTable[table] ?? []), ...rows];
    }
  }
  return rowsByTable;
};
