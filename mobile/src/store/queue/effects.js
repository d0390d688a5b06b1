import { isAnyOf } from '@reduxjs/toolkit';

import { isFinal, problemOf } from '../../api/client';
import { createSerialQueue } from '../../utils/serialQueue';
import { sendMessage } from '../chat/thunks';
import { onlineChanged, selectOnline } from '../connection/slice';
import { sendListEdit } from '../lists/thunks';
import { restored } from '../persistence';
import { forAccount, refreshRequested, selectPocket } from '../pocket';
import { entryMarked, entryRemoved, queued } from './slice';

// By kind: `(entry, account)` gives a thunk that sends it and stores the server's answer.
const SENDERS = { message: sendMessage, listEdit: sendListEdit };

const RETRY_DELAY_MS = 5000;

/** Sends one account's entries in order. Returns false if one must be retried later. */
async function drainQueue(account, { dispatch, getState, extra }) {
  const getNextEntry = () =>
    selectPocket(getState(), account)?.queue.find((entry) => !entry.refusal);
  for (let entry = getNextEntry(); entry && selectOnline(getState()); entry = getNextEntry()) {
    const { client_id, kind } = entry;
    try {
      await extra.persistence.flush();
      await dispatch(SENDERS[kind](entry, account));
      dispatch(forAccount(account, entryRemoved(client_id)));
    } catch (error) {
      const problem = problemOf(error);
      if (!isFinal(problem)) return false;
      dispatch(forAccount(account, entryMarked({ client_id, refusal: problem.code })));
    }
  }
  return true;
}

export function watchQueue(listen) {
  // One serial queue for each account, so that no entry is in flight twice.
  const serialQueues = {};

  async function drainAllQueues(listenerApi) {
    const results = listenerApi.getState().accounts.all.map(({ id }) => {
      serialQueues[id] ??= createSerialQueue();
      return serialQueues[id](() => drainQueue(id, listenerApi));
    });
    return (await Promise.all(results)).every(Boolean);
  }

  listen({
    matcher: isAnyOf(queued, restored, onlineChanged, refreshRequested),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      while (!(await drainAllQueues(listenerApi))) await listenerApi.delay(RETRY_DELAY_MS);
    },
  });
}
