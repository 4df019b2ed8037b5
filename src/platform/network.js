import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a third-party host; the app's own requests test the server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null while unknown, which must not block a sync attempt.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
