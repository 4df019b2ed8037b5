import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = {
  /** @type {{id: string, name: string, phone: string|null, email: string|null}|null} */
  user: null,
  /** @type {Array<{id: string, name: string, role: 'owner'|'staff'}>} */
  stores: [],
  activeStoreId: null,
  // The stores that have a SQLite file on this device. Like the files, it outlives sign-out.
  localStoreIds: [],
  // True after the server ended the session, so that Sign in can say why it is showing.
  isExpired: false,
};

const addLocalStore = (state, storeId) => {
  if (storeId && !state.localStoreIds.includes(storeId)) {
    state.localStoreIds.push(storeId);
  }
};

const activateStore = (state, storeId) => {
  state.activeStoreId = storeId;
  addLocalStore(state, storeId);
};

const loadAccount = (state, { user, stores }) => {
  state.user = user;
  state.stores = stores;
  const activeStore = stores.find(store => store.id === state.activeStoreId) ?? stores[0];
  activateStore(state, activeStore?.id ?? null);
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    signedIn: (state, { payload }) => {
      loadAccount(state, payload);
      state.isExpired = false;
    },
    accountRefreshed: (state, { payload }) => {
      if (state.user?.id === payload.user.id) {
        loadAccount(state, payload);
      }
    },
    signedOut: state => ({ ...state, user: null, stores: [] }),
    sessionExpired: state =>
      state.user ? { ...state, user: null, stores: [], isExpired: true } : state,
    storeAdded: (state, { payload: addedStore }) => {
      state.stores = [...state.stores.filter(store => store.id !== addedStore.id), addedStore];
      activateStore(state, addedStore.id);
    },
    storeSelected: (state, { payload: storeId }) => activateStore(state, storeId),
    storeRenamed: (state, { payload: { id, name } }) => {
      state.stores = state.stores.map(store => (store.id === id ? { ...store, name } : store));
    },
    storeFileOpened: (state, { payload: storeId }) => addLocalStore(state, storeId),
    storeFileRemoved: (state, { payload: storeId }) => {
      state.localStoreIds = state.localStoreIds.filter(id => id !== storeId);
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  signedIn,
  accountRefreshed,
  signedOut,
  sessionExpired,
  storeAdded,
  storeSelected,
  storeRenamed,
  storeFileOpened,
  storeFileRemoved,
} = sessionSlice.actions;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
export const selectStores = state => state.session.stores;
export const selectActiveStore = ({ session }) =>
  session.stores.find(store => store.id === session.activeStoreId) ?? null;
