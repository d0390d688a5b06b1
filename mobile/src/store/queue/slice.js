import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

// What was written on this phone and the server hasn't yet acknowledged, oldest first. An entry is
// `{ client_id, kind, data, created_at }`, and has a `refusal` (a code) once refused for good.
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
    entryRefused: (queue, { payload: { client_id, refusal } }) =>
      queue.map((entry) => (entry.client_id === client_id ? { ...entry, refusal } : entry)),
    entryRemoved: (queue, { payload: clientId }) =>
      queue.filter((entry) => entry.client_id !== clientId),
  },
});

export const { queued, entryRefused, entryRemoved } = queueSlice.actions;
