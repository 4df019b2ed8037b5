import { createSlice } from '@reduxjs/toolkit';

const STORE_STATUS = {
  isSyncing: false,
  // Why the last attempt failed: `unreachable`, `server_error`, `device_error` or an API code.
  errorCode: null,
  unsentCount: 0,
  failedCount: 0,
  downloadProgress: 0,
};

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: { isOnline: true, ...STORE_STATUS },
  reducers: {
    syncStatusChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
    syncStopped: state => ({ ...state, ...STORE_STATUS }),
  },
});

export const syncStatusReducer = syncStatusSlice.reducer;
export const { syncStatusChanged, syncStopped } = syncStatusSlice.actions;

export const selectSyncStatus = state => state.syncStatus;

/** True without a network, and when the network does not reach the server. */
export const selectIsOffline = ({ syncStatus }) =>
  !syncStatus.isOnline || syncStatus.errorCode === 'unreachable';

/** @returns {'attention'|'offline'|'syncing'|'synced'} */
export const selectSyncSummary = state => {
  const { errorCode, failedCount, unsentCount } = state.syncStatus;
  if (failedCount > 0) {
    return 'attention';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (errorCode) {
    return 'attention';
  }
  return unsentCount > 0 ? 'syncing' : 'synced';
};
