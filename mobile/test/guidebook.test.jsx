import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { formatSize, MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import JSZip from 'jszip';

import { failure, UNREACHABLE } from '../src/api/client';
import { Picture } from '../src/components/Picture';
import { files } from '../src/device/files';
import { accountRemoved } from '../src/store/accounts/slice';
import { openZip } from '../src/store/guidebook/unzip';
import { selectPocket } from '../src/store/pocket';
import { createSessionApi, createTravellerSession } from './support/api';
import { disk, Paths } from './support/fileSystem';
import { openPath, renderApp } from './support/renderApp';

jest.mock('expo-file-system', () => require('./support/fileSystem'));

beforeEach(disk.install);
afterEach(disk.uninstall);

async function openGuidebook(options) {
  const session = await createTravellerSession();
  const app = await renderApp({ session, path: '/guide', ...options });
  const getGuidebook = () => selectPocket(app.store.getState()).guidebook;
  await waitFor(() => expect(Object.keys(getGuidebook().tripPictures)).toHaveLength(2));
  return { app, session, getGuidebook };
}

async function restartAtGuidebook(app, options) {
  const restarted = app.restart(options);
  await screen.findByRole('timer');
  await openPath('/guide');
  return restarted;
}

const pressDownload = async () =>
  userEvent.press(await screen.findByRole('button', { name: /^Download \(/ }));

const findMagazine = () => screen.findByRole('radio', { name: 'Beaches' });

const listDownloads = async () =>
  (await files.list()).filter((name) => name.startsWith('guidebook'));

/** An interceptor that applies one of `faults` to the bytes of each download, in order. */
const injectFaults = (faults) => async (request, forward) => {
  const response = await forward();
  const fault = request.url === '/guidebook/zip' && faults.shift();
  return fault ? { ...response, data: fault(response.data) } : response;
};

const truncateBytes = (bytes) => bytes.subarray(0, bytes.length / 2);
const flipMiddleByte = (bytes) =>
  bytes.map((byte, index) => (index === Math.floor(bytes.length / 2) ? ~byte : byte));
function dropConnection() {
  throw failure({ code: UNREACHABLE });
}

const OFFLINE = { interceptRequest: async () => dropConnection() };

test("case 17: after the app's directory has moved, the guide's text and pictures open offline", async () => {
  const { app } = await openGuidebook();
  await pressDownload();
  await findMagazine();

  app.stop();
  disk.move();
  await restartAtGuidebook(app, OFFLINE);

  expect(await screen.findByText(/^Beaches.*01$/)).toBeOnTheScreen();
  const paths = screen
    .UNSAFE_getAllByType(Picture)
    .map((picture) => fileURLToPath(picture.findByType(Image).props.source.uri));
  expect(paths.length).toBeGreaterThan(2);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('a download that fails is tried three times, and leaves no files', async () => {
  const faults = [dropConnection, truncateBytes, flipMiddleByte];
  await openGuidebook({ interceptRequest: injectFaults(faults) });

  await pressDownload();

  expect(await screen.findByText(/The download was damaged/)).toBeOnTheScreen();
  expect(faults).toEqual([]);
  expect(await listDownloads()).toEqual([]);
});

test('a download that fails once succeeds on its retry', async () => {
  await openGuidebook({ interceptRequest: injectFaults([dropConnection]) });

  await pressDownload();

  await findMagazine();
  expect(await listDownloads()).toHaveLength(1);
});

test('full storage names the size needed, whether it shows before the download or midway', async () => {
  const { session, getGuidebook } = await openGuidebook();
  const { size_bytes } = (await createSessionApi(session).get('/guidebook')).data;
  const expectedMessage = `The guide needs ${formatSize(size_bytes, 'en')} of free space.`;

  Paths.availableDiskSpace = size_bytes - 1;
  await pressDownload();
  await screen.findByText(expectedMessage, { exact: false });

  Paths.availableDiskSpace = null;
  disk.largestWrite = 100;
  await pressDownload();
  await screen.findByText(expectedMessage, { exact: false });
  await waitFor(async () => expect(await listDownloads()).toEqual([]));
  expect(getGuidebook().download).toBeNull();
});

test('the files of an interrupted download are removed at the next start', async () => {
  const { app } = await openGuidebook();
  const expectedNames = await files.list();

  app.stop();
  await files.write('guidebook-partial/manifest.json', Buffer.from('{'));
  app.restart(OFFLINE);

  await waitFor(async () => expect(await files.list()).toEqual(expectedNames));
});

test("a booking's files are removed when it signs out", async () => {
  const { app, session } = await openGuidebook();
  await pressDownload();
  await findMagazine();

  await act(async () => app.store.dispatch(accountRemoved(session.account.id)));

  await waitFor(async () => expect(await files.list()).toEqual([]));
});

test('a copy that can no longer be read is removed, and the download is offered again', async () => {
  const { app, getGuidebook } = await openGuidebook();
  await pressDownload();
  await findMagazine();

  await files.write(`${getGuidebook().download.local_path}/manifest.json`, Buffer.from('{'));
  await restartAtGuidebook(app);

  await screen.findByText(/The download was damaged/);
  await waitFor(async () => expect(await listDownloads()).toEqual([]));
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
