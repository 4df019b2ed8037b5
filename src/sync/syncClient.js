import { getResponseStatus } from '../api/responseErrors';

import { downloadLogo, uploadPendingFiles } from './fileTransfer';
import { pullChanges, pullHistory } from './pull';
import { MAX_BATCH_LENGTH, deleteExpiredChanges, pushChanges } from './push';
import { registerDevice } from './registration';

// The server's answer when it does not know this epoch or this device.
const CONFLICT = 409;

/**
 * Returns the sync operations of one signed-in user on one store.
 *
 * @param {object} options
 * @param {import('./storeFiles').StoreFile} options.storeFile
 * @param {import('axios').AxiosInstance} options.api
 * @param {Pick<import('../services').Services, 'config'|'files'>} options.services
 */
export const createSyncClient = ({ storeFile, api, services }) => {
  const { storeId, database, clock, runExclusively } = storeFile;
  const baseSession = {
    storeId,
    database,
    clock,
    api,
    files: services.files,
    deviceName: services.config.deviceName,
    throttle: { maxBatchLength: MAX_BATCH_LENGTH },
  };
  let scope = null;

  const runSteps = async options => {
    if (!scope) {
      scope = await registerDevice(baseSession);
      await deleteExpiredChanges(baseSession);
    }
    const session = { ...baseSession, scope, shouldYield: () => false, ...options };
    await pushChanges(session);
    await pullChanges(session);
    session.onUpToDate?.();
    await downloadLogo(session);
    await pullHistory(session);
    await uploadPendingFiles(session);
  };

  return {
    getDeviceId: () => scope?.deviceId,

    /**
     * Pushes, pulls, then transfers history and files. A failed push rejects before the pull, so
     * a pull never overlaps a change whose result is unknown.
     *
     * @param {object} [options]
     * @param {() => boolean} [options.shouldYield] True ends the history and file transfers early.
     * @param {(fraction: number) => void} [options.onDownloadProgress]
     * @param {() => void} [options.onUpToDate] Called before the history and file transfers.
     */
    synchronize: options =>
      runExclusively(async () => {
        try {
          await runSteps(options);
        } catch (error) {
          if (getResponseStatus(error) !== CONFLICT) {
            throw error;
          }
          scope = null;
          await runSteps(options);
        }
      }),
  };
};
