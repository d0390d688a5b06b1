import { uniq } from 'es-toolkit';

import { idFor } from '../../models/ids.js';
import { upsertRows } from '../../models/rows.js';
import { addWordCounts, findProductsToIndex } from '../../models/searchWords.js';
import { lockCatalogue } from '../offers.js';
import { spellingsOf, tagOf } from './words.js';

// "Recommended" is the rating, with so many stars more for what the operator puts first.
const FEATURED_BONUS = 0.5;
const TYPE_BONUS = { package: 0.3, cruise: 0.2, hotel: 0.1, flight: -0.5 };

const highestFirst = (stars) => -Math.round(stars * 1000);

function wordsFor({ name, hotel_name, place_name, aliases, country, ...product }) {
  const placeNames = [...Object.values(place_name), ...aliases];
  const runTogether = placeNames.map((place) => place.replace(/[\s-]/g, ''));
  const others = [...Object.values(name), ...Object.values(country), hotel_name ?? ''];
  const themeIds = uniq(product.themes).map((ref) => idFor('themes', ref));
  return [
    ...spellingsOf(uniq([...placeNames, ...runTogether, ...others])),
    ...[product.type, product.destination_id, ...themeIds].map(tagOf),
  ];
}

const entryOf = ({ id, type, rating, featured, price_from, words }) => ({
  product_id: id,
  type,
  words: words.join(' '),
  by_recommended: highestFirst(rating + TYPE_BONUS[type] + (featured ? FEATURED_BONUS : 0)),
  by_rating: highestFirst(rating),
  by_price: price_from,
});

function countChanges(products) {
  const changes = new Map();
  const add = (word, by) => changes.set(word, (changes.get(word) ?? 0) + by);
  for (const { words, stored_words } of products) {
    for (const word of words) add(word, 1);
    for (const word of stored_words) add(word, -1);
  }
  return [...changes].flatMap(([word, by]) => (by === 0 ? [] : { word, entry_count: by }));
}

/** Indexes anew the products that `changed` names: `{ destinationIds, hotelIds, productIds }`. */
export async function refreshSearchWords({ db }, changed) {
  await lockCatalogue(db);
  const products = (await findProductsToIndex(db, changed)).map((product) => ({
    ...product,
    words: product.on_sale ? wordsFor(product) : [],
  }));
  await upsertRows(db, 'search_entries', products.map(entryOf), { key: 'product_id' });
  await addWordCounts(db, countChanges(products));
}
