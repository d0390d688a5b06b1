import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { restored } from '../persistence';
import { everythingOutdated } from '../remote';
import { foregroundChanged, onlineChanged, selectOnline } from './slice';

const OFFLINE_POLL_INTERVAL_MS = 3000;

function subscribeToNetwork(_action, { dispatch, getState, extra }) {
  // A captive portal answers every request with its own page, so only our JSON counts as online.
  NetInfo.configure({
    reachabilityUrl: `${extra.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => (await response.json()).status === 'ready',
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = selectOnline(getState());
    // `isInternetReachable` is null while a check is running.
    const isOnline = isConnected !== false && (isInternetReachable ?? wasOnline);
    if (isOnline === wasOnline) return;
    dispatch(onlineChanged(isOnline));
    if (isOnline) dispatch(everythingOutdated());
  });
}

function subscribeToAppState(_action, { dispatch }) {
  AppState.addEventListener('change', (state) =>
    dispatch(foregroundChanged(state !== 'background')),
  );
}

export function watchDeviceState(listen) {
  listen({ actionCreator: restored, effect: subscribeToNetwork });
  listen({ actionCreator: restored, effect: subscribeToAppState });
}
