import { randomBytes } from 'node:crypto';
import { getServerEnvironment, HOST, replaceDatabaseName } from './environment';
import { findFreePort, waitForUrl } from './processes';
import { dropDatabase, getUvicornArguments, prepareDatabase, restoreDatabase, startPython } from './python';

/**
 * Returns the real API with a PostgreSQL database of its own. `initialize` creates the database,
 * from the SQL file `dumpPath` if given, migrates it and starts the API on a free port; `stop` and
 * `start` keep the port and the data; `dispose` stops the API and drops the database.
 */
export const createTemporaryServer = environmentOverrides => {
  const baseEnvironment = getServerEnvironment();
  const databaseName = `dawabahi_test_${randomBytes(6).toString('hex')}`;
  const env = {
    ...baseEnvironment,
    DATABASE_URL: replaceDatabaseName(baseEnvironment.DATABASE_URL, databaseName),
    ...environmentOverrides,
  };
  let uvicorn;

  const server = {
    environment: env,
    url: null,
    getOutput: () => uvicorn.getOutput(),
    async initialize({ dumpPath } = {}) {
      if (dumpPath) {
        await restoreDatabase(env, dumpPath);
      }
      await prepareDatabase(env);
      server.url = `http://${HOST}:${await findFreePort()}`;
      await server.start();
    },
    async start() {
      uvicorn = startPython(getUvicornArguments(new URL(server.url).port), { env });
      await waitForUrl(`${server.url}/health`, uvicorn);
    },
    async stop() {
      await uvicorn?.stop();
    },
    async dispose() {
      await server.stop();
      await dropDatabase(env);
    },
  };
  return server;
};
