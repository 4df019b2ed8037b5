import { openDatabase } from '../database/database';
import { getSyncState, updateSyncState } from '../database/syncState';
import { createId } from '../domain/ids';
import { createSerialQueue } from '../domain/serialQueue';

const INSTALLATION_ID_KEY = 'installationId';

const getFileName = storeId => `store-${storeId}.sqlite`;

const loadInstallationId = async keychain => {
  const storedId = await keychain.getSecret(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = createId();
  await keychain.setSecret(INSTALLATION_ID_KEY, installationId);
  return installationId;
};

const createCorrectedClock = (deviceClock, { clockOffsetMs, lastSyncedAt }) => {
  let offsetMs = clockOffsetMs;
  // A flat battery can reset the device's clock by years, but this time has certainly passed.
  let lastServerTime = lastSyncedAt ?? 0;
  return {
    now: () => Math.max(deviceClock.now() + offsetMs, lastServerTime),
    /** Returns the new offset from the device's clock. */
    setServerTime: serverTime => {
      lastServerTime = serverTime;
      offsetMs = serverTime - deviceClock.now();
      return offsetMs;
    },
  };
};

/**
 * @typedef {object} StoreFile
 * @property {string} storeId
 * @property {import('../database/database').Database} database
 * @property {ReturnType<typeof createCorrectedClock>} clock
 * @property {ReturnType<typeof createSerialQueue>} runExclusively Lets one sync run at a time.
 */

const openStoreFile = async (services, storeId) => {
  const installationId = await loadInstallationId(services.keychain);
  const database = await openDatabase(services.sqlite, getFileName(storeId));
  const state = await getSyncState(database);
  // A new file, or one copied from another phone, must not continue that phone's bill numbers.
  if (state.installationId !== installationId) {
    await updateSyncState(database, { installationId, deviceId: createId(), deviceCode: null });
  }
  return {
    storeId,
    database,
    clock: createCorrectedClock(services.clock, state),
    runExclusively: createSerialQueue(),
  };
};

/** Opens each store's SQLite file once. A file outlives sign-out, with its unsent changes. */
export const createStoreFiles = services => {
  const enqueue = createSerialQueue();
  const openFiles = new Map();

  const closeFile = async storeId => {
    await openFiles.get(storeId)?.database.close();
    openFiles.delete(storeId);
  };

  return {
    /** @returns {Promise<StoreFile>} */
    open: storeId =>
      enqueue(async () => {
        if (!openFiles.has(storeId)) {
          openFiles.set(storeId, await openStoreFile(services, storeId));
        }
        return openFiles.get(storeId);
      }),
    close: storeId => enqueue(() => closeFile(storeId)),
    remove: storeId =>
      enqueue(async () => {
        await closeFile(storeId);
        await services.sqlite.deleteDatabase(getFileName(storeId));
      }),
  };
};

/** @returns {import('../database/changes').StoreContext} */
export const createStoreContext = ({ storeId, database, clock }, user) => ({
  storeId,
  database,
  clock,
  user,
});
