import { createApiClient } from './api/apiClient';
import { createTokenStore } from './api/tokenStore';
import { createReduxStore } from './slices/createReduxStore';
import { sessionExpired } from './slices/session';
import { createStoreFiles } from './sync/storeFiles';

/**
 * Builds the objects that live as long as the app's process.
 *
 * @param {import('./services').Services} services
 */
export const createRuntime = services => {
  const { reduxStore, persistor } = createReduxStore(services.storage);
  const tokenStore = createTokenStore(services.keychain);
  const { api, publicApi } = createApiClient({
    apiUrl: services.config.apiUrl,
    tokenStore,
    onSessionExpired: () => reduxStore.dispatch(sessionExpired()),
  });
  return {
    reduxStore,
    persistor,
    tokenStore,
    api,
    publicApi,
    storeFiles: createStoreFiles(services),
    liveListeners: new Set(),
  };
};
