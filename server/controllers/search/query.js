import { uniq } from 'es-toolkit';

import { wordsOf } from './words.js';

const MAX_QUERY_WORDS = 8;
// Departure cities are not indexed.
const ORIGIN_PHRASE = /\b(fra|from)\s+\S+/gi;

// These are in the folded form that `wordsOf` returns.
const KEYWORDS = {
  cruise: ['cruise', 'cruises'],
  flight: ['flight', 'flights', 'fly', 'flybillett', 'flybilletter', 'flyreise', 'flyreiser'],
  hotel: ['hotel', 'hotell', 'hoteller', 'hotels'],
  package: ['charter', 'chartertur', 'package', 'packages', 'pakkereise', 'pakkereiser'],
};
const STOP_WORDS = 'and ferie fra from holiday i in og pa reise reiser til to trip trips'.split(
  ' ',
);
const GENERIC_WORDS = [...STOP_WORDS, ...Object.values(KEYWORDS).flat()];

/** "hotel" alone selects no type, because packages include a hotel too. */
function findProductType(words) {
  const mentions = (type) => KEYWORDS[type].some((keyword) => words.includes(keyword));
  if (mentions('flight') && mentions('hotel')) return 'package';
  return ['cruise', 'package', 'flight'].find(mentions);
}

export const isGenericPrefix = (word) => GENERIC_WORDS.some((generic) => generic.startsWith(word));

/** Splits `text`, such as "fly til Kreta", into the `words` to match and the `type` that it names. */
export function parseQueryText(text) {
  const words = uniq(wordsOf(text.replace(ORIGIN_PHRASE, ''))).slice(0, MAX_QUERY_WORDS);
  return {
    words: words.filter((word) => !GENERIC_WORDS.includes(word)),
    type: findProductType(words),
  };
}
