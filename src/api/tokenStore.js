const KEYCHAIN_KEY = 'tokens';

/** @typedef {{accessToken: string, refreshToken: string}} Tokens */

/** Keeps the session's tokens in the keychain, and a copy in memory. */
export const createTokenStore = keychain => {
  let cachedTokens;
  return {
    /** @returns {Promise<Tokens|null>} */
    getTokens: async () => {
      if (cachedTokens === undefined) {
        const storedTokens = JSON.parse(await keychain.getSecret(KEYCHAIN_KEY));
        // A sign-in or sign-out during the read has set the newer value.
        cachedTokens = cachedTokens === undefined ? storedTokens : cachedTokens;
      }
      return cachedTokens;
    },
    saveTokens: async ({ accessToken, refreshToken }) => {
      cachedTokens = { accessToken, refreshToken };
      await keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(cachedTokens));
    },
    clearTokens: async () => {
      cachedTokens = null;
      await keychain.removeSecret(KEYCHAIN_KEY);
    },
  };
};
