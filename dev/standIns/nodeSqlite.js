import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { validateParameters } from './sqliteParameters';

const MAX_CACHED_STATEMENT_COUNT = 500;
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

// better-sqlite3 binds every number as REAL; the phone binds whole numbers as INTEGER.
const toBoundValue = value => (Number.isSafeInteger(value) ? BigInt(value) : value);

const createExecutor = database => {
  const statementsBySql = new Map();

  const getStatement = sql => {
    if (!statementsBySql.has(sql)) {
      if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) {
        statementsBySql.clear();
      }
      statementsBySql.set(sql, database.prepare(sql));
    }
    return statementsBySql.get(sql);
  };

  return async (sql, parameters = []) => {
    validateParameters(sql, parameters);
    const statement = getStatement(sql);
    const boundValues = parameters.map(toBoundValue);
    if (!statement.reader) {
      statement.run(boundValues);
      return [];
    }
    return statement.all(boundValues);
  };
};

const createFileSqlite = directory => ({
  async openConnection(fileName) {
    fs.mkdirSync(directory, { recursive: true });
    const database = new Database(path.join(directory, fileName));
    return {
      execute: createExecutor(database),
      async close() {
        database.close();
      },
    };
  },
  async deleteDatabase(fileName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      fs.rmSync(path.join(directory, fileName + suffix), { force: true });
    }
  },
});

// A closed database is kept as bytes, so that reopening `fileName` finds its committed rows.
const createMemorySqlite = () => {
  const databasesByFileName = new Map();
  const snapshotsByFileName = new Map();

  return {
    async openConnection(fileName) {
      const previous = databasesByFileName.get(fileName);
      const snapshot = previous?.open ? previous.serialize() : snapshotsByFileName.get(fileName);
      const database = new Database(snapshot ?? ':memory:');
      databasesByFileName.set(fileName, database);
      return {
        execute: createExecutor(database),
        async close() {
          if (database.inTransaction) {
            database.exec('ROLLBACK');
          }
          if (database.open) {
            snapshotsByFileName.set(fileName, database.serialize());
            database.close();
          }
        },
      };
    },
    async deleteDatabase(fileName) {
      databasesByFileName.delete(fileName);
      snapshotsByFileName.delete(fileName);
    },
  };
};

/** Implements `services.sqlite` with files in `directory`, or in memory when it is omitted. */
export const createNodeSqlite = directory =>
  directory === undefined ? createMemorySqlite() : createFileSqlite(directory);
