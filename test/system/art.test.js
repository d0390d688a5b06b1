import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SHAPES } from '@solferd/dev/art/goods/index.js';
import { filmUrl, goodsUrl, mediaBytes, posterUrl } from '@solferd/dev/art/index.js';
import { drawPoster, SCENES } from '@solferd/dev/art/poster.js';
import { REGIONS } from '@solferd/dev/art/regions.js';

async function assertDrawn(url, leastBytes) {
  assert.ok((await mediaBytes(url)).length > leastBytes, `${url} is nearly empty`);
}

test('every scene renders', async () => {
  for (const scene of Object.keys(SCENES))
    await assertDrawn(posterUrl(scene, 'atlantic', 0), 15_000);
});

test("no scene's SVG has an invalid value in any region", () => {
  for (const [scene, compositions] of Object.entries(SCENES)) {
    for (const region of Object.keys(REGIONS)) {
      // The renderer skips a shape with a bad number or colour in silence.
      for (const seed of compositions.keys()) {
        assert.doesNotMatch(drawPoster(scene, region, seed), /NaN|undefined|Infinity/);
      }
    }
  }
});

test('every product shape renders', async () => {
  for (const shape of Object.keys(SHAPES)) await assertDrawn(goodsUrl(shape, 0), 6_000);
});

test('an address always gives the same picture, and the next seed another', async () => {
  const [first, again, next] = await Promise.all(
    [7, 7, 8].map((seed) => mediaBytes(posterUrl('pool', 'atlantic', seed))),
  );
  assert.ok(first.equals(again));
  assert.ok(!first.equals(next));
});

test('every film is small, and can play before it has loaded', async () => {
  for (const scene of ['beach', 'pool', 'ship', 'city', 'mountains']) {
    const film = await mediaBytes(filmUrl(scene));
    assert.ok(film.length < 250_000, scene);
    assert.match(film.toString('latin1'), /moov.*mdat/s);
  }
});
