import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `handler`; a new one would reconfigure the camera. */
export const useStableHandler = handler => {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...args) => handlerRef.current(...args), []);
};
