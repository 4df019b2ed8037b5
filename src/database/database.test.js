import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';

import { openDatabase } from './database';

const FILE_NAME = 'store.sqlite';

const insertCounter = tx => tx.run("INSERT INTO documentCounters VALUES ('bill', 1)");
const listCounters = database => database.all('SELECT * FROM documentCounters');

let sqlite;
let database;

beforeEach(async () => {
  sqlite = createNodeSqlite();
  database = await openDatabase(sqlite, FILE_NAME);
});

const runFailingTransaction = () =>
  database.transaction(async tx => {
    await insertCounter(tx);
    throw new Error('Failed after the insert');
  });

test('a transaction that throws leaves nothing', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Failed after the insert');
  expect(await listCounters(database)).toEqual([]);
});

test('a read never sees an uncommitted write', async () => {
  const [, read] = await Promise.allSettled([runFailingTransaction(), listCounters(database)]);
  expect(read.value).toEqual([]);
});

test('subscribers hear of a commit and not of a rollback', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await Promise.allSettled([runFailingTransaction(), database.transaction(insertCounter)]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('every commit is synced to storage', async () => {
  const FULL = 2;
  expect(await database.get('PRAGMA synchronous')).toEqual({ synchronous: FULL });
});

test('JSON and boolean columns are decoded', async () => {
  const row = await database.get(`SELECT '[1]' AS lines, NULL AS buyer, 0 AS hasExpiry`);
  expect(row).toEqual({ lines: [1], buyer: null, hasExpiry: false });
});

test('a file from a newer app version is refused', async () => {
  await database.run('PRAGMA user_version = 999');
  await database.close();
  await expect(openDatabase(sqlite, FILE_NAME)).rejects.toThrow('Database version 999 is newer');
});
