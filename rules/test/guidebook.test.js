import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatSize } from '../guidebook.js';
import { pictureFormat } from '../pictures.js';

test('a size is rounded up, with the decimal sign of the language', () => {
  assert.equal(formatSize(1, 'en'), '1\u00a0kB');
  assert.equal(formatSize(999_001, 'en'), '1\u00a0MB');
  assert.equal(formatSize(2_310_000, 'en'), '2.4\u00a0MB');
  assert.equal(formatSize(2_310_000, 'nb'), '2,4\u00a0MB');
});

test('a picture is known by its first bytes, and a web page is not one', () => {
  const formatOf = (start) => pictureFormat(Buffer.from(start, 'latin1'));
  assert.equal(formatOf('\xff\xd8\xff\xe0'), 'jpg');
  assert.equal(formatOf('RIFF\n\r\0\0WEBPVP8 '), 'webp');
  assert.equal(formatOf('<!doctype html>'), undefined);
});
