import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { EVENTS } from '@solferd/rules/events.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { OWN_THREAD } from '../src/api/chat';
import { selectMessages } from '../src/store/chat/slice';
import { selectPocket } from '../src/store/pocket';
import { parseEntry, serialiseEntry } from '../src/store/storedEntry';
import { createSessionApi, createTravellerSession } from './support/api';
import { renderApp } from './support/renderApp';

const SEED = 2027;
const ACCOUNTS_KEY = 'solferd/accounts';

// Each arbitrary generates a function from an entry's text to a corrupted text.
const truncation = fc.nat().map((length) => (text) => text.slice(0, length % text.length));
const replacedText = fc.oneof(fc.string(), fc.json()).map((replacement) => () => replacement);
const replacedData = fc
  .jsonValue()
  .map((data) => (text) => JSON.stringify({ ...JSON.parse(text), data }));
const replacedCharacter = fc
  .tuple(fc.nat(), fc.string({ minLength: 1, maxLength: 1 }))
  .map(([offset, character]) => (text) => {
    const index = offset % text.length;
    return text.slice(0, index) + character + text.slice(index + 1);
  });
const corruption = fc.oneof(truncation, replacedText, replacedData, replacedCharacter);

const waitForMessage = (store) =>
  waitFor(() => expect(selectMessages(selectPocket(store.getState()), OWN_THREAD)).toHaveLength(1));

/** Signs in to a booking with one message, stops the app, and returns its stored key-value `pairs`. */
async function seedStorage() {
  const session = await createTravellerSession();
  const message = { client_id: randomUUID(), text: 'Is there a bakery?' };
  await createSessionApi(session).post('/thread/messages', message);
  const app = await renderApp({ session });
  await waitForMessage(app.store);
  app.stop();
  return { app, pairs: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()) };
}

test('a corrupted entry is read as missing or intact, never as other data', () => {
  fc.assert(
    fc.property(fc.jsonValue(), corruption, (data, corrupt) => {
      const parsed = parseEntry(corrupt(serialiseEntry(data)));
      expect([undefined, JSON.stringify(data)]).toContain(JSON.stringify(parsed));
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test('My Trip and the messages recover, whichever entries other than the accounts are corrupted', async () => {
  const { app, pairs } = await seedStorage();
  const candidates = pairs.filter(([key]) => key !== ACCOUNTS_KEY);
  const corruptedKeys = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.subarray(candidates, { minLength: 1 }),
      corruption,
      async (targets, corrupt) => {
        app.stop();
        await AsyncStorage.multiSet(pairs);
        for (const [key, text] of targets) {
          await AsyncStorage.setItem(key, corrupt(text));
          corruptedKeys.add(key);
        }

        const { store, realtime } = app.restart();
        await screen.findByText('Profile');
        await act(async () => realtime.emit(EVENTS.ready));

        expect(await screen.findByText('Departure in')).toBeOnTheScreen();
        await waitForMessage(store);
      },
    ),
    { seed: SEED, numRuns: 10, endOnFailure: true },
  );

  expect(corruptedKeys).toEqual(new Set(candidates.map(([key]) => key)));
});

test("a corrupted accounts entry gives a fresh install, without the booking's data", async () => {
  const { app } = await seedStorage();
  const bookingId = app.store.getState().accounts.activeId;
  await AsyncStorage.setItem(ACCOUNTS_KEY, '{"version":1,"da');

  app.restart();

  expect(await screen.findByLabelText('Place, country or hotel')).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(bookingId))).toEqual([]);
});
