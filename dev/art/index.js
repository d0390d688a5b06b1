// The demo's pictures and films. A file's name says all that is needed to make it.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join, parse } from 'node:path';

import { limitAsync, uniq } from 'es-toolkit';
import sharp from 'sharp';

import { drawGoods } from './goods/index.js';
import { drawPoster } from './poster.js';

const MEDIA = join(import.meta.dirname, '../media');
const FILMS = join(import.meta.dirname, '../films');

export const posterUrl = (scene, region, seed) => `/media/poster.${scene}.${region}.${seed}.jpg`;
export const goodsUrl = (shape, seed) => `/media/goods.${shape}.${seed}.jpg`;
export const filmUrl = (scene) => `/media/film.${scene}.mp4`;

const toJpeg = (svg) => sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();

const MAKERS = {
  poster: (scene, region, seed) => toJpeg(drawPoster(scene, region, Number(seed))),
  goods: (shape, seed) => toJpeg(drawGoods(shape, Number(seed))),
  film: (scene) => readFile(join(FILMS, `${scene}.mp4`)),
};

export function mediaBytes(url) {
  const [kind, ...details] = parse(url).name.split('.');
  return MAKERS[kind](...details);
}

const fileOf = (url) => join(MEDIA, basename(url));

/** Makes those of the files that dev/media lacks. Several processes may do so at once. */
export async function renderMedia(urls, onProgress) {
  const missing = uniq(urls).filter((url) => !existsSync(fileOf(url)));
  let done = 0;
  const save = limitAsync(async (url) => {
    const draft = join(MEDIA, `.${randomUUID()}`);
    await writeFile(draft, await mediaBytes(url));
    await rename(draft, fileOf(url));
    onProgress?.(++done, missing.length);
  }, availableParallelism() + 1);

  await mkdir(MEDIA, { recursive: true });
  await Promise.all(missing.map(save));
}
