import { createSlice } from '@reduxjs/toolkit';

/** Settings of this device. Settings of the store are in its `stores` row, and sync. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'en',
    /** @type {{address: string, name: string}|null} */
    printer: null,
    paperWidthMm: 58,
    isPrintOnSave: false,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = state => state.settings;
