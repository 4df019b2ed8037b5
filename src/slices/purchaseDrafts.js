import { createSlice } from '@reduxjs/toolkit';

// The state maps a store id to its unfinished purchases by id. A new draft never replaces another.

const NO_DRAFTS = {};

const purchaseDraftsSlice = createSlice({
  name: 'purchaseDrafts',
  initialState: {},
  reducers: {
    purchaseDraftSaved: (state, { payload: { storeId, draft } }) => {
      state[storeId] ??= {};
      state[storeId][draft.id] = draft;
    },
    purchaseDraftRemoved: (state, { payload: { storeId, draftId } }) => {
      delete state[storeId]?.[draftId];
    },
  },
});

export const { purchaseDraftSaved, purchaseDraftRemoved } = purchaseDraftsSlice.actions;
export const purchaseDraftsReducer = purchaseDraftsSlice.reducer;

export const selectPurchaseDrafts = (state, storeId) => state.purchaseDrafts[storeId] ?? NO_DRAFTS;
