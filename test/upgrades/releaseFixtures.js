import path from 'node:path';

export const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');

/** Returns the paths of what one release stored on a phone and on the server. */
export const getReleasePaths = version => {
  const directory = path.join(RELEASES_DIRECTORY, version);
  return {
    directory,
    sqliteDirectory: path.join(directory, 'sqlite'),
    devicePath: path.join(directory, 'device.json'),
    dumpPath: path.join(directory, 'server.sql'),
  };
};
