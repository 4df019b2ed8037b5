import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const setAndroidVersion = apiLevel => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the result %s as %s', async (result, expected) => {
  check.mockResolvedValue(result);
  await expect(permissions.checkPermission('camera')).resolves.toBe(expected);
});

test('requests BLUETOOTH_CONNECT from Android 12', async () => {
  setAndroidVersion(31);
  await permissions.requestPermission('bluetooth');
  expect(request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});

test('treats Bluetooth as granted before Android 12', async () => {
  setAndroidVersion(30);
  check.mockResolvedValue('unavailable');
  await expect(permissions.checkPermission('bluetooth')).resolves.toBe('granted');
});

test('reads the status of a notification request', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });
  await expect(permissions.requestPermission('notifications')).resolves.toBe('blocked');
});
