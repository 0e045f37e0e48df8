import { createSlice } from '@reduxjs/toolkit';

/** Whether the server answers: "unknown" until the first call ends, then "online" or "offline". */
export const linkSlice = createSlice({
  name: 'link',
  initialState: 'unknown',
  reducers: { serverAnswered: () => 'online', serverSilent: () => 'offline' },
  selectors: {
    selectIsOnline: (link) => link === 'online',
    selectIsOffline: (link) => link === 'offline',
  },
});

export const { serverAnswered, serverSilent } = linkSlice.actions;
export const { selectIsOnline, selectIsOffline } = linkSlice.selectors;
