import { isAnyOf } from '@reduxjs/toolkit';
import { ALERT_TOPICS } from '@solferd/rules/topics.js';

import { isFinal, problemOf } from '../../api/client';
import { pushRequests } from '../../api/push';
import { createSerialQueue } from '../../utils/serialQueue';
import { accountAdded, accountRemoved } from '../accounts/slice';
import { call } from '../call';
import { onlineChanged, selectOnline } from '../connection/slice';
import { languageChosen } from '../settings/slice';
import { permissionRead, selectPermission, selectWanted, topicSwitched } from './slice';

const RETRY_DELAY_MS = 30_000;

async function registerPushToken({ dispatch, getState, extra: { notifications } }) {
  const state = getState();
  if (selectPermission(state) !== 'granted' || !selectOnline(state)) return;
  for (const { id, role } of state.accounts.all) {
    const address = await notifications.pushAddress();
    const topics = ALERT_TOPICS[role].filter((topic) => selectWanted(state, topic));
    await dispatch(call(pushRequests.register({ ...address, topics }), id));
  }
}

export function watchPushRegistration(listen) {
  // Serial, so that older topics never overwrite newer ones on the server.
  const enqueue = createSerialQueue();

  listen({
    matcher: isAnyOf(
      permissionRead,
      topicSwitched,
      languageChosen,
      accountAdded,
      accountRemoved,
      onlineChanged,
    ),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      while (true) {
        try {
          await enqueue(() => registerPushToken(listenerApi));
          return;
        } catch (error) {
          if (isFinal(problemOf(error))) return;
        }
        await listenerApi.delay(RETRY_DELAY_MS);
      }
    },
  });
}
