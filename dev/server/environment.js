import path from 'node:path';

export const HOST = '127.0.0.1';
export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

// Without a user in the URL, PostgreSQL's client takes PGUSER or the operating system's user.
const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: `postgresql://${HOST}:5432/dawabahi_dev`,
  REDIS_URL: `redis://${HOST}:6379/0`,
  LOG_LEVEL: 'WARNING',
  PYTHONUNBUFFERED: '1',
  SECRET_KEY: 'development-only-signing-secret-never-deploy',
};

/** Returns the process environment with localhost defaults for the server's settings. */
export const getServerEnvironment = () => ({ ...DEFAULT_ENVIRONMENT, ...process.env });

export const replaceDatabaseName = (databaseUrl, databaseName) => {
  if (!URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a URL, but is "${databaseUrl}"`);
  }
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
};
