import sql from 'sql-template-tag';

import { createBatchedQuery } from '../database/batch.js';
import { asRowsOf } from './rows.js';

export const findProductsToIndex = (db, { destinationIds = [], hotelIds = [], productIds = [] }) =>
  db.all(sql`
    select p.id, p.type, p.name, p.rating, p.themes, p.on_sale, p.price_from, p.destination_id,
      h.name as hotel_name, d.name as place_name, d.country, d.aliases,
      d.featured_rank is not null as featured,
      coalesce((select tsvector_to_array(words) from search_entries where product_id = p.id), '{}')
        as stored_words
    from products p
    join destinations d on d.id = p.destination_id
    left join hotels h on h.id = p.hotel_id
    where p.id = any(${productIds}) or p.destination_id = any(${destinationIds})
      or p.hotel_id = any(${hotelIds})`);

export async function addWordCounts(db, changes) {
  await db.run(sql`
    insert into search_words (word, entry_count)
    select word, entry_count from ${asRowsOf('search_words', changes)}
    on conflict (word) do update set entry_count = search_words.entry_count + excluded.entry_count`);
  await db.run(sql`delete from search_words where entry_count = 0`);
}

/** Estimates how many products have a word that starts with `prefix`. */
export const countEntriesWithPrefix = createBatchedQuery(
  'prefix text',
  sql`(
    select coalesce(sum(entry_count), 0)::int from search_words
    where word >= input.prefix and word < input.prefix || chr(1114111))`,
);

/** Words that begin like one of the patterns made from `typed`, and whether that is the `whole`. */
export const findWordsLike = (db, typed, patterns) =>
  db.all(sql`
    select word, entry_count, word like any(${patterns}) as whole from search_words
    where openings && (select openings(${typed})) and word not like '#%'
      and word like any((select ${patterns.map((pattern) => `${pattern}%`)}::text[])::text[])
    order by whole desc, entry_count desc, word limit 20`);
