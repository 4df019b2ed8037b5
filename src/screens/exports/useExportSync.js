import { useSelector } from 'react-redux';

import { countUnsentRecordChanges } from '../../database/changeQueue';
import { sumValues } from '../../domain/collections';
import { useRequestSync } from '../../hooks/useRequestSync';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../services';
import { selectSession } from '../../slices/session';
import { createSyncClient } from '../../sync/syncClient';

/** Both functions skip the stores that this device has never opened. */
export const useExportSync = () => {
  const services = useServices();
  const { api, storeFiles } = useRuntime();
  const { localStoreIds } = useSelector(selectSession);
  const requestSync = useRequestSync();

  const openStoreFiles = storeIds =>
    Promise.all(storeIds.filter(id => localStoreIds.includes(id)).map(storeFiles.open));

  /** Pushes and pulls, without waiting for history. */
  const syncStores = async storeIds => {
    // The request interrupts a history download, which would otherwise hold the store's sync lock.
    requestSync();
    for (const storeFile of await openStoreFiles(storeIds)) {
      await createSyncClient({ storeFile, api, services }).synchronize({ shouldYield: () => true });
    }
  };

  const countUnsentChanges = async storeIds => {
    const files = await openStoreFiles(storeIds);
    const counts = await Promise.all(files.map(file => countUnsentRecordChanges(file.database)));
    return sumValues(counts);
  };

  return { syncStores, countUnsentChanges };
};
