import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(nativeListener => nativeListener({ isConnected }));
  network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);
  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});
