// Fifty busy stores announce changes several times a second.
export const MIN_INTERVAL_MS = 1000;

// A store's last sync time advances without an announcement.
export const MAX_INTERVAL_MS = 60_000;

/**
 * Calls `loadData` now, after each `requestRefresh`, and after `MAX_INTERVAL_MS` without one.
 * Requests during a call, or within `MIN_INTERVAL_MS` after it, merge into one more call.
 */
export const createRefreshLoop = ({ loadData, onData, onError }) => {
  let isBusy = false;
  let isRequested = false;
  let isStopped = false;
  let timer = null;

  const endInterval = () => {
    isBusy = false;
    timer = setTimeout(requestRefresh, isRequested ? 0 : MAX_INTERVAL_MS);
  };

  const createResultHandler = callback => result => {
    if (!isStopped) {
      callback(result);
      timer = setTimeout(endInterval, MIN_INTERVAL_MS);
    }
  };

  function requestRefresh() {
    isRequested = isBusy;
    if (!isBusy && !isStopped) {
      isBusy = true;
      clearTimeout(timer);
      loadData().then(createResultHandler(onData), createResultHandler(onError));
    }
  }

  requestRefresh();
  return {
    requestRefresh,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
};
