import { uniq } from 'es-toolkit';

import { wordsOf } from './words.js';

const MAX_QUERY_WORDS = 8;

// Both lists are in the folded form that `wordsOf` returns.
const TYPES_BY_KEYWORD = new Map([
  ['charter', 'package'],
  ['cruise', 'cruise'],
  ['flight', 'flight'],
  ['flights', 'flight'],
  ['fly', 'flight'],
  ['package', 'package'],
  ['pakkereise', 'package'],
]);
// "hotel" selects no type, because packages include a hotel too.
const STOP_WORDS = new Set(
  'ferie holiday hotel hotell hoteller hotels i in pa reise reiser til to trip trips'.split(' '),
);

const isGenericWord = (word) => STOP_WORDS.has(word) || TYPES_BY_KEYWORD.has(word);

/**
 * Splits `text`, such as "fly til Kreta", into the `words` to match and the product `type` that it
 * names, if any. Text with only generic words is matched as it is.
 */
export function parseQueryText(text) {
  const words = uniq(wordsOf(text)).slice(0, MAX_QUERY_WORDS);
  const specificWords = words.filter((word) => !isGenericWord(word));
  const type = words.map((word) => TYPES_BY_KEYWORD.get(word)).find(Boolean);
  return { words: type || specificWords.length > 0 ? specificWords : words, type };
}
