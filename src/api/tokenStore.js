const KEYCHAIN_KEY = 'tokens';

/** @typedef {{accessToken: string, refreshToken: string}} Tokens */

/** Keeps the session's tokens in the keychain, and a copy in memory. */
export const createTokenStore = keychain => {
  let cachedTokens;
  let sessionNumber = 0;
  const storeTokens = async ({ accessToken, refreshToken }) => {
    cachedTokens = { accessToken, refreshToken };
    await keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(cachedTokens));
  };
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
    /** Changes at every sign-in and sign-out, but not at a refresh. */
    getSessionNumber: () => sessionNumber,
    saveTokens: tokens => {
      sessionNumber += 1;
      return storeTokens(tokens);
    },
    saveRefreshedTokens: storeTokens,
    clearTokens: async () => {
      sessionNumber += 1;
      cachedTokens = null;
      await keychain.removeSecret(KEYCHAIN_KEY);
    },
  };
};
