import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../services';
import { syncStatusChanged, syncStopped } from '../slices/syncStatus';
import { createSyncClient } from '../sync/syncClient';
import { startSyncScheduler } from '../sync/syncScheduler';

import { useLiveMessages } from './useLiveMessages';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

/** Syncs `storeFile` while mounted. Returns the function that requests a sync now. */
export const useStoreSync = storeFile => {
  const services = useServices();
  const { api } = useRuntime();
  const dispatch = useDispatch();
  const isOnline = useSelector(state => state.syncStatus.isOnline);
  const schedulerRef = useRef(null);
  const syncClient = useMemo(
    () => createSyncClient({ storeFile, api, services }),
    [api, services, storeFile]
  );
  const requestSync = useCallback(() => schedulerRef.current?.requestSync(), []);

  // Declared before the scheduler's effect, so that mounting does not sync twice.
  useEffect(() => {
    if (isOnline) {
      requestSync();
    }
  }, [isOnline, requestSync]);

  useEffect(() => {
    const scheduler = startSyncScheduler({
      database: storeFile.database,
      syncClient,
      onStatus: status => dispatch(syncStatusChanged(status)),
    });
    schedulerRef.current = scheduler;
    return () => {
      scheduler.stop();
      dispatch(syncStopped());
    };
  }, [dispatch, storeFile, syncClient]);

  useOnForeground(requestSync);
  useLiveMessages(({ type, storeId, sourceDeviceId }) => {
    const isFromOtherDevice =
      storeId === storeFile.storeId && sourceDeviceId !== syncClient.getDeviceId();
    if (type === 'ready' || isFromOtherDevice) {
      requestSync();
    }
  });

  return requestSync;
};
