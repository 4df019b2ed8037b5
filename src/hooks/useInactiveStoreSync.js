import { useSelector } from 'react-redux';

import { countUnacknowledgedChanges } from '../database/changeQueue';
import { useServices } from '../services';
import { selectSession } from '../slices/session';
import { createSyncClient } from '../sync/syncClient';

import { useLiveMessages } from './useLiveMessages';
import { useRuntime } from './useRuntime';

/** After each connection to the server, uploads what the user saved in their other stores. */
export const useInactiveStoreSync = () => {
  const services = useServices();
  const { api, storeFiles } = useRuntime();
  const { stores, activeStoreId, localStoreIds } = useSelector(selectSession);

  const uploadUnsentChanges = async storeId => {
    const storeFile = await storeFiles.open(storeId);
    const { unsentCount } = await countUnacknowledgedChanges(storeFile.database);
    if (unsentCount > 0) {
      await createSyncClient({ storeFile, api, services }).synchronize({ shouldYield: () => true });
    }
  };

  useLiveMessages(({ type }) => {
    if (type === 'ready') {
      const inactiveStoreIds = stores
        .map(store => store.id)
        .filter(storeId => storeId !== activeStoreId && localStoreIds.includes(storeId));
      // A failed upload stays queued for the next connection.
      Promise.allSettled(inactiveStoreIds.map(uploadUnsentChanges));
    }
  });
};
