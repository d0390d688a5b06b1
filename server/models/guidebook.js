import sql from 'sql-template-tag';

import { asArray, asObject, inLanguage } from './fragments.js';

const entries = (lang) => sql`
  select id, section, title ->> ${lang} as title, text ->> ${lang} as text, photo_url
  from guide_entries where destination_id = d.id order by position, ref`;

const practical = (lang) => sql`
  select d.currency, d.plugs, d.emergency_number, d.roaming ->> ${lang} as roaming`;

const content = (lang) => sql`
  select d.id as destination_id, ${lang} as language, d.country ->> ${lang} as country,
    coalesce(d.guide_page_title, d.name) ->> ${lang} as title,
    coalesce(d.guide_intro, d.tagline) ->> ${lang} as intro, d.photo_url,
    ${asObject(practical(lang))} as practical, ${asArray(entries(lang))} as entries`;

const edition = (lang) => sql`
  select source, version, rebuild_at, octet_length(zip) as size_bytes
  from guidebooks where destination_id = d.id and language = ${lang}`;

/** What a guidebook would be built from now (`content`), and the `stored` edition, if any. */
export function findGuidebook(db, destinationId, language) {
  const lang = inLanguage(language);
  return db.one(sql`
    select ${asObject(content(lang))} as content, ${asObject(edition(lang))} as stored
    from destinations d where d.id = ${destinationId}`);
}

export const findZip = (db, destinationId, language) =>
  db.one(sql`
    select version, zip from guidebooks
    where destination_id = ${destinationId} and language = ${language}`);

export const saveEdition = (db, { destination_id, language, source, version, zip, rebuild_at }) =>
  db.run(sql`
    insert into guidebooks (destination_id, language, source, version, zip, rebuild_at)
    values (${destination_id}, ${language}, ${source}, ${version}, ${zip}, ${rebuild_at})
    on conflict (destination_id, language) do update set source = excluded.source,
      version = excluded.version, zip = excluded.zip, rebuild_at = excluded.rebuild_at`);

/** Sets `guide_size_bytes` to that of the larger language. Answers whether that changed it. */
export const recordGuidebookSize = (db, destinationId) =>
  db.run(sql`
    update destinations set guide_size_bytes = largest
    from (select max(octet_length(zip)) as largest from guidebooks
      where destination_id = ${destinationId}) sizes
    where id = ${destinationId} and guide_size_bytes <> largest`);

export const findBookedDestinations = (db, now) =>
  db.all(sql`
    select id from destinations d
    where exists (select from bookings where destination_id = d.id and ends_at > ${now})`);
