import { createSerialQueue } from '../domain/serialQueue';

import { decodeRows } from './decodeRows';
import { migrateDatabase } from './migrations';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // FULL syncs the log at every commit, so a saved bill survives a dead battery.
  'PRAGMA synchronous = FULL',
  // On iOS, only a full fsync reaches the flash storage.
  'PRAGMA fullfsync = ON',
  // In KiB. Search reads about 25 MB of pages in a catalogue of 20,000 medicines.
  'PRAGMA cache_size = -32000',
  // Android gives SQLite no temporary directory.
  'PRAGMA temp_store = MEMORY',
];

/**
 * @typedef {object} Executor
 * @property {(sql: string, parameters?: Array) => Promise<object[]>} all
 * @property {(sql: string, parameters?: Array) => Promise<object|null>} get The first row.
 * @property {(sql: string, parameters?: Array) => Promise<unknown>} run
 */

/**
 * Statements and transactions run one at a time, so a call on the database from inside a
 * transaction would wait forever: use the `tx` argument there. `subscribe` reports each commit.
 *
 * @typedef {Executor & {
 *   transaction: <T>(work: (tx: Executor) => Promise<T>) => Promise<T>,
 *   subscribe: (listener: () => void) => () => void,
 *   close: () => Promise<void>,
 * }} Database
 */

const createExecutor = execute => ({
  all: (sql, parameters) => execute(sql, parameters).then(decodeRows),
  get: (sql, parameters) => execute(sql, parameters).then(rows => decodeRows(rows)[0] ?? null),
  run: execute,
});

const createDatabase = connection => {
  const enqueue = createSerialQueue();
  const listeners = new Set();
  const tx = createExecutor((sql, parameters) => connection.execute(sql, parameters));

  const runTransaction = async work => {
    await tx.run('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await tx.run('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await tx.run('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  return {
    ...createExecutor((sql, parameters) => enqueue(() => tx.run(sql, parameters))),
    transaction: async work => {
      const result = await enqueue(() => runTransaction(work));
      listeners.forEach(listener => listener());
      return result;
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
};

/**
 * Opens and migrates one store's SQLite file.
 *
 * @returns {Promise<Database>}
 */
export const openDatabase = async (sqlite, fileName) => {
  const database = createDatabase(await sqlite.openConnection(fileName));
  try {
    for (const pragma of PRAGMAS) {
      await database.run(pragma);
    }
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};
