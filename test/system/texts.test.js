import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { flattenObject, mapValues, uniq } from 'es-toolkit';

import { textFiles, texts } from '../support/texts.js';

const APP = new URL('../../mobile/src/', import.meta.url);

const source = readdirSync(APP, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(new URL(file, APP), 'utf8'))
  .join('\n');

const keys = textFiles.flatMap((file) => Object.keys(flattenObject(file.en)));

const blanksIn = (language) =>
  mapValues(flattenObject(texts[language]), (text) => uniq(text.match(/{{\w+}}/g) ?? []).sort());

test('both languages have the same texts, with the same blanks to fill', () => {
  assert.deepEqual(blanksIn('nb'), blanksIn('en'));
});

test('no two files define the same text', () => {
  assert.deepEqual(
    keys.filter((key, at) => keys.indexOf(key) !== at),
    [],
  );
});

test('every text that the code names exists', () => {
  const named = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  assert.ok(named.length > 100);
  assert.deepEqual(
    named.filter((name) => !keys.some((key) => key === name || key.startsWith(`${name}_`))),
    [],
  );
});
