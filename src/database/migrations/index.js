import { INITIAL_STATEMENTS } from './initial';

// Migration N is at index N - 1. A released migration never changes; append a new one.
const MIGRATIONS = [INITIAL_STATEMENTS];

/** Applies each migration above the file's `user_version` in a transaction of its own. */
export const migrateDatabase = async database => {
  const { user_version: storedVersion } = await database.get('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await database.transaction(async tx => {
      for (const statement of MIGRATIONS[version - 1]) {
        await tx.run(statement);
      }
      await tx.run(`PRAGMA user_version = ${version}`);
    });
  }
};
