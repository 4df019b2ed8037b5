import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['signalSuccess', 'notificationSuccess'],
  ['signalError', 'notificationError'],
])('%s triggers %s', (methodName, expected) => {
  haptics[methodName]();
  expect(trigger).toHaveBeenLastCalledWith(expected, { enableVibrateFallback: true });
});
