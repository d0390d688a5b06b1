import AsyncStorage from '@react-native-async-storage/async-storage';
import { EVENTS } from '@solferd/rules/events.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { createPayments } from '../../src/api/payments';
import { DatePicker } from '../../src/device/DatePicker';
import { files } from '../../src/device/files';
import { MapView } from '../../src/device/MapView';
import { notifications } from '../../src/device/notifications';
import { sharing } from '../../src/device/sharing';
import { createRoot } from '../../src/Root';
import * as storeModule from '../../src/store';
import { adoptSession } from '../../src/store/accounts/thunks';
import { selectPocket } from '../../src/store/pocket';
import { createEmitter } from './emitter';
import { resetRoutes } from './routes';
import { createMemorySecrets } from './secrets';
import { stopStore } from './stopStore';

let runningApp;

afterEach(() => runningApp?.stop());

const forwardRequest = (_request, forward) => forward();

/** Returns `disconnect()`, after which no request settles, as in a process that has ended. */
function installInterceptor(store, interceptRequest) {
  const extra = store.dispatch((_dispatch, _getState, extraArgument) => extraArgument);
  const { send } = extra;
  let isConnected = true;
  extra.send = (request, caller) =>
    interceptRequest(request, () => send(request, caller)).finally(() =>
      isConnected ? undefined : new Promise(() => {}),
    );
  return function disconnect() {
    isConnected = false;
  };
}

function startApp({ interceptRequest = forwardRequest, ...parts }) {
  // A real server responds at any time, so `act` cannot enclose every state update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const apiUrl = process.env.API_URL;
  const realtime = createEmitter();
  const createStore = jest.spyOn(storeModule, 'createStore');
  const Root = createRoot({
    apiUrl,
    realtime,
    payments: createPayments(apiUrl),
    files,
    sharing,
    notifications,
    MapView,
    DatePicker,
    ...parts,
  });
  const store = createStore.mock.results.at(-1).value;
  const disconnect = installInterceptor(store, interceptRequest);
  resetRoutes();
  const view = render(<Root />, { wrapper: View });

  runningApp = {
    stop() {
      runningApp = undefined;
      disconnect();
      view.unmount();
      stopStore(store);
    },
  };
  return { store, realtime, remount: () => view.rerender(<Root key="remounted" />) };
}

export const openPath = (path) => act(async () => router.navigate(path));

/** Signs in, connects the socket and, for a traveller, waits for the trip. */
export async function signIn({ store, realtime }, session) {
  await act(() => store.dispatch(adoptSession(session)));
  await act(async () => realtime.emit(EVENTS.ready));
  if (session.account.role === 'traveller')
    await waitFor(() => expect(selectPocket(store.getState()).trip.data).not.toBeNull());
}

/**
 * Starts a fresh install against the test server, signs in with `session` if given, and opens
 * `path`. `interceptRequest(request, forward)` handles each API request, and other options replace
 * the phone's parts. Returns the `store`, the `realtime` emitter, `remount()`, `stop()`, and
 * `restart(options)`, which stops the app and starts it again from its storage.
 */
export async function renderApp({ session, path, ...parts } = {}) {
  await AsyncStorage.clear();
  const appOptions = { secrets: createMemorySecrets(), ...parts };
  const app = startApp(appOptions);
  await screen.findByRole('tab', { name: 'Explore', selected: true });
  if (session) await signIn(app, session);
  if (path) await openPath(path);

  function restart(options) {
    runningApp?.stop();
    return startApp({ ...appOptions, ...options });
  }
  return { ...app, restart, stop: () => runningApp?.stop() };
}
