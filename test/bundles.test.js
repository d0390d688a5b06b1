// Checks what `npm run bundle` has just made.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

import { sumBy, uniq } from 'es-toolkit';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SIZE_BUDGET_MB = 15;

const inDist = (path) => new URL(`../mobile/dist/${path}`, import.meta.url);
const readJson = (path) => JSON.parse(readFileSync(inDist(path)));
const megabytes = (paths) => sumBy(uniq(paths), (path) => statSync(inDist(path)).size) / 1e6;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is bytecode within its budget, with nothing from dev/ or test/`, (t) => {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    assert.equal(readFileSync(inDist(bundle)).toString('hex', 0, 8), HERMES_MAGIC);

    const ours = readJson(`${bundle}.map`).sources.filter(
      (source) => !source.includes('node_modules'),
    );
    assert.ok(ours.some((source) => source.endsWith('src/device/secrets.js')));
    assert.deepEqual(
      ours.filter((source) => /^\/?(\.\.\/)?(dev|test|bench|server|mobile\/test)\//.test(source)),
      [],
    );

    const [code, media] = [megabytes([bundle]), megabytes(assets.map(({ path }) => path))];
    t.diagnostic(`${code.toFixed(1)} MB of bytecode and ${media.toFixed(1)} MB of assets`);
    assert.ok(code + media < SIZE_BUDGET_MB);
  });
}
