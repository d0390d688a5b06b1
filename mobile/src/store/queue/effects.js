import { isAnyOf } from '@reduxjs/toolkit';

import { isFinal, problemOf } from '../../api/client';
import { sendMessage } from '../chat/thunks';
import { onlineChanged, selectOnline } from '../connection/slice';
import { sendListEdit } from '../lists/thunks';
import { restored } from '../persistence';
import { forAccount, refreshWanted, selectPocket } from '../pocket';
import { entryMarked, entryRemoved, queued } from './slice';

// By kind: `(entry, account)` gives a thunk that sends it and stores the server's answer.
const SENDERS = { message: sendMessage, listEdit: sendListEdit };

const RETRY_AFTER = 5000;

/** Sends one account's entries in order. Answers false if one must be tried again later. */
async function drain(account, { dispatch, getState, extra }) {
  const next = () => selectPocket(getState(), account)?.queue.find((entry) => !entry.refusal);
  for (let entry = next(); entry && selectOnline(getState()); entry = next()) {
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
  const turns = {};

  listen({
    matcher: isAnyOf(queued, restored, onlineChanged, refreshWanted),
    async effect(_action, store) {
      store.cancelActiveListeners();
      const takeTurn = ({ id }) =>
        (turns[id] = Promise.resolve(turns[id]).then(() => drain(id, store)));
      const drainAll = () => Promise.all(store.getState().accounts.all.map(takeTurn));
      while ((await drainAll()).includes(false)) await store.delay(RETRY_AFTER);
    },
  });
}
