import { useDispatch } from 'react-redux';

import { getSyncState } from '../../database/syncState';
import { useRuntime } from '../../hooks/useRuntime';
import { throwIfCancelled } from '../../importing/steps';
import { useServices } from '../../services';
import { storeFileOpened } from '../../slices/session';
import { createSyncClient } from '../../sync/syncClient';

/**
 * Returns a function that resolves to the database of another store with its catalogue downloaded.
 * Without a connection, an earlier download serves.
 */
export const useSourceDatabase = () => {
  const dispatch = useDispatch();
  const services = useServices();
  const { api, storeFiles } = useRuntime();

  return async (storeId, { signal }) => {
    const storeFile = await storeFiles.open(storeId);
    dispatch(storeFileOpened(storeId));
    try {
      await createSyncClient({ storeFile, api, services }).synchronize({
        shouldYield: () => true,
        onDownloadProgress: () => throwIfCancelled(signal),
      });
    } catch (error) {
      if (!error.isAxiosError || !(await getSyncState(storeFile.database)).isCatalogueReady) {
        throw error;
      }
    }
    return storeFile.database;
  };
};
