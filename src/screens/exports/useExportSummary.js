import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { fetchExportSummary } from '../../api/exportApi';
import { useApi } from '../../hooks/useApi';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { selectIsOffline } from '../../slices/syncStatus';

/** Loads the server's summary of the dates, and again on regaining focus or the connection. */
export const useExportSummary = ({ startDate, endDate }) => {
  const api = useApi();
  const { storeId } = useStoreContext();
  const isOffline = useSelector(selectIsOffline);
  const isActive = useIsFocused() && !isOffline;

  const loadSummary = useCallback(async () => {
    const scope = { storeId, startDate, endDate };
    return isActive ? { ...scope, summary: await fetchExportSummary(api, scope) } : null;
  }, [api, endDate, isActive, startDate, storeId]);
  const { data, error, reload } = useAsyncQuery(loadSummary);

  // `data` is the previous period's until the request completes.
  const isCurrent = data?.startDate === startDate && data.endDate === endDate;
  return { summary: isCurrent ? data.summary : undefined, error, reload };
};
