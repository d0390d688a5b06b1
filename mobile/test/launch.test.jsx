import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { EVENTS } from '@solferd/rules/events.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LINK_LOST } from '../src/api/realtime';
import { files } from '../src/device/files';
import { attemptChanged, purchaseBegun } from '../src/store/payment/slice';
import { createTravellerSession } from './support/api';
import { disk } from './support/fileSystem';
import { renderApp } from './support/renderApp';

jest.mock('expo-file-system', () => require('./support/fileSystem'));

beforeEach(disk.install);
afterEach(disk.uninstall);

/** Restarts a signed-in app, and records the `urls` and `responses` of its requests. */
async function restartSignedIn() {
  const session = await createTravellerSession();
  const { restart } = await renderApp({ session });
  // The trip's two pictures are fetched once, after signing in.
  await waitFor(async () => expect(await files.list()).toHaveLength(2));
  const urls = [];
  const responses = [];
  const app = restart({
    interceptRequest(request, forward) {
      urls.push(request.url);
      responses.push(forward());
      return responses.at(-1);
    },
  });
  await screen.findByRole('timer');
  return { ...app, session, urls, responses };
}

test('My Trip shows without a response to any request', async () => {
  const { restart } = await renderApp({ session: await createTravellerSession() });

  restart({ interceptRequest: () => new Promise(() => {}) });

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test.each([EVENTS.ready, LINK_LOST])(
  'after the frame "%s", three requests refresh My Trip',
  async (frameType) => {
    const { realtime, session, urls, responses } = await restartSignedIn();
    const weatherUrl = `/destinations/${session.account.destination_id}/weather`;

    await act(async () => realtime.emit(frameType));
    await waitFor(() => expect(urls).toContain(weatherUrl));
    await act(() => Promise.all(responses));

    expect(urls).toEqual(['/trip', '/thread/messages', weatherUrl]);
  },
);

test('mounting the root again, as Android does for a new activity, does not restore the store twice', async () => {
  const { remount } = await renderApp();
  AsyncStorage.multiGet.mockClear();
  NetInfo.addEventListener.mockClear();

  remount();
  await screen.findByRole('tab', { name: 'Profile' });

  expect(AsyncStorage.multiGet).not.toHaveBeenCalled();
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('a storage read that fails at launch can be retried, and the session is intact', async () => {
  const { restart } = await renderApp({ session: await createTravellerSession() });
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database is locked'));

  restart();
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('a payment whose result is unknown reopens Payment at launch', async () => {
  const session = await createTravellerSession();
  const { store, restart } = await renderApp({ session });
  const purchase = {
    account: session.account.id,
    title: 'Gran Canaria',
    lines: [],
    total: 900,
    options: [{ kind: 'full', amount: 900 }],
  };
  await act(async () => {
    store.dispatch(purchaseBegun(purchase));
    store.dispatch(attemptChanged({ key: 'payment-key', amount: 900, state: 'open' }));
  });

  restart({ payments: { lookUp: async () => ({ status: 'pending' }) } });

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
});
