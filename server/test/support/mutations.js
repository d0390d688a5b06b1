import { randomUUID } from 'node:crypto';

import { get, set, unset } from 'es-toolkit/compat';
import fc from 'fast-check';

import { createBadHeader, createBadJson, createBadUrlComponent } from './badValues.js';
import { listKeyPaths } from './routeRequests.js';

const COMMON_HEADERS = [
  'Accept-Encoding',
  'Accept-Language',
  'Authorization',
  'Content-Encoding',
  'Content-Type',
  'If-None-Match',
];
const PLACEHOLDER = randomUUID();

/** Returns the key paths of the body, and of each parameter, header and nested field. */
export const listMutablePaths = (request) =>
  listKeyPaths(request).filter((keyPath) => keyPath.length > 1 || keyPath[0] === 'body');

function createBadValue(request, keyPath, foreignIds) {
  const [part, name] = keyPath;
  if (part === 'body') return createBadJson(get(request, keyPath), foreignIds);
  if (part === 'headers') return createBadHeader(foreignIds);
  return createBadUrlComponent(name, foreignIds);
}

/** An arbitrary of `{ keyPath, encodedValue }` for `request`. A null value removes the field. */
export function createMutationArbitrary(request, foreignIds) {
  const commonHeaderPath = fc.constantFrom(...COMMON_HEADERS).map((name) => ['headers', name]);
  return fc
    .oneof(commonHeaderPath, ...listMutablePaths(request).map(fc.constant))
    .chain((keyPath) =>
      fc.record({
        keyPath: fc.constant(keyPath),
        encodedValue: fc.option(createBadValue(request, keyPath, foreignIds), { freq: 20 }),
      }),
    );
}

/** Returns a mutated copy of `request`, with its body serialized. */
export function applyMutation(request, { keyPath, encodedValue }) {
  const mutated = structuredClone(request);
  if (encodedValue === null) unset(mutated, keyPath);
  else set(mutated, keyPath, keyPath[0] === 'body' ? PLACEHOLDER : encodedValue);
  // Spliced in as text, because JSON.stringify cannot produce malformed or very deep JSON.
  const body = JSON.stringify(mutated.body)?.replace(`"${PLACEHOLDER}"`, () => encodedValue);
  return { ...mutated, body };
}
