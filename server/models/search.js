import { PRODUCT_TYPES } from '@solferd/rules/booking.js';
import { memoize } from 'es-toolkit';
import sql, { join, raw } from 'sql-template-tag';
import { NIL } from 'uuid';

import { asObject, inLanguage, toJsonText } from './fragments.js';

export const PAGE_SIZE = 20;
export const FEW_OFFERS = 600;

const BEFORE_ALL = { position: -(2 ** 31), id: NIL };

// A limit that the planner can't see makes it choose a plan that starts fast and can stop early.
const atMost = (count) => raw(`(select ${count})`);
const oneMoreThanAPage = atMost(PAGE_SIZE + 1);
const asManyAsAsked = atMost('null::int');

// Read through this, the values are hidden from the planner. It then plans each shape of query
// once, where planning it for each search would take longer than running it.
const CRITERIA = raw(`criteria as materialized (
  select $1::date as first_day, $2::date as last_day, $3::int as party, $4::text as type,
    $5::tsquery as words, $6::int as after_position, $7::uuid as after_id)`);
const getCriterion = (name) => raw(`(select ${name} from criteria)`);
const toQueryValues = ({ from, to = 'infinity', party, type, words, after = BEFORE_ALL }) => [
  from,
  to,
  party,
  type,
  words,
  after.position,
  after.id,
];

const isInDateRange = sql`date between ${getCriterion('first_day')} and ${getCriterion('last_day')}`;
const isAfterCursor = (position, id) =>
  sql`(${position}, ${id}) > (${getCriterion('after_position')}, ${getCriterion('after_id')})`;

const productsInDateRange = sql`
  select product_id from offers
  where largest_party > 0 and largest_party >= ${getCriterion('party')} and ${isInDateRange}
    and (type = ${getCriterion('type')}) is not false`;

const cheapestOffer = sql`
  select prices[${getCriterion('party')}] as price, date, nights from offers
  where product_id = e.product_id and ${isInDateRange} and largest_party >= ${getCriterion('party')}
  order by 1, 2, 3 limit 1`;

// The function form of @@ can't use the GIN index, which keeps the planner on the driving scan.
const matchesWords = sql`ts_match_vq(words, ${getCriterion('words')})`;

/** Selects the candidate entries and their `position`, using `drivingScan`. */
function selectEntries({ drivingScan, sort, hasWords, hasType }) {
  const all = sql`select product_id, ${raw(`by_${sort}`)} as position from search_entries`;
  const wordCondition = hasWords ? matchesWords : sql`true`;
  const typeCondition = hasType ? sql`type = ${getCriterion('type')}` : sql`true`;
  return {
    order: sql`${all} where ${typeCondition} and ${wordCondition}`,
    words: sql`${all} where words @@ ${getCriterion('words')} order by 2, 1`,
    dates: sql`${all} where product_id = any(array(${productsInDateRange})) and ${wordCondition} order by 2, 1`,
  }[drivingScan];
}

const bookable = (products, position) => sql`
  select e.product_id, ${position} as position, o.price, o.date, o.nights
  from (${products}) e, lateral (${cheapestOffer}) o
  where ${isAfterCursor(position, sql`e.product_id`)}`;

const inEntryOrder = (select, limit) =>
  sql`${select} order by e.position, e.product_id limit ${limit}`;

// No offer is under its product's list price. So a page of those with the lowest list prices
// shows how high a list price can be and still belong on the true page.
function selectCheapestEntries(shape) {
  const all = bookable(selectEntries(shape), sql`o.price`);
  const ceiling = sql`select max(price) from (${inEntryOrder(all, oneMoreThanAPage)}) likely`;
  const contenders = inEntryOrder(sql`${all} and e.position <= (${ceiling})`, asManyAsAsked);
  return sql`select * from (${contenders}) contenders order by price, product_id limit ${oneMoreThanAPage}`;
}

// This reads up the party's price index. Unlike DISTINCT, a recursive UNION drops a product's
// dearer offers as they come, and so can stop when the page is full.
function selectByPriceIndex({ party, hasType }) {
  const price = raw(`prices[${party}]`);
  const types = hasType ? [getCriterion('type')] : PRODUCT_TYPES.map((type) => raw(`'${type}'`));
  const offersOf = (type) => sql`(
    select ${price} as price, product_id from offers
    where type = ${type} and ${price} is not null and ${isInDateRange}
      and ${isAfterCursor(price, sql`product_id`)}
    order by 1, 2 limit ${asManyAsAsked})`;
  const products = sql`
    with recursive met as (
      (select product_id from (${join(types.map(offersOf), ' union all ')}) offered
        order by price, product_id limit ${asManyAsAsked})
      union select product_id from met)
    select product_id from met`;
  return sql`${bookable(products, sql`o.price`)} limit ${oneMoreThanAPage}`;
}

function selectHits(shape) {
  if (shape.sort !== 'price')
    return inEntryOrder(bookable(selectEntries(shape), sql`e.position`), oneMoreThanAPage);
  return shape.drivingScan === 'prices' ? selectByPriceIndex(shape) : selectCheapestEntries(shape);
}

const selectCard = (lang) => sql`
  select p.id, p.type, p.name ->> ${lang} as name, d.name ->> ${lang} as destination_name,
    d.country ->> ${lang} as country, p.rating, coalesce(p.photo_url, d.photo_url) as photo_url,
    hit.price as price_from, hit.date, hit.nights
  from products p join destinations d on d.id = p.destination_id where p.id = hit.product_id`;

const buildPageSql = memoize(
  (shape) => {
    const pageSize = raw(String(PAGE_SIZE));
    const card = asObject(selectCard(inLanguage(shape.language)));
    const page = sql`
      select coalesce(json_agg(${card}) filter (where number <= ${pageSize}), '[]') as items,
        case when count(*) > ${pageSize}
          then max(position || '_' || product_id) filter (where number = ${pageSize})
        end as next_cursor
      from (
        select *, row_number() over (order by position, product_id) as number
        from (${selectHits(shape)}) unnumbered) hit`;
    return sql`with ${CRITERIA} select ${toJsonText(page)} as json`.text;
  },
  { getCacheKey: (shape) => Object.values(shape).join() },
);

/**
 * Returns `{ items, next_cursor }` as JSON text. `drivingScan` is one of: the entries with
 * the `words`, the offers on the `dates`, all offers by `prices`, or all entries in sort `order`.
 */
export async function findPageJson(db, criteria, { drivingScan, sort, language }) {
  const text = buildPageSql({
    drivingScan,
    sort,
    language,
    hasType: Boolean(criteria.type),
    hasWords: Boolean(criteria.words),
    party: drivingScan === 'prices' ? criteria.party : undefined,
  });
  return (await db.one({ text, values: toQueryValues(criteria) })).json;
}

const countText = sql`
  with ${CRITERIA}
  select count(*) from (${productsInDateRange} order by date limit ${atMost(FEW_OFFERS)}) few`.text;

/** How many offers suit the party, dates and type, counting no further than `FEW_OFFERS`. */
export const countOffers = async (db, criteria) =>
  (await db.one({ text: countText, values: toQueryValues(criteria) })).count;
