import { useEffect, useMemo, useState } from 'react';

import { getStoreProfile } from '../../database/storeProfile';
import { getSyncState } from '../../database/syncState';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RequestSyncContext } from '../../hooks/useRequestSync';
import { useRuntime } from '../../hooks/useRuntime';
import { OpenStoreContext } from '../../hooks/useStoreContext';
import { StoreProfileContext } from '../../hooks/useStoreProfile';
import { useStoreSync } from '../../hooks/useStoreSync';
import { createStoreContext } from '../../sync/storeFiles';

import { FirstDownloadView } from './FirstDownloadView';
import { StartupView } from './StartupView';

/** Returns the store's profile once this device can bill, and null until then. */
const getReadyProfile = async database => {
  const { isCatalogueReady, deviceCode } = await getSyncState(database);
  return isCatalogueReady && deviceCode ? getStoreProfile(database) : null;
};

const SyncedStore = ({ storeFile, storeName, children }) => {
  const requestSync = useStoreSync(storeFile);
  const { data: profile, error, reload } = useLiveQuery(database => getReadyProfile(database), []);

  if (profile === undefined) {
    return <StartupView error={error} onRetry={reload} />;
  }
  if (profile === null) {
    return <FirstDownloadView storeName={storeName} onRetry={requestSync} />;
  }
  return (
    <RequestSyncContext value={requestSync}>
      <StoreProfileContext value={profile}>{children}</StoreProfileContext>
    </RequestSyncContext>
  );
};

/** Opens `store`'s file, keeps it in sync, and renders `children` once the catalogue is there. */
export const StoreGate = ({ user, store, children }) => {
  const { storeFiles } = useRuntime();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ storeFile, error }, setResult] = useState({});

  useEffect(() => {
    storeFiles.open(store.id).then(
      openedFile => setResult({ storeFile: openedFile }),
      openError => setResult({ error: openError })
    );
  }, [attemptCount, store.id, storeFiles]);

  const context = useMemo(
    () =>
      storeFile &&
      createStoreContext(storeFile, { id: user.id, name: user.name, role: store.role }),
    [store.role, storeFile, user.id, user.name]
  );

  if (!context) {
    return <StartupView error={error} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <OpenStoreContext value={context}>
      <SyncedStore storeFile={storeFile} storeName={store.name}>
        {children}
      </SyncedStore>
    </OpenStoreContext>
  );
};
