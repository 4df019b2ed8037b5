import axios from 'axios';

import { getResponseStatus } from './responseErrors';

export const REQUEST_TIMEOUT_MS = 15_000;

const UNAUTHORIZED = 401;

/**
 * Returns two axios instances. `api` sends the access token; after a 401 it refreshes the tokens
 * once and repeats the request, and if that is refused too it ends the session. `publicApi` sends
 * no token. `axiosOptions` overrides the defaults of both.
 */
export const createApiClient = ({ apiUrl, tokenStore, onSessionExpired, axiosOptions }) => {
  const options = { baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, ...axiosOptions };
  const publicApi = axios.create(options);
  const api = axios.create(options);
  let activeRefresh = null;

  // A response can arrive after a refresh, a sign-out or another user's sign-in.
  const isCurrent = async tokens => (await tokenStore.getTokens()) === tokens;

  const expireSession = async tokens => {
    if (await isCurrent(tokens)) {
      await tokenStore.clearTokens();
      onSessionExpired();
    }
  };

  const refreshTokens = async tokens => {
    try {
      const { data } = await publicApi.post('/auth/refresh', { refreshToken: tokens.refreshToken });
      if (await isCurrent(tokens)) {
        await tokenStore.saveRefreshedTokens(data);
      }
    } catch (error) {
      if (getResponseStatus(error) === UNAUTHORIZED) {
        await expireSession(tokens);
      }
      throw error;
    } finally {
      activeRefresh = null;
    }
  };

  api.interceptors.request.use(async config => {
    const tokens = await tokenStore.getTokens();
    config.getSentTokens = () => tokens;
    config.sessionNumber = tokenStore.getSessionNumber();
    if (tokens) {
      config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    }
    return config;
  });

  api.interceptors.response.use(undefined, async error => {
    if (getResponseStatus(error) !== UNAUTHORIZED) {
      throw error;
    }
    const tokens = error.config.getSentTokens();
    if (!tokens || error.config.isRetry) {
      await expireSession(tokens);
      throw error;
    }
    if (await isCurrent(tokens)) {
      activeRefresh ??= refreshTokens(tokens);
      await activeRefresh;
    }
    // One user's request must not be repeated with the token of the next.
    if (error.config.sessionNumber !== tokenStore.getSessionNumber()) {
      throw error;
    }
    return api.request({ ...error.config, isRetry: true });
  });

  return { api, publicApi };
};
