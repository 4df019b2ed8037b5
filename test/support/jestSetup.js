import NodeWebSocket from 'ws';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

/** `ws` throws on an unhandled error event; React Native's WebSocket only closes. */
global.WebSocket = class extends NodeWebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => {});
  }
};
