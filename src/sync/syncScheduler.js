import { getBackoffDelay } from '../api/backoff';
import { getResponseCode, getResponseStatus, isConnectionError } from '../api/responseErrors';
import { countUnacknowledgedChanges } from '../database/changeQueue';

// Covers a live message that was lost, or a WebSocket that died without a close event.
const POLL_INTERVAL_MS = 60_000;

const getErrorCode = error => {
  if (isConnectionError(error)) {
    return 'unreachable';
  }
  return getResponseCode(error) ?? (getResponseStatus(error) ? 'server_error' : 'device_error');
};

/**
 * Syncs after every local change, on `requestSync` and on a timer, and retries with backoff.
 * `onStatus` receives the changed fields of the `syncStatus` slice.
 */
export const startSyncScheduler = ({ database, syncClient, onStatus }) => {
  let timer = null;
  let failureCount = 0;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;

  const reportStatus = status => {
    if (!isStopped) {
      onStatus(status);
    }
  };

  const runOnce = async () => {
    reportStatus({ isSyncing: true });
    try {
      await syncClient.synchronize({
        shouldYield: () => isRequested || isStopped,
        onDownloadProgress: downloadProgress => reportStatus({ downloadProgress }),
        onUpToDate: () => reportStatus({ errorCode: null }),
      });
      failureCount = 0;
      reportStatus({ isSyncing: false });
    } catch (error) {
      failureCount += 1;
      reportStatus({ isSyncing: false, errorCode: getErrorCode(error) });
    }
  };

  const requestSync = async () => {
    isRequested = true;
    if (isRunning) {
      return;
    }
    clearTimeout(timer);
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      await runOnce();
    }
    isRunning = false;
    if (!isStopped) {
      const delayMs = failureCount > 0 ? getBackoffDelay(failureCount) : POLL_INTERVAL_MS;
      timer = setTimeout(requestSync, delayMs);
    }
  };

  // Waiting changes count too: each sync makes them pending again, which must not start another.
  let previousSendableCount = 0;
  const reportQueue = async () => {
    const counts = await countUnacknowledgedChanges(database);
    reportStatus(counts);
    const sendableCount = counts.unsentCount - counts.failedCount;
    const hasNewChanges = sendableCount > previousSendableCount;
    previousSendableCount = sendableCount;
    if (hasNewChanges) {
      requestSync();
    }
  };

  const unsubscribe = database.subscribe(reportQueue);
  reportQueue();
  requestSync();

  return {
    requestSync,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
};
