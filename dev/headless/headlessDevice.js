import { createApiClient } from '../../src/api/apiClient';
import { createTokenStore } from '../../src/api/tokenStore';
import { listUnacknowledgedChanges } from '../../src/database/changeQueue';
import { createStoreContext, createStoreFiles } from '../../src/sync/storeFiles';
import { createSyncClient } from '../../src/sync/syncClient';
import { files } from '../standIns/files';
import { createNodeSqlite } from '../standIns/nodeSqlite';
import { createMemoryStorage, createStorageServices } from '../standIns/storage';
import { signIn } from './accounts';

/** Returns `account` as the `user` of a store context. */
export const getContextUser = ({ user, role }) => ({ id: user.id, name: user.name, role });

/**
 * Signs `account` in on a new device without screens. Its store is not downloaded yet.
 *
 * @param {import('./accounts').Account} account
 */
export const createHeadlessDevice = async (apiUrl, account, { deviceName, sqlite }) => {
  const services = {
    ...createStorageServices(createMemoryStorage()),
    config: { apiUrl, deviceName },
    clock: { now: Date.now },
    sqlite,
    files,
  };
  const tokenStore = createTokenStore(services.keychain);
  await tokenStore.saveTokens(await signIn(apiUrl, account));
  const { api } = createApiClient({ apiUrl, tokenStore, onSessionExpired: () => {} });
  const storeFile = await createStoreFiles(services).open(account.storeId);
  return { api, tokenStore, storeFile, syncClient: createSyncClient({ storeFile, api, services }) };
};

/** Signs `account` in on a new device with an in-memory database, and downloads its store. */
export const openHeadlessDevice = async (apiUrl, account, deviceName = 'Back office') => {
  const { api, storeFile, syncClient } = await createHeadlessDevice(apiUrl, account, {
    deviceName,
    sqlite: createNodeSqlite(),
  });

  /** Pushes and pulls. Throws if the server did not apply every change. */
  const synchronize = async () => {
    await syncClient.synchronize();
    const changes = await listUnacknowledgedChanges(storeFile.database);
    if (changes.length > 0) {
      const { type, status, reasonCode, reasonDetail } =
        changes.find(change => change.status === 'failed') ?? changes[0];
      throw new Error(
        `${changes.length} changes were not applied; ${type} is ${status}: ${reasonCode} ${reasonDetail}`
      );
    }
  };

  await synchronize();
  return {
    api,
    context: createStoreContext(storeFile, getContextUser(account)),
    synchronize,
    close: () => storeFile.database.close(),
  };
};

/** Runs `arrange(context)` as `account` on a headless device, syncs, and returns its result. */
export const arrangeStore = async (apiUrl, account, arrange) => {
  const device = await openHeadlessDevice(apiUrl, account);
  try {
    const result = await arrange(device.context);
    await device.synchronize();
    return result;
  } finally {
    await device.close();
  }
};
