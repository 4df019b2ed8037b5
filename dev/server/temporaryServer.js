import { randomBytes } from 'node:crypto';
import { getServerEnvironment, HOST, replaceUrlPath } from './environment';
import { findFreePort, waitForUrl } from './processes';
import { dropDatabase, getUvicornArguments, prepareDatabase, startPython } from './python';

// `npm run dev` uses Redis database 0, and its worker must not take the tests' jobs.
const TEST_REDIS_DATABASE = '1';

/**
 * Starts the real API on a free port with a new PostgreSQL database. `stop` and `start` keep the
 * port and the data; `dispose` stops the process and drops the database.
 */
export const startTemporaryServer = async (environmentOverrides = {}) => {
  const baseEnvironment = getServerEnvironment();
  const databaseName = `dawabahi_test_${randomBytes(6).toString('hex')}`;
  const env = {
    ...baseEnvironment,
    DATABASE_URL: replaceUrlPath(baseEnvironment, 'DATABASE_URL', databaseName),
    REDIS_URL: replaceUrlPath(baseEnvironment, 'REDIS_URL', TEST_REDIS_DATABASE),
    ...environmentOverrides,
  };
  let uvicorn;
  let port;

  const server = {
    environment: env,
    get url() {
      return `http://${HOST}:${port}`;
    },
    getOutput: () => uvicorn.getOutput(),
    async start() {
      port ??= await findFreePort();
      uvicorn = startPython(getUvicornArguments(port), { env });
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

  try {
    await prepareDatabase(env);
    await server.start();
  } catch (error) {
    // Dropping fails too when PostgreSQL is the cause; the first error explains more.
    await Promise.allSettled([server.dispose()]);
    throw error;
  }
  return server;
};
