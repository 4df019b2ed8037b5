import { useEffect, useState } from 'react';

const READ_TIMEOUT_MS = 8000;

/** True once `isWaiting` has stayed true for READ_TIMEOUT_MS. */
export const useHasTimedOut = isWaiting => {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = isWaiting ? setTimeout(() => setHasTimedOut(true), READ_TIMEOUT_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);
  return hasTimedOut;
};
