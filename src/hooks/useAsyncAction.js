import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useToast } from '../widgets/overlays/feedbackContexts';

/**
 * Returns `[run, isRunning]`. `run` is stable, calls `action` with its arguments and resolves to
 * the result. It does nothing while an earlier call is pending, even before the next render. An
 * error goes to `onError`, or is shown as a toast.
 */
export const useAsyncAction = (action, { onError } = {}) => {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isPendingRef = useRef(false);

  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { action, handleError: onError ?? showError };
  });

  const run = useCallback(async (...args) => {
    if (isPendingRef.current) {
      return undefined;
    }
    isPendingRef.current = true;
    setIsRunning(true);
    try {
      return await handlersRef.current.action(...args);
    } catch (error) {
      handlersRef.current.handleError(error);
      return undefined;
    } finally {
      isPendingRef.current = false;
      setIsRunning(false);
    }
  }, []);

  return [run, isRunning];
};
