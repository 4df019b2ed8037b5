import { getBackoffDelay } from './backoff';

/**
 * Keeps a WebSocket to the server open. `onMessage` receives `{type: 'ready'}` after each
 * connection and `{type: 'changed', storeId, sourceDeviceId}` when a store has changes.
 * `getAccessToken` must resolve to an unexpired token.
 */
export const openLiveConnection = ({ apiUrl, getAccessToken, onMessage }) => {
  let socket = null;
  let retryTimer = null;
  let failureCount = 0;
  let isConnecting = false;
  let isClosed = false;

  const scheduleReconnect = () => {
    socket = null;
    failureCount += 1;
    if (!isClosed) {
      retryTimer = setTimeout(connect, getBackoffDelay(failureCount));
    }
  };

  const openSocket = accessToken => {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = event => {
      failureCount = 0;
      onMessage(JSON.parse(event.data));
    };
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = scheduleReconnect;
  };

  async function connect() {
    if (socket || isConnecting) {
      return;
    }
    clearTimeout(retryTimer);
    isConnecting = true;
    try {
      const accessToken = await getAccessToken();
      if (!isClosed) {
        openSocket(accessToken);
      }
    } catch {
      scheduleReconnect();
    } finally {
      isConnecting = false;
    }
  }

  connect();
  return {
    /** Connects now, unless a socket is open. */
    connect,
    close: () => {
      isClosed = true;
      clearTimeout(retryTimer);
      socket?.close();
    },
  };
};
