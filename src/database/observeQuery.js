/**
 * Runs `runQuery(database)` now and after each commit, one run at a time. While `isPaused`
 * returns true, commits are only noted; `resume` then catches up.
 */
export const observeQuery = (database, runQuery, { isPaused = () => false, onData, onError }) => {
  let isStale = false;
  let isRunning = false;
  let isStopped = false;

  const refresh = async () => {
    isStale = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStale && !isStopped) {
      isStale = false;
      try {
        const data = await runQuery(database);
        if (!isStopped) {
          onData(data);
        }
      } catch (error) {
        if (!isStopped) {
          onError(error);
        }
      }
    }
    isRunning = false;
  };

  const unsubscribe = database.subscribe(() => {
    if (isPaused()) {
      isStale = true;
    } else {
      refresh();
    }
  });
  refresh();

  return {
    refresh,
    resume: () => isStale && refresh(),
    stop: () => {
      isStopped = true;
      unsubscribe();
    },
  };
};
