import path from 'node:path';

import { replaceDatabaseName } from '../../dev/server/environment';
import { waitForSuccess } from '../../dev/server/processes';
import { dropDatabase, startPython } from '../../dev/server/python';

const COPY_SCRIPT_PATH = path.join(__dirname, 'copy_database.py');

/** Backs up the database of a temporary `server`, which is stopped for each step. */
export const createServerBackup = async server => {
  const env = server.environment;
  const databaseName = new URL(env.DATABASE_URL).pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  const runPython = (...args) => waitForSuccess(startPython(args, { env }));

  await server.stop();
  await runPython(COPY_SCRIPT_PATH, databaseName, backupName);
  await server.start();

  return {
    restore: async () => {
      await server.stop();
      await runPython(COPY_SCRIPT_PATH, backupName, databaseName);
      await runPython('-m', 'dawabahi.start_new_epoch');
      await server.start();
    },
    dispose: () =>
      dropDatabase({ ...env, DATABASE_URL: replaceDatabaseName(env.DATABASE_URL, backupName) }),
  };
};
