import { combineReducers } from '@reduxjs/toolkit';

import { cartsReducer } from './carts';
import { dashboardsReducer } from './dashboards';
import { purchaseDraftsReducer } from './purchaseDrafts';
import { sessionReducer } from './session';
import { settingsReducer } from './settings';
import { syncStatusReducer } from './syncStatus';

export const rootReducer = combineReducers({
  carts: cartsReducer,
  dashboards: dashboardsReducer,
  purchaseDrafts: purchaseDraftsReducer,
  session: sessionReducer,
  settings: settingsReducer,
  syncStatus: syncStatusReducer,
});
