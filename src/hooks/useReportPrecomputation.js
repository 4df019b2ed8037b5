import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { precomputeSalesReports } from '../database/reports/salesReport';

import { useIsHistoryDownloading } from './useIsHistoryDownloading';
import { useIsOwner } from './useIsOwner';
import { useStoreContext } from './useStoreContext';
import { useToday } from './useToday';

const IDLE_DELAY_MS = 5000;

/** Fills the owner's report caches while the screen is idle, and stops when it loses focus. */
export const useReportPrecomputation = () => {
  const { database } = useStoreContext();
  const today = useToday();
  const isOwner = useIsOwner();
  const isHistoryDownloading = useIsHistoryDownloading();

  useFocusEffect(
    useCallback(() => {
      if (!isOwner || isHistoryDownloading) {
        return undefined;
      }
      let isStopped = false;
      const timer = setTimeout(() => {
        // A report repeats the work, and shows its error.
        precomputeSalesReports(database, { today, shouldStop: () => isStopped }).catch(() => {});
      }, IDLE_DELAY_MS);
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    }, [database, isHistoryDownloading, isOwner, today])
  );
};
