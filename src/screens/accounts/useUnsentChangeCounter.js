import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { countUnacknowledgedChanges } from '../../database/changeQueue';
import { useRuntime } from '../../hooks/useRuntime';
import { selectSession } from '../../slices/session';

/** Returns the function that counts the unsent changes of `storeIds`, by default of every store file. */
export const useUnsentChangeCounter = () => {
  const { storeFiles } = useRuntime();
  const { localStoreIds } = useSelector(selectSession);

  return useCallback(
    async (storeIds = localStoreIds) => {
      let totalCount = 0;
      for (const storeId of storeIds) {
        const { database } = await storeFiles.open(storeId);
        totalCount += (await countUnacknowledgedChanges(database)).unsentCount;
      }
      return totalCount;
    },
    [localStoreIds, storeFiles]
  );
};
