// A mirror of the queue on disk, for screens to read.
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { sessionClosed } from '../session/slice';

const entries = createEntityAdapter({ sortComparer: (a, b) => a.position - b.position });

export const queueSlice = createSlice({
  name: 'queue',
  initialState: entries.getInitialState(),
  reducers: { queueLoaded: entries.setAll, entryStored: entries.setOne, entryRemoved: entries.removeOne },
  extraReducers: (builder) => builder.addCase(sessionClosed, entries.removeAll),
});

export const { queueLoaded, entryStored, entryRemoved } = queueSlice.actions;
export const { selectAll: selectAllEntries, selectById: selectEntry } = entries.getSelectors(
  (state) => state.queue,
);

/** The entries that there is something to show of: all but those that were sent just as they were shown. */
export const selectQueue = createSelector([selectAllEntries], (all) =>
  all.filter(({ state }) => state !== 'sent'),
);
