import { USUAL_PARTY } from '@solferd/rules/search.js';
import sql from 'sql-template-tag';

import { createBatchedQuery } from '../database/batch.js';
import { asArray, asObject, inLanguage, toJsonText } from './fragments.js';
import { hotelById } from './trip.js';

const productDestination = sql`
  select id, name ->> input.language as name, country ->> input.language as country,
    tagline ->> input.language as tagline, lat, lng, photo_url, air_c, sea_c
  from destinations where id = p.destination_id`;

const lowestPrice = sql`
  select min(prices[${USUAL_PARTY}]) from offers
  where product_id = p.id and date > input.today`;

export const findProductJson = createBatchedQuery(
  'id uuid, today date, language text',
  toJsonText(sql`
    select p.id, p.destination_id, p.type, p.name ->> input.language as name, p.rating,
      p.media_urls, p.facts ->> input.language as facts, (${lowestPrice}) as price_from,
      ${asObject(productDestination)} as destination,
      ${asObject(hotelById(sql`p.hotel_id`, sql`input.language`))} as hotel
    from products p where p.id = input.id`),
);

/** The featured places and the themes that have anything on sale. */
export function findInspiration(db, language) {
  const lang = inLanguage(language);
  const onSale = sql`exists (select from search_words where word = '#' || id)`;
  const places = sql`
    select id, name ->> ${lang} as name, country ->> ${lang} as country,
      tagline ->> ${lang} as tagline, photo_url
    from destinations where featured_rank is not null and ${onSale}
    order by featured_rank, ref limit 12`;
  const themes = sql`
    select id, name ->> ${lang} as name, photo_url from themes where ${onSale} order by position, ref`;
  return db.one(sql`select ${asArray(places)} as places, ${asArray(themes)} as themes`);
}
