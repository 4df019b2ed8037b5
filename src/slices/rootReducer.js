import { combineReducers } from '@reduxjs/toolkit';

import { cartsReducer } from './carts';
import { purchaseDraftsReducer } from './purchaseDrafts';
import { sessionReducer } from './session';
import { settingsReducer } from './settings';
import { syncStatusReducer } from './syncStatus';

export const rootReducer = combineReducers({
  carts: cartsReducer,
  purchaseDrafts: purchaseDraftsReducer,
  session: sessionReducer,
  settings: settingsReducer,
  syncStatus: syncStatusReducer,
});
