import { getSyncState } from '../database/syncState';

import { useLiveQuery } from './useLiveQuery';

/** True while this device lacks some of the store's older documents. */
export const useIsHistoryDownloading = () =>
  useLiveQuery(async database => (await getSyncState(database)).historyCursor > 0, []).data ??
  false;
