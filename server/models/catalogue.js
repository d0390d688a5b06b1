import { USUAL_PARTY } from '@solferd/rules/search.js';
import { memoize } from 'es-toolkit';
import sql from 'sql-template-tag';

import { asArray, asObject, inLanguage, toJsonText } from './fragments.js';
import { hotelById } from './trip.js';

const buildProductSql = memoize((language) => {
  const lang = inLanguage(language);
  const destination = sql`
    select id, name ->> ${lang} as name, country ->> ${lang} as country,
      tagline ->> ${lang} as tagline, lat, lng, photo_url, air_c, sea_c
    from destinations where id = p.destination_id`;
  const product = sql`
    select p.id, p.destination_id, p.type, p.name ->> ${lang} as name, p.rating, p.media_urls,
      p.facts ->> ${lang} as facts,
      (select min(prices[$3]) from offers where product_id = p.id and date > $2) as price_from,
      ${asObject(destination)} as destination,
      ${asObject(hotelById(sql`p.hotel_id`, lang))} as hotel
    from products p where p.id = $1`;
  return sql`select ${toJsonText(product)} as json`.text;
});

export async function findProductJson(db, id, today, language) {
  const row = await db.one({ text: buildProductSql(language), values: [id, today, USUAL_PARTY] });
  return row.json;
}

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
