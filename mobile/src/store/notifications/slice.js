import { createSlice } from '@reduxjs/toolkit';

// `permission` is the phone's last known answer, and `muted` the topics switched off in Profile.
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { permission: null, offerAnswered: false, muted: {} },
  reducers: {
    permissionRead(notifications, { payload }) {
      notifications.permission = payload;
    },
    offerAnswered(notifications) {
      notifications.offerAnswered = true;
    },
    topicSwitched(notifications, { payload: { topic, on } }) {
      notifications.muted[topic] = !on;
    },
  },
});

export const { permissionRead, offerAnswered, topicSwitched } = notificationsSlice.actions;

export const selectPermission = (state) => state.notifications.permission;

export const selectWanted = (state, topic) =>
  selectPermission(state) === 'granted' && !state.notifications.muted[topic];

export const selectOfferOpen = (state) =>
  selectPermission(state) === 'askable' && !state.notifications.offerAnswered;
