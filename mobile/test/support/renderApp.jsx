import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPayments } from '../../src/api/payments';
import { DatePicker } from '../../src/device/DatePicker';
import { files } from '../../src/device/files';
import { MapView } from '../../src/device/MapView';
import { notifications } from '../../src/device/notifications';
import { sharing } from '../../src/device/sharing';
import { createRoot } from '../../src/Root';
import * as stores from '../../src/store';
import { adoptSession } from '../../src/store/accounts/thunks';
import { refreshTrip } from '../../src/store/trip/thunks';
import { createEmitter } from './emitter';

function secretsInMemory() {
  const kept = new Map();
  return {
    get: async (key) => kept.get(key) ?? null,
    set: async (key, value) => kept.set(key, value),
    remove: async (key) => kept.delete(key),
  };
}

function launch(parts) {
  const apiUrl = process.env.API_URL;
  const realtime = createEmitter();
  const createStore = jest.spyOn(stores, 'createStore');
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

  const view = render(<Root />);
  return { store, realtime, view };
}

/**
 * Starts a fresh install against the test server, signed in if given a `session`, and opens `path`.
 * Other options replace the phone's parts. Answers the `store`, the `realtime` emitter, and
 * `restart`, which starts the app again on what it has stored.
 */
export async function renderApp({ session, path, ...parts } = {}) {
  await AsyncStorage.clear();
  const phone = { secrets: secretsInMemory(), ...parts };
  const { store, realtime, view } = await launch(phone);
  await view.findByRole('tab', { name: 'Profile' });
  if (session) await act(() => store.dispatch(adoptSession(session)));
  if (session?.account.role === 'traveller')
    await act(() => store.dispatch(refreshTrip(session.account.id)));
  if (path) await act(async () => router.navigate(path));

  function restart() {
    view.unmount();
    return launch(phone);
  }
  return { store, realtime, restart };
}
