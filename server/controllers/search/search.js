import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { addDays } from '@solferd/rules/dates.js';
import { sum } from '@solferd/rules/money.js';
import { USUAL_PARTY } from '@solferd/rules/search.js';

import { countOffers, FEW_OFFERS, findPageJson, PAGE_SIZE } from '../../models/search.js';
import { countEntriesWithPrefix, findWordsLike } from '../../models/searchWords.js';
import { todayAtHome } from '../../time.js';
import { isGenericPrefix, parseQueryText } from './query.js';
import { tagOf, typoPatterns } from './words.js';

const EMPTY_PAGE_JSON = JSON.stringify({ items: [], next_cursor: null });
const TYPE_TAGS = PRODUCT_TYPES.map(tagOf);
// Shorter input is within one typo of too many words.
const MIN_WORD_LENGTH_TO_CORRECT = 3;
const MIN_PREFIX_LENGTH_TO_CORRECT = 5;

/** Matches the words within one typo of `typedWord`, or else those with a prefix that is. */
async function correctTypo(db, typedWord) {
  if (typedWord.length < MIN_WORD_LENGTH_TO_CORRECT) return { count: 0 };
  const candidates = await findWordsLike(db, typedWord, typoPatterns(typedWord));
  const wholeWords = candidates.filter((candidate) => candidate.whole);
  const allowsPrefixes =
    wholeWords.length === 0 && typedWord.length >= MIN_PREFIX_LENGTH_TO_CORRECT;
  const matches = allowsPrefixes ? candidates : wholeWords;
  return {
    query: `(${matches.map((match) => match.word).join(' | ')})`,
    count: sum(matches.map((match) => match.entry_count)),
  };
}

/** Returns the tsquery for `words` and whether it `isSelective`, or undefined if a word is unknown. */
async function resolveWords(db, words) {
  const counts = await Promise.all(
    [...words, ...TYPE_TAGS].map((prefix) => countEntriesWithPrefix(db, { prefix })),
  );
  const productCount = sum(counts.slice(words.length));
  const terms = await Promise.all(
    words.map((word, index) =>
      counts[index] > 0 ? { query: `${word}:*`, count: counts[index] } : correctTypo(db, word),
    ),
  );
  const estimatedMatchCount = terms.reduce(
    (estimate, { count }) => (estimate * count) / productCount,
    productCount,
  );
  if (!estimatedMatchCount) return undefined;
  // The word index reads every match. A scan in sort order reads this many entries to fill a page.
  const orderedScanCount = (PAGE_SIZE * productCount) / estimatedMatchCount;
  return {
    query: terms.map((term) => term.query).join(' & '),
    isSelective: estimatedMatchCount < orderedScanCount,
  };
}

function parseCriteria(context, { from, to, travellers, type, cursor }) {
  const tomorrow = addDays(todayAtHome(context), 1);
  return { from: from > tomorrow ? from : tomorrow, to, party: travellers, type, after: cursor };
}

/** Estimates each filter's selectivity first, so that the most selective one drives the scan. */
async function runSearch(context, query, queryWords, language) {
  const { db } = context;
  const { destination, theme, type, sort } = query;
  const criteria = parseCriteria(context, query);

  const hasOfferFilter = query.from || query.to || query.travellers > USUAL_PARTY;
  const offerCount = hasOfferFilter ? await countOffers(db, criteria) : FEW_OFFERS;
  if (offerCount === 0) return EMPTY_PAGE_JSON;

  const tags = [destination, theme, type].filter(Boolean).map(tagOf);
  const hasWordFilter = queryWords.length > 0 || destination || theme;
  const wordMatch = hasWordFilter ? await resolveWords(db, [...queryWords, ...tags]) : {};
  if (!wordMatch) return EMPTY_PAGE_JSON;

  const drivingScan =
    (wordMatch.isSelective && 'words') ||
    (offerCount < FEW_OFFERS && 'dates') ||
    (sort === 'price' && !hasWordFilter ? 'prices' : 'order');
  return findPageJson(db, { ...criteria, words: wordMatch.query }, { drivingScan, sort, language });
}

export async function search(context, { query, language }) {
  const { words, type } = parseQueryText(query.q);
  const typedQuery = { ...query, type: query.type ?? type };
  const pageJson = await runSearch(context, typedQuery, words, language);

  // In "kreta hot", the last word is probably an unfinished "hotell".
  const endsInGenericPrefix = words.length > 0 && isGenericPrefix(words.at(-1));
  if (endsInGenericPrefix && JSON.parse(pageJson).items.length === 0)
    return runSearch(context, typedQuery, words.slice(0, -1), language);
  return pageJson;
}
