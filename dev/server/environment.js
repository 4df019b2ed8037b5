import path from 'node:path';

export const HOST = '127.0.0.1';
export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

// Without a user in the URL, PostgreSQL's client takes PGUSER or the operating system's user.
const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: `postgresql://${HOST}:5432/dawabahi_dev`,
  REDIS_URL: `redis://${HOST}:6379/0`,
  SECRET_KEY: 'development-only-signing-secret-never-deploy',
};

/** Returns the process environment with localhost defaults for the server's settings. */
export const getServerEnvironment = () => ({ ...DEFAULT_ENVIRONMENT, ...process.env });

/** Returns `environment[name]`, a URL, with its path replaced by `pathName`. */
export const replaceUrlPath = (environment, name, pathName) => {
  if (!URL.canParse(environment[name])) {
    throw new Error(`${name} must be a URL, but is "${environment[name]}"`);
  }
  const url = new URL(environment[name]);
  url.pathname = pathName;
  return url.href;
};
