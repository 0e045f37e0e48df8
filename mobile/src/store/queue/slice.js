// A mirror of the queue on disk, for screens to read.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { sessionClosed } from '../session/slice';

const entries = createEntityAdapter({ sortComparer: (a, b) => a.position - b.position });

export const queueSlice = createSlice({
  name: 'queue',
  initialState: entries.getInitialState(),
  reducers: { queueLoaded: entries.setAll, entryStored: entries.setOne, entryRemoved: entries.removeOne },
  extraReducers: (builder) => builder.addCase(sessionClosed, entries.removeAll),
});

export const { queueLoaded, entryStored, entryRemoved } = queueSlice.actions;
export const { selectAll: selectQueue, selectById: selectEntry } = entries.getSelectors(
  (state) => state.queue,
);
