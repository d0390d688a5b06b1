import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';

import { DAY, MINUTE } from '@solferd/rules/dates.js';
import { guidebookManifest, MANIFEST, MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { MAX_PICTURE_BYTES } from '@solferd/rules/pictures.js';
import { serve } from '@solferd/test/support/serve.js';
import { startTestServer } from '@solferd/test/support/server.js';
import JSZip from 'jszip';
import sql from 'sql-template-tag';

import { createPictureGateway } from '../gateways/pictures.js';
import { findZip } from '../models/guidebook.js';

const jpeg = (size = 2000) => Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(size - 3)]);

const hosted = new Map();
const fetched = [];
const pictures = {
  async fetch(url) {
    fetched.push(url);
    if (!hosted.has(url)) throw new Error('Picture failed: 503');
    return hosted.get(url);
  },
};

let server;
let folder;
before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'solferd-'));
  await mkdir(join(folder, 'media'));
  server = await startTestServer({ settings: { MEDIA_DIR: join(folder, 'media') }, pictures });
});
afterEach(() => server.clock.reset());
after(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

async function mediaFile(bytes = jpeg()) {
  const url = `/media/${randomUUID()}.jpg`;
  await writeFile(join(folder, url), bytes);
  return url;
}

/** A traveller to a new destination, whose guidebook has a beach for each of these pictures. */
async function travellerWith(photoUrls) {
  const destination = randomUUID();
  await server.import('destinations', [
    {
      ref: destination,
      name_nb: 'Øya',
      name_en: 'The Island',
      country_nb: 'Hellas',
      lat: 36,
      lng: 25,
      time_zone: 'Europe/Athens',
      currency: 'Euro',
    },
  ]);
  const entries = photoUrls.map((photo_url, position) => ({
    ref: `${destination}-${position}`,
    destination,
    section: 'beaches',
    position,
    title_nb: `Strand ${position}`,
    title_en: `Beach ${position}`,
    text_nb: 'Langgrunn.',
    photo_url,
  }));
  await server.import('guide-entries', entries);
  return { ...(await server.traveller({ destination, type: 'flight', hotel: null })), entries };
}

async function download(client, language = 'en') {
  const headers = { 'Accept-Language': language };
  const edition = (await client.get('/guidebook', headers)).body;
  const bytes = (await client.get('/guidebook/zip', headers)).body;
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const manifest = guidebookManifest.parse(JSON.parse(await zip.file(MANIFEST).async('string')));
  const picture = (url) => zip.file(manifest.pictures[url]).async('nodebuffer');
  return { edition, bytes, manifest, picture };
}

test("the zip is the size that was promised, with its pictures, in the reader's language", async () => {
  const [own, remote] = [jpeg(), jpeg()];
  const urls = [await mediaFile(own), 'https://pictures.example/beach.jpg'];
  hosted.set(urls[1], remote);
  const traveller = await travellerWith(urls);

  const { edition, bytes, manifest, picture } = await download(traveller);
  const { version } = manifest;
  assert.deepEqual(edition, { version, size_bytes: bytes.length, sections: { beaches: 2 } });
  assert.deepEqual([manifest.title, manifest.entries[0].title], ['The Island', 'Beach 0']);
  assert.deepEqual(await Promise.all(urls.map(picture)), [own, remote]);

  const norwegian = (await download(traveller, 'nb')).manifest;
  assert.deepEqual([norwegian.title, norwegian.entries[0].title], ['Øya', 'Strand 0']);
  assert.notEqual(norwegian.version, version);
});

test('a destination with no entries still has a guidebook, of its practical facts', async () => {
  const { manifest } = await download(await travellerWith([]));
  assert.deepEqual([manifest.entries, manifest.practical.currency], [[], 'Euro']);
});

test('the same content gives the same bytes, and changed content a new version', async () => {
  const url = await mediaFile();
  const traveller = await travellerWith([url]);
  const first = await download(traveller);

  const { db } = server.context;
  await db.run(sql`delete from guidebooks`);
  await download(traveller);
  assert.deepEqual((await findZip(db, traveller.trip.destination.id, 'en')).zip, first.bytes);

  await server.import('guide-entries', [{ ...traveller.entries[0], title_en: 'Red Beach' }]);
  const second = await download(traveller);
  assert.equal(second.manifest.entries[0].title, 'Red Beach');
  assert.notEqual(second.edition.version, first.edition.version);

  const replacement = jpeg();
  await writeFile(join(folder, url), replacement);
  server.clock.advance(DAY);
  const third = await download(traveller);
  assert.deepEqual(await third.picture(url), replacement);
  assert.notEqual(third.edition.version, second.edition.version);
});

test("a sweep keeps the trip's guide_size_bytes true before anyone has asked", async () => {
  const traveller = await travellerWith([await mediaFile()]);
  const etag = (await traveller.get('/trip')).headers.get('ETag');
  await server.sweep();
  const { destination } = (await traveller.get('/trip', { 'If-None-Match': etag })).body;

  const editions = [await download(traveller, 'en'), await download(traveller, 'nb')];
  assert.equal(
    destination.guide_size_bytes,
    Math.max(...editions.map(({ bytes }) => bytes.length)),
  );
});

test('a picture that is outside the media folder, missing, too large or no picture is left out', async () => {
  await writeFile(join(folder, 'outside.jpg'), jpeg());
  await symlink(join(folder, 'outside.jpg'), join(folder, 'media', 'link.jpg'));
  const traveller = await travellerWith([
    '/media/../outside.jpg',
    '/media/%2e%2e%2foutside.jpg',
    '/media/link.jpg',
    '/media/%',
    '/media/missing.jpg',
    await mediaFile(jpeg(MAX_PICTURE_BYTES + 1)),
    await mediaFile('<html>'),
  ]);

  const { manifest } = await download(traveller);
  assert.deepEqual(manifest.pictures, {});
  assert.deepEqual(
    manifest.entries.map(({ photo_url }) => photo_url),
    Array(7).fill(null),
  );
});

test('a picture whose host was down joins the guidebook later, fetched once for all who ask', async () => {
  const url = 'https://pictures.example/late.jpg';
  const traveller = await travellerWith([url]);
  assert.deepEqual((await download(traveller)).manifest.pictures, {});

  hosted.set(url, jpeg());
  server.clock.advance(5 * MINUTE);
  assert.deepEqual(await (await download(traveller)).picture(url), hosted.get(url));
  await download(traveller);
  assert.equal(fetched.filter((asked) => asked === url).length, 2);
});

test('pictures past the size limit are left out, and every text is kept', async () => {
  const urls = Array.from({ length: 11 }, (_, at) => `https://pictures.example/large-${at}.jpg`);
  for (const url of urls) hosted.set(url, jpeg(MAX_PICTURE_BYTES));
  const { bytes, manifest } = await download(await travellerWith(urls));
  assert.ok(bytes.length <= MAX_GUIDEBOOK_BYTES);
  assert.deepEqual([Object.keys(manifest.pictures).length, manifest.entries.length], [9, 11]);
});

test('the picture gateway takes no redirect and nothing past the size limit', async (t) => {
  const small = jpeg();
  const host = await serve(({ url }, response) => {
    if (url === '/moved') return response.writeHead(302, { Location: '/small' }).end();
    return response.end(url === '/small' ? small : jpeg(MAX_PICTURE_BYTES + 1));
  });
  t.after(host.close);

  const gateway = createPictureGateway();
  assert.deepEqual(await gateway.fetch(`${host.url}/small`), small);
  await assert.rejects(gateway.fetch(`${host.url}/moved`), /302/);
  await assert.rejects(gateway.fetch(`${host.url}/large`), /Picture failed/);
});
