import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

const entries = createEntityAdapter({ sortComparer: (a, b) => a.position - b.position });

/** What the signed-in person has waiting to be sent. Each entry is also a record of its own in storage. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: entries.getInitialState(),
  reducers: {
    outboxLoaded: entries.setAll,
    entrySaved: entries.setOne,
    entryChanged: entries.updateOne,
    entryRemoved: entries.removeOne,
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => entries.removeAll(state)),
});

export const { outboxLoaded, entrySaved, entryChanged, entryRemoved } = outboxSlice.actions;

export const { selectAll: selectEntries, selectById: selectEntry } = entries.getSelectors(
  (state) => state.outbox,
);
