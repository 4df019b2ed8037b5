import { useCallback, useEffect, useState } from 'react';

/**
 * Calls `loadData` on mount, when its identity changes, and on `reload`. The result has the shape
 * of `useLiveQuery`'s, and keeps its `data` while it reloads.
 */
export const useAsyncQuery = loadData => {
  const [result, setResult] = useState({ isLoading: true });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      data => isCurrent && setResult({ data, isLoading: false }),
      error => isCurrent && setResult({ error, isLoading: false })
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, reloadCount]);

  const reload = useCallback(() => {
    setResult(({ data }) => ({ data, isLoading: true }));
    setReloadCount(count => count + 1);
  }, []);

  return { ...result, reload };
};
