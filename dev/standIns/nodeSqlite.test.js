import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeSqlite } from './nodeSqlite';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dawabahi-sqlite-'));

afterAll(() => fs.rmSync(directory, { recursive: true }));

test('binds whole numbers as INTEGER', async () => {
  const connection = await createNodeSqlite().openConnection('store.sqlite');

  const rows = await connection.execute('SELECT ? / ? AS quotient', [7, 2]);

  expect(rows).toEqual([{ quotient: 3 }]);
});

test.each([undefined, true, NaN, 1n, {}])('rejects the parameter %p', async value => {
  const connection = await createNodeSqlite().openConnection('store.sqlite');

  await expect(connection.execute('SELECT ?', [value])).rejects.toThrow('parameters[0]');
});

describe.each([
  ['in memory', undefined],
  ['on disk', directory],
])('a database %s', (_, location) => {
  const createClosedDatabase = async fileName => {
    const sqlite = createNodeSqlite(location);
    const connection = await sqlite.openConnection(fileName);
    await connection.execute('CREATE TABLE items (id INTEGER)');
    await connection.close();
    return sqlite;
  };

  const listTables = async (sqlite, fileName) => {
    const connection = await sqlite.openConnection(fileName);
    const rows = await connection.execute('SELECT name FROM sqlite_schema');
    await connection.close();
    return rows;
  };

  test('keeps its tables after close', async () => {
    const sqlite = await createClosedDatabase('reopened.sqlite');

    expect(await listTables(sqlite, 'reopened.sqlite')).toEqual([{ name: 'items' }]);
  });

  test('is empty after deleteDatabase', async () => {
    const sqlite = await createClosedDatabase('deleted.sqlite');

    await sqlite.deleteDatabase('deleted.sqlite');

    expect(await listTables(sqlite, 'deleted.sqlite')).toEqual([]);
  });
});
