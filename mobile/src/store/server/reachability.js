import { createSlice } from '@reduxjs/toolkit';
import { SERVER_DOWN } from '@/services/http';

/**
 * Whether the server answers: "unknown" until the first call ends, then "online" or "offline".
 * It is "down" when a proxy answers in its place, which for the app is one more way to be offline.
 */
export const reachabilitySlice = createSlice({
  name: 'reachability',
  initialState: 'unknown',
  reducers: {
    serverAnswered: () => 'online',
    serverSilent: (_, { payload: error }) => (error?.code === SERVER_DOWN.code ? 'down' : 'offline'),
  },
  selectors: {
    selectIsOnline: (reachability) => reachability === 'online',
    selectIsOffline: (reachability) => reachability === 'offline' || reachability === 'down',
    selectIsServerDown: (reachability) => reachability === 'down',
  },
});

export const { serverAnswered, serverSilent } = reachabilitySlice.actions;
export const { selectIsOnline, selectIsOffline, selectIsServerDown } = reachabilitySlice.selectors;
