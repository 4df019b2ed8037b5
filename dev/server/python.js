import fs from 'node:fs';
import path from 'node:path';
import { HOST, SERVER_DIRECTORY } from './environment';
import { startProcess, waitForSuccess } from './processes';

const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const MANAGE_SERVICES_PATH = path.join(__dirname, 'manage_services.py');

/** Starts the server's Python in server/. `options` are those of `startProcess`. */
export const startPython = (args, options) => {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error(
      `Python is missing at ${PYTHON_PATH}. Install the server's packages as the README describes.`
    );
  }
  return startProcess(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, ...options });
};

export const runPython = (args, env) => waitForSuccess(startPython(args, { env }));

/** Checks Redis, creates the database at `env.DATABASE_URL` if it is missing, and migrates it. */
export const prepareDatabase = async env => {
  await runPython([MANAGE_SERVICES_PATH, 'check-redis', 'create-database'], env);
  await runPython(['-m', 'alembic', 'upgrade', 'head'], env);
};

/** Creates the database at `env.DATABASE_URL` from the SQL file at `dumpPath`. */
export const restoreDatabase = async (env, dumpPath) => {
  await runPython([MANAGE_SERVICES_PATH, 'create-database'], env);
  const args = ['--set', 'ON_ERROR_STOP=1', '--file', dumpPath, env.DATABASE_URL];
  await waitForSuccess(startProcess('psql', args, { env }));
};

export const dropDatabase = env => runPython([MANAGE_SERVICES_PATH, 'drop-database'], env);

export const getUvicornArguments = port => [
  ...['-m', 'uvicorn', 'dawabahi.main:app'],
  ...['--host', HOST, '--port', String(port), '--log-level', 'warning'],
  // A seeder blocks Node's event loop, which then misses that an idle connection was closed.
  ...['--timeout-keep-alive', '600'],
];
