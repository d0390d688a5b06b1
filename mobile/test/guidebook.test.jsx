import { existsSync } from 'node:fs';

import { formatSize, MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import JSZip from 'jszip';

import { failure, UNREACHABLE } from '../src/api/client';
import { files } from '../src/device/files';
import { accountRemoved } from '../src/store/accounts/slice';
import { openZip } from '../src/store/guidebook/unzip';
import { selectPocket } from '../src/store/pocket';
import { api, travellerSession } from './support/api';
import { disk, Paths } from './support/fileSystem';
import { renderApp } from './support/renderApp';

jest.mock('expo-file-system', () => require('./support/fileSystem'));

beforeEach(disk.install);
afterEach(disk.uninstall);

const partsOf = (store) => store.dispatch((_dispatch, _getState, parts) => parts);

async function openGuidebook() {
  const session = await travellerSession();
  const app = await renderApp({ session, path: '/guide' });
  const headers = { Authorization: `Bearer ${session.token}` };
  const { size_bytes } = (await api.get('/guidebook', { headers })).data;
  const kept = () => selectPocket(app.store.getState()).guidebook;
  await waitFor(() => expect(Object.keys(kept().tripPictures)).toHaveLength(2));

  async function restart({ offline, path }) {
    const { store } = app.restart();
    if (offline) partsOf(store).send = async () => dropConnection();
    await screen.findAllByRole('heading');
    if (path) await act(async () => router.navigate(path));
    return { store };
  }
  return { store: app.store, restart, session, kept, size: size_bytes };
}

const pressDownload = async () =>
  userEvent.press(await screen.findByRole('button', { name: /^Download \(/ }));

const findMagazine = () => screen.findByRole('radio', { name: 'Beaches' });

const folders = async () => (await files.list()).filter((name) => name.startsWith('guidebook'));

/** Lets each of `faults` in turn spoil the bytes of one download. */
function spoilDownloads(store, faults) {
  const extra = partsOf(store);
  const { send } = extra;
  extra.send = async (request, caller) => {
    const answer = await send(request, caller);
    const fault = request.url === '/guidebook/zip' && faults.shift();
    return fault ? { ...answer, data: fault(answer.data) } : answer;
  };
}

const cutShort = (bytes) => bytes.subarray(0, bytes.length / 2);
const flipOneByte = (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? ~byte : byte));
function dropConnection() {
  throw failure({ code: UNREACHABLE });
}

test("case 17: after the app's folder has moved, the guide's text and pictures open offline", async () => {
  const { restart } = await openGuidebook();
  await pressDownload();
  await findMagazine();

  disk.move();
  await restart({ offline: true, path: '/guide' });

  expect(await screen.findByText(/^Beaches.*01$/)).toBeOnTheScreen();
  const paths = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri.slice(7));
  expect(paths.length).toBeGreaterThan(2);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('a download that fails is tried three times, and leaves nothing behind', async () => {
  const { store } = await openGuidebook();
  const faults = [dropConnection, cutShort, flipOneByte, dropConnection];
  spoilDownloads(store, faults);

  await pressDownload();
  await screen.findByText(/The download was damaged/);
  expect([faults.length, await folders()]).toEqual([1, []]);

  await pressDownload();
  await findMagazine();
  expect(await folders()).toHaveLength(1);
});

test('full storage names the size needed, whether it shows before the download or midway', async () => {
  const { size, kept } = await openGuidebook();
  const needs = `The guide needs ${formatSize(size, 'en')} of free space.`;

  Paths.availableDiskSpace = size - 1;
  await pressDownload();
  await screen.findByText(needs, { exact: false });

  Paths.availableDiskSpace = null;
  disk.largestWrite = 100;
  await pressDownload();
  await screen.findByText(needs, { exact: false });
  await waitFor(async () => expect(await folders()).toEqual([]));
  expect(kept().download).toBeNull();
});

test("a crash's leftovers go at the next start, and a booking's files when it signs out", async () => {
  const { restart, session } = await openGuidebook();
  await pressDownload();
  await findMagazine();
  const inUse = await files.list();

  await files.write('guidebook-half-done/manifest.json', Buffer.from('{'));
  const { store } = await restart({ offline: true });
  await waitFor(async () => expect(await files.list()).toEqual(inUse));

  await act(async () => store.dispatch(accountRemoved(session.account.id)));
  await waitFor(async () => expect(await files.list()).toEqual([]));
});

test('a copy that can no longer be read is removed, and the download is offered again', async () => {
  const { restart, kept } = await openGuidebook();
  await pressDownload();
  await findMagazine();

  await files.write(`${kept().download.local_path}/manifest.json`, Buffer.from('{'));
  await restart({ path: '/guide' });
  await screen.findByText(/The download was damaged/);
  await waitFor(async () => expect(await folders()).toEqual([]));
});

test.each([
  ['../outside.jpg', 10],
  ['pictures/../../manifest.json', 10],
  ['/pictures/root.jpg', 10],
  ['pictures/huge.jpg', MAX_GUIDEBOOK_BYTES + 1],
])('a zip with the entry %s of %d bytes is refused', async (name, size) => {
  const zip = new JSZip().file(name, new Uint8Array(size));
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  await expect(openZip(bytes)).rejects.toMatchObject({ problem: { code: 'guidebook_refused' } });
});
