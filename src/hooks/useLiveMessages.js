import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Calls `listener` with each message of the server's WebSocket: `{type: 'ready'}` after every
 * connection, and `{type: 'changed', storeId, sourceDeviceId}` for any store of the user.
 */
export const useLiveMessages = listener => {
  const { liveListeners } = useRuntime();
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const handleMessage = message => notifyListener(message);
    liveListeners.add(handleMessage);
    return () => liveListeners.delete(handleMessage);
  }, [liveListeners]);
};
