const KEYCHAIN_KEY_PREFIX = 'keychain:';

/** Creates an in-memory Web Storage object for `createStorageServices`. */
export const createMemoryStorage = () => {
  const valuesByKey = new Map();
  return {
    listEntries: () => [...valuesByKey],
    getItem: key => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
    removeItem: key => valuesByKey.delete(key),
  };
};

/** Implements `services.storage` and `services.keychain` on a Web Storage object. */
export const createStorageServices = webStorage => {
  const storage = {
    getItem: async key => webStorage.getItem(key),
    async setItem(key, value) {
      webStorage.setItem(key, value);
    },
    async removeItem(key) {
      webStorage.removeItem(key);
    },
  };
  const keychain = {
    getSecret: key => storage.getItem(KEYCHAIN_KEY_PREFIX + key),
    setSecret: (key, value) => storage.setItem(KEYCHAIN_KEY_PREFIX + key, value),
    removeSecret: key => storage.removeItem(KEYCHAIN_KEY_PREFIX + key),
  };
  return { storage, keychain };
};
