import { createSlice } from '@reduxjs/toolkit';

/** Whether the server answers: "unknown" until the first call ends, then "online" or "offline". */
export const reachabilitySlice = createSlice({
  name: 'reachability',
  initialState: 'unknown',
  reducers: { serverAnswered: () => 'online', serverSilent: () => 'offline' },
  selectors: {
    selectIsOnline: (reachability) => reachability === 'online',
    selectIsOffline: (reachability) => reachability === 'offline',
  },
});

export const { serverAnswered, serverSilent } = reachabilitySlice.actions;
export const { selectIsOnline, selectIsOffline } = reachabilitySlice.selectors;
