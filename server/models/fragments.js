import { LANGUAGES } from '@solferd/rules/languages.js';
import sql, { raw } from 'sql-template-tag';

const KEYS = Object.fromEntries(LANGUAGES.map((language) => [language, raw(`'${language}'`)]));

/** Picks from a two-language column, as in `name ->> ${inLanguage(language)}`. */
export const inLanguage = (language) => KEYS[language];

/** A select's one row as a JSON object, or null. */
export const asObject = (select) => sql`(select to_json(found) from (${select}) found)`;

/** Like `asObject`, but as text that goes to the client without being parsed and serialised again. */
export const toJsonText = (select) => sql`${asObject(select)}::text`;

/** A select's rows as a JSON array. */
export const asArray = (select) =>
  sql`(select coalesce(json_agg(found), '[]') from (${select}) found)`;
