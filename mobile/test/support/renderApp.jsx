import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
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

/**
 * Starts a fresh install against the test server, signed in if given a `session`, and opens `path`.
 * Other options replace the phone's parts. Answers the `store` and the `realtime` emitter.
 */
export async function renderApp({ session, path, ...parts } = {}) {
  await AsyncStorage.clear();
  const apiUrl = process.env.API_URL;
  const realtime = createEmitter();
  const createStore = jest.spyOn(stores, 'createStore');
  const Root = createRoot({
    apiUrl,
    realtime,
    secrets: secretsInMemory(),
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
  await waitFor(() => view.getByRole('tab', { name: 'Profile' }));
  if (session) await act(() => store.dispatch(adoptSession(session)));
  if (session?.account.role === 'traveller')
    await act(() => store.dispatch(refreshTrip(session.account.id)));
  if (path) await act(async () => router.navigate(path));
  return { store, realtime };
}
