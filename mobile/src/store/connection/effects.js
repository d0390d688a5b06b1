import NetInfo from '@react-native-community/netinfo';
import { EVENTS } from '@solferd/rules/events.js';
import { AppState } from 'react-native';

import { LINK_LOST } from '../../api/realtime';
import { selectAccount } from '../accounts/slice';
import { restored } from '../persistence';
import { forAccount, refreshWanted } from '../pocket';
import { everythingOutdated } from '../remote';
import { foregroundChanged, frameOf, onlineChanged, selectOnline } from './slice';

const LINK_PATIENCE = 400;

const linkReady = frameOf(EVENTS.ready);
const linkLost = frameOf(LINK_LOST);

function followPhone(_action, { dispatch, getState, extra }) {
  // Hotel Wi-Fi answers everything with a page of its own, so only our JSON counts as online.
  NetInfo.configure({
    reachabilityUrl: `${extra.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => (await response.json()).status === 'ready',
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected === false ? false : isInternetReachable;
    if (online === !selectOnline(getState())) dispatch(onlineChanged(online));
  });
  AppState.addEventListener('change', (state) =>
    dispatch(foregroundChanged(state !== 'background')),
  );
}

/** The key of the token that a socket should be open with right now, if any. */
const linkKey = (state) =>
  state.connection.online && state.connection.foreground
    ? selectAccount(state)?.tokenKey
    : undefined;

async function relink(_action, { dispatch, getState, extra, cancelActiveListeners, condition }) {
  cancelActiveListeners();
  const old = extra.link;
  extra.link = undefined;
  old?.close();
  if (old) dispatch(forAccount(old.account, linkLost({})));

  const tokenKey = linkKey(getState());
  if (!tokenKey) return;
  const account = getState().accounts.activeId;
  const onFrame = ({ type, data }) => dispatch(forAccount(account, frameOf(type)(data)));
  extra.link = {
    account,
    ...extra.realtime.connect({ token: extra.vault.get(tokenKey), onFrame }),
  };

  // A link that comes up refreshes by itself. Some networks let no socket through.
  if (!(await condition(linkReady.match, LINK_PATIENCE)))
    dispatch(forAccount(account, refreshWanted()));
}

export function watchConnection(listen) {
  listen({ actionCreator: restored, effect: followPhone });
  listen({
    predicate: (_action, state, before) => linkKey(state) !== linkKey(before),
    effect: relink,
  });
  listen({
    // If the socket was refused, the refresh meets the 401 that ends the session.
    predicate: (action) =>
      linkReady.match(action) || (linkLost.match(action) && action.payload.refused),
    effect: ({ meta }, { dispatch }) => dispatch(forAccount(meta.account, refreshWanted())),
  });
  listen({
    actionCreator: onlineChanged,
    effect: ({ payload: online }, { dispatch }) => online && dispatch(everythingOutdated()),
  });
}
