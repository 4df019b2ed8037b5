import { useEffect, useState } from 'react';

import { getBusinessDate } from '../domain/dates';

import { useOnForeground } from './useOnForeground';
import { useStoreContext } from './useStoreContext';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the current business date, and re-renders when it changes. */
export const useToday = () => {
  const { clock } = useStoreContext();
  const [today, setToday] = useState(() => getBusinessDate(clock.now()));

  useOnForeground(() => setToday(getBusinessDate(clock.now())));
  useEffect(() => {
    const timer = setInterval(() => setToday(getBusinessDate(clock.now())), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return today;
};
