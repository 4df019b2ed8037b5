import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Readable without a prompt, also while the phone is locked, and never restored to another device.
const WRITE_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, { service: key, ...WRITE_OPTIONS });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}".`);
    }
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
