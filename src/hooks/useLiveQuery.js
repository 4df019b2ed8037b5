import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { observeQuery } from '../database/observeQuery';

import { useStoreContext } from './useStoreContext';

/** A commit that leaves a result equal keeps the previous state, so nothing re-renders. */
const mergeResult = (state, data) =>
  !state.isLoading && !state.error && JSON.stringify(state.data) === JSON.stringify(data)
    ? state
    : { data, error: null, isLoading: false };

/**
 * Runs `runQuery(database)` now, when `dependencies` change, and after every commit. A screen that
 * is not focused catches up when it regains focus. `data` is plain JSON data; it is undefined
 * until the first result, and then keeps the last result while the next one loads.
 */
export const useLiveQuery = (runQuery, dependencies) => {
  const { database } = useStoreContext();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState({ data: undefined, error: null, isLoading: true });
  const observerRef = useRef(null);

  useEffect(() => {
    const observer = observeQuery(database, runQuery, {
      isPaused: () => navigation?.isFocused() === false,
      onData: data => setState(current => mergeResult(current, data)),
      onError: error => setState(current => ({ ...current, error, isLoading: false })),
    });
    observerRef.current = observer;
    const removeFocusListener = navigation?.addListener('focus', observer.resume);
    return () => {
      observer.stop();
      removeFocusListener?.();
    };
    // ESLint checks `dependencies` against `runQuery` where this hook is called.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [database, navigation, ...dependencies]);

  const reload = useCallback(() => observerRef.current.refresh(), []);
  return { ...state, reload };
};
