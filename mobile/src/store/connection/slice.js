import { createAction, createSlice } from '@reduxjs/toolkit';

const setter = (field) => (connection, action) => {
  connection[field] = action.payload;
};

// `online` means that our server answers, and `saving` that the phone's storage takes writes.
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, foreground: true, saving: true },
  reducers: {
    onlineChanged: setter('online'),
    foregroundChanged: setter('foreground'),
    savingChanged: setter('saving'),
  },
});

export const { onlineChanged, foregroundChanged, savingChanged } = connectionSlice.actions;

/** The action that socket frames of this type arrive as, addressed to their account's pocket. */
export const frameOf = (type) => createAction(`frame/${type}`);

export const selectOnline = (state) => state.connection.online;
