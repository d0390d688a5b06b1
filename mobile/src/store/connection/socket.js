import { isAnyOf } from '@reduxjs/toolkit';
import { EVENTS } from '@solferd/rules/events.js';

import { LINK_LOST } from '../../api/realtime';
import { selectAccount } from '../accounts/slice';
import { forAccount, refreshRequested } from '../pocket';
import { frameOf } from './slice';

// Covers a TLS and WebSocket handshake on a roaming connection.
const HANDSHAKE_TIMEOUT_MS = 2500;

const socketLost = frameOf(LINK_LOST);
const isSocketChange = isAnyOf(frameOf(EVENTS.ready), socketLost);

/** The key of the token that the socket should use now, or undefined if it should be closed. */
function selectSocketTokenKey(state) {
  const { online, foreground } = state.connection;
  return online && foreground ? selectAccount(state)?.tokenKey : undefined;
}

async function reconnectSocket(
  _action,
  { dispatch, getState, extra, cancelActiveListeners, condition },
) {
  cancelActiveListeners();
  const previous = extra.link;
  extra.link = undefined;
  if (previous) {
    previous.close();
    dispatch(forAccount(previous.account, socketLost({})));
  }

  const tokenKey = selectSocketTokenKey(getState());
  if (!tokenKey) return;
  const account = getState().accounts.activeId;
  const onFrame = ({ type, data }) => dispatch(forAccount(account, frameOf(type)(data)));
  extra.link = {
    account,
    ...extra.realtime.connect({ token: extra.vault.get(tokenKey), onFrame }),
  };

  // A network can stall the handshake without closing the socket.
  const hasSettled = await condition(isSocketChange, HANDSHAKE_TIMEOUT_MS);
  if (!hasSettled) dispatch(forAccount(account, refreshRequested()));
}

export function watchSocket(listen) {
  listen({
    predicate: (_action, state, previousState) =>
      selectSocketTokenKey(state) !== selectSocketTokenKey(previousState),
    effect: reconnectSocket,
  });
  listen({
    // Refreshing after each failure polls a network that blocks WebSockets, and gets the 401 that
    // ends the session if the token was refused.
    matcher: isSocketChange,
    effect({ meta: { account } }, { dispatch, extra }) {
      if (extra.link?.account === account) dispatch(forAccount(account, refreshRequested()));
    },
  });
}
