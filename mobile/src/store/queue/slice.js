import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

// What was written on this phone and the server hasn't yet acknowledged, oldest first. An entry is
// `{ client_id, kind, data, created_at }`. It can be marked as `sent` while it awaits its receipt,
// and gets a `refusal` (a code) once refused for good.
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    queued: {
      prepare: (kind, data) => ({
        payload: { client_id: randomUUID(), kind, data, created_at: new Date().toISOString() },
      }),
      reducer: (queue, { payload: entry }) => [...queue, entry],
    },
    entryMarked: (queue, { payload: marks }) =>
      queue.map((entry) => (entry.client_id === marks.client_id ? { ...entry, ...marks } : entry)),
    entryRemoved: (queue, { payload: clientId }) =>
      queue.filter((entry) => entry.client_id !== clientId),
  },
});

export const { queued, entryMarked, entryRemoved } = queueSlice.actions;
