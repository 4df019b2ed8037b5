import { Platform } from 'react-native';

const getDeviceName = () => {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
};

/** Returns `services.config`. `babel.config.js` restricts `apiUrl` to HTTPS in release bundles. */
export const createConfig = apiUrl => {
  if (!/^https?:\/\/[^/]/i.test(apiUrl)) {
    throw new Error(
      `DAWABAHI_API_URL must be an HTTP or HTTPS URL when Metro starts; received ${apiUrl}.`
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), deviceName: getDeviceName() };
};
