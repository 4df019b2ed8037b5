import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import { rootReducer } from './rootReducer';

/** Returns the Redux store. Every slice but `syncStatus` is kept in `storage`. */
export const createReduxStore = storage => {
  const persistConfig = {
    key: 'root',
    version: 1,
    storage,
    blacklist: ['syncStatus'],
    // After a timeout, redux-persist would overwrite the stored state with the initial one.
    timeout: 0,
  };
  const reduxStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], ignoreState: true },
      }),
  });
  return { reduxStore, persistor: persistStore(reduxStore) };
};
