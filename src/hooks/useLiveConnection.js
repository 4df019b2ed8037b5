import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { openLiveConnection } from '../api/liveConnection';
import { useServices } from '../services';
import { accountRefreshed, selectStores, selectUser } from '../slices/session';

import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

/** Keeps the WebSocket open while a user is signed in and the device is online. */
export const useLiveConnection = () => {
  const { config } = useServices();
  const { api, tokenStore, liveListeners } = useRuntime();
  const dispatch = useDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const isOnline = useSelector(state => state.syncStatus.isOnline);
  // The server fixes a socket's stores when it connects.
  const storeCount = useSelector(state => selectStores(state).length);
  const connectionRef = useRef(null);

  useEffect(() => {
    if (!userId || !isOnline) {
      return undefined;
    }
    let isCurrent = true;
    const connection = openLiveConnection({
      apiUrl: config.apiUrl,
      // Any request renews an expired token; this one also brings the user's current stores.
      getAccessToken: async () => {
        const { data } = await api.get('/account');
        if (isCurrent) {
          dispatch(accountRefreshed(data));
        }
        return (await tokenStore.getTokens()).accessToken;
      },
      onMessage: message => liveListeners.forEach(listener => listener(message)),
    });
    connectionRef.current = connection;
    return () => {
      isCurrent = false;
      connectionRef.current = null;
      connection.close();
    };
  }, [api, config, dispatch, isOnline, liveListeners, storeCount, tokenStore, userId]);

  useOnForeground(() => connectionRef.current?.connect());
};
