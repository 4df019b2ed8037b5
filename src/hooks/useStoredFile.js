import { useEffect } from 'react';

import { getFileDataUri } from '../database/files';
import { downloadFile } from '../sync/fileTransfer';

import { useApi } from './useApi';
import { useLiveQuery } from './useLiveQuery';
import { useStoreContext } from './useStoreContext';

/**
 * Returns a logo or bill photo as a `data:` URI, and downloads it if this device lacks it. The
 * result is undefined while loading, and null without a `fileId` or while the file is unavailable.
 */
export const useStoredFile = fileId => {
  const api = useApi();
  const { database, storeId } = useStoreContext();
  const { data } = useLiveQuery(
    async storeDatabase => (fileId ? getFileDataUri(storeDatabase, fileId) : null),
    [fileId]
  );

  useEffect(() => {
    if (fileId) {
      // Offline, the result stays null.
      downloadFile({ api, database, storeId }, fileId).catch(() => {});
    }
  }, [api, database, fileId, storeId]);

  return data;
};
