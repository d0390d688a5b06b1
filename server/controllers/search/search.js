import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { addDays } from '@solferd/rules/dates.js';
import { sum } from '@solferd/rules/money.js';
import { USUAL_PARTY } from '@solferd/rules/search.js';
import { uniq } from 'es-toolkit';

import { countOffers, FEW_OFFERS, findPageJson, PAGE_SIZE } from '../../models/search.js';
import { countEntriesWithPrefix, findWordsLike } from '../../models/searchWords.js';
import { todayAtHome } from '../../time.js';
import { tagOf, typoPatterns, wordsOf } from './words.js';

const EMPTY_PAGE = { items: [], next_cursor: null };
const MAX_QUERY_WORDS = 8;
const TYPE_TAGS = PRODUCT_TYPES.map(tagOf);
// With fewer letters than these, too much is one typo away.
const LETTERS_TO_MEND = { word: 3, beginning: 5 };

/** The words that are one typo away, or failing that, those whose beginning is. */
async function mend(db, typed) {
  const tooShort = typed.length < LETTERS_TO_MEND.word;
  const near = tooShort ? [] : await findWordsLike(db, typed, typoPatterns(typed));
  const whole = near.filter((word) => word.whole);
  const words = whole.length > 0 || typed.length < LETTERS_TO_MEND.beginning ? whole : near;
  return {
    query: `(${words.map(({ word }) => word).join(' | ')})`,
    count: sum(words.map((word) => word.entry_count)),
  };
}

/** The words as a tsquery, and whether few products have them all. Nothing if one is unknown. */
async function lookUp(db, words) {
  const counts = await Promise.all(
    [...words, ...TYPE_TAGS].map((prefix) => countEntriesWithPrefix(db, { prefix })),
  );
  const total = sum(counts.slice(words.length));
  const terms = await Promise.all(
    words.map((word, at) =>
      counts[at] > 0 ? { query: `${word}:*`, count: counts[at] } : mend(db, word),
    ),
  );
  const expected = terms.reduce((left, { count }) => (left * count) / total, total);
  if (!expected) return undefined;
  // Fetching them all reads `expected` entries; walking in order reads this many for a page.
  const walked = (PAGE_SIZE * total) / expected;
  return { query: terms.map(({ query }) => query).join(' & '), few: expected < walked };
}

function parseCriteria(context, { from, to, travellers, type, cursor }) {
  const tomorrow = addDays(todayAtHome(context), 1);
  return { from: from > tomorrow ? from : tomorrow, to, party: travellers, type, after: cursor };
}

/** Estimates each filter's selectivity first, so that the most selective one drives the scan. */
export async function search(context, { query, language }) {
  const { db } = context;
  const { q, destination, theme, type, sort } = query;
  const criteria = parseCriteria(context, query);

  const hasOfferFilter = query.from || query.to || query.travellers > USUAL_PARTY;
  const offerCount = hasOfferFilter ? await countOffers(db, criteria) : FEW_OFFERS;
  if (offerCount === 0) return EMPTY_PAGE;

  const queryWords = uniq(wordsOf(q)).slice(0, MAX_QUERY_WORDS);
  const tags = [destination, theme, type].filter(Boolean).map(tagOf);
  const hasWordFilter = queryWords.length > 0 || destination || theme;
  const wordMatch = hasWordFilter ? await lookUp(db, [...queryWords, ...tags]) : {};
  if (!wordMatch) return EMPTY_PAGE;

  const drivingScan =
    (wordMatch.few && 'words') ||
    (offerCount < FEW_OFFERS && 'dates') ||
    (sort === 'price' && !hasWordFilter ? 'prices' : 'order');
  return findPageJson(db, { ...criteria, words: wordMatch.query }, { drivingScan, sort, language });
}
