import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getDashboard } from '../../../api/dashboardApi';
import { addDays } from '../../../domain/dates';
import { useApi } from '../../../hooks/useApi';
import { useLiveMessages } from '../../../hooks/useLiveMessages';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useToday } from '../../../hooks/useToday';
import { dashboardLoaded, selectDashboard } from '../../../slices/dashboards';

import { createRefreshLoop } from './refreshLoop';

/**
 * Returns the server's figures for `day` (`today` or `yesterday`), and keeps them current while
 * the screen is focused. After a failed request `error` is set, and `dashboard` is the last answer.
 */
export const useDashboard = day => {
  const api = useApi();
  const dispatch = useDispatch();
  const today = useToday();
  const isFocused = useIsFocused();
  const isOnline = useSelector(state => state.syncStatus.isOnline);
  const dashboard = useSelector(state => selectDashboard(state, day));
  const [error, setError] = useState(null);
  const loopRef = useRef(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const businessDate = day === 'today' ? today : addDays(today, -1);
    loopRef.current = createRefreshLoop({
      loadData: () => getDashboard(api, businessDate),
      onData: data => {
        dispatch(dashboardLoaded({ day, dashboard: data }));
        setError(null);
      },
      onError: setError,
    });
    return loopRef.current.stop;
  }, [api, day, dispatch, isFocused, isOnline, today]);

  const reload = () => loopRef.current?.requestRefresh();
  useLiveMessages(reload);
  useOnForeground(reload);
  return { dashboard, error, reload };
};
