import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired, signedIn, signedOut } from './session';

// The server's last answer for `today` and for `yesterday`, which the Dashboard shows offline.
const dashboardsSlice = createSlice({
  name: 'dashboards',
  initialState: {},
  reducers: {
    dashboardLoaded: (state, { payload: { day, dashboard } }) => {
      state[day] = dashboard;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut, sessionExpired), () => ({})),
});

export const dashboardsReducer = dashboardsSlice.reducer;
export const { dashboardLoaded } = dashboardsSlice.actions;

export const selectDashboard = (state, day) => state.dashboards[day];
