import { signIn } from '../../dev/headless/accounts';
import { getContextUser } from '../../dev/headless/headlessDevice';
import { files } from '../../dev/standIns/files';
import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';
import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';
import { createApiClient } from '../../src/api/apiClient';
import { createTokenStore } from '../../src/api/tokenStore';
import { createStoreContext, createStoreFiles } from '../../src/sync/storeFiles';
import { createSyncClient } from '../../src/sync/syncClient';

import { createFaultyAdapter } from './faultyTransport';

export class SimulatedDiskError extends Error {}

/** Wraps `sqlite` so that a write fails when `device.writesUntilFailure` counts down to 0. */
const injectDiskErrors = (sqlite, device) => ({
  ...sqlite,
  openConnection: async fileName => {
    const connection = await sqlite.openConnection(fileName);
    const execute = async (sql, parameters) => {
      if (device.writesUntilFailure !== null && /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql)) {
        device.writesUntilFailure -= 1;
        if (device.writesUntilFailure === 0) {
          device.writesUntilFailure = null;
          throw new SimulatedDiskError(`Simulated failure of: ${sql}`);
        }
      }
      return connection.execute(sql, parameters);
    };
    return { ...connection, execute };
  },
});

/**
 * Returns a signed-in device that runs the app's repositories and sync code without screens. It has
 * not synced yet. Tests set `transport` (see `createFaultyAdapter`), `clockErrorMs` and
 * `writesUntilFailure`. `options.directory` holds the SQLite file and `options.webStorage` the
 * keychain; both are in memory by default.
 */
export const createSimulatedDevice = async (apiUrl, initialAccount, options = {}) => {
  const device = {
    account: initialAccount,
    transport: {},
    clockErrorMs: 0,
    writesUntilFailure: null,
  };
  let services;
  let storeFiles;
  let syncClient;

  const launchApp = async () => {
    device.tokenStore = createTokenStore(services.keychain);
    const { api } = createApiClient({
      apiUrl,
      tokenStore: device.tokenStore,
      onSessionExpired: () => {
        device.isSignedOut = true;
      },
      axiosOptions: {
        adapter: createFaultyAdapter(device.transport),
        params: { limit: options.pageRowCount },
      },
    });
    storeFiles = createStoreFiles(services);
    const storeFile = await storeFiles.open(device.account.storeId);
    syncClient = createSyncClient({ storeFile, api, services });
    device.api = api;
    device.database = storeFile.database;
    device.context = createStoreContext(storeFile, getContextUser(device.account));
  };

  device.close = async () => storeFiles?.close(device.account.storeId);
  device.synchronize = syncOptions => syncClient.synchronize(syncOptions);
  device.restart = async () => {
    await device.close();
    await launchApp();
  };
  device.signIn = async account => {
    await createTokenStore(services.keychain).saveTokens(await signIn(apiUrl, account));
    Object.assign(device, { account, isSignedOut: false });
    await device.restart();
  };
  /** Keeps the SQLite file and loses the keychain, as when a backup is restored to a new phone. */
  device.replaceKeychain = async (webStorage = createMemoryStorage()) => {
    services = { ...services, ...createStorageServices(webStorage) };
    await device.signIn(device.account);
  };
  device.reinstall = async ({ directory, webStorage } = {}) => {
    services = {
      config: { apiUrl, deviceName: 'Simulated phone' },
      clock: { now: () => Date.now() + device.clockErrorMs },
      sqlite: injectDiskErrors(createNodeSqlite(directory), device),
      files,
    };
    await device.replaceKeychain(webStorage);
  };

  await device.reinstall(options);
  return device;
};

/** Returns a device that has downloaded its store. */
export const createSyncedDevice = async (...deviceArguments) => {
  const device = await createSimulatedDevice(...deviceArguments);
  await device.synchronize();
  return device;
};

/** Syncs each device twice, so that each has the changes of all the others. */
export const synchronizeDevices = async devices => {
  for (const device of [...devices, ...devices]) {
    await device.synchronize();
  }
};
