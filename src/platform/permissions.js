import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

const NATIVE_PERMISSIONS = {
  camera: { android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA },
  bluetooth: { android: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT, ios: PERMISSIONS.IOS.BLUETOOTH },
};

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

// Before Android 12 Bluetooth is an install-time permission, which the library calls unavailable.
const isGrantedAtInstall = name =>
  name === 'bluetooth' && Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;

const resolveStatus = async (name, queryPermission, queryNotifications) => {
  if (isGrantedAtInstall(name)) {
    return 'granted';
  }
  const result =
    name === 'notifications'
      ? (await queryNotifications()).status
      : await queryPermission(NATIVE_PERMISSIONS[name][Platform.OS]);
  return STATUS_BY_RESULT[result];
};

export const permissions = {
  /** Android reports `blocked` only from `requestPermission`; a check reports it as `denied`. */
  checkPermission: name => resolveStatus(name, check, checkNotifications),
  requestPermission: name =>
    resolveStatus(name, request, () => requestNotifications(['alert', 'sound'])),
  openSettings: () => openSettings('application'),
};
