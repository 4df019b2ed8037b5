import { useMemo } from 'react';

import { addDays } from '../../domain/dates';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useToday } from '../../hooks/useToday';

/** Returns the last expiry that counts as soon: by the store's setting, or `dayCount` if later. */
export const useAlertDate = (dayCount = 0) => {
  const today = useToday();
  const { expiryAlertDays } = useStoreProfile();
  return useMemo(
    () => addDays(today, Math.max(expiryAlertDays, dayCount)),
    [dayCount, expiryAlertDays, today]
  );
};
