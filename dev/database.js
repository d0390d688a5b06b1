// Imported for pg's defaults, which it sets.
import '@solferd/server/database/pool.js';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

async function runOn(url, statement) {
  const client = new pg.Client(String(url));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of the database `name`, on the same server as `url`. */
export const siblingOf = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

const quotedName = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

/** Empty, or a copy of the database at `original`. */
export const createDatabase = (url, original = siblingOf(url, 'template1')) =>
  runOn(
    siblingOf(url, 'postgres'),
    `create database ${quotedName(url)} template ${quotedName(original)}`,
  );

export const dropDatabase = (url) =>
  runOn(siblingOf(url, 'postgres'), `drop database if exists ${quotedName(url)} with (force)`);

export const ensureDatabase = (url) =>
  runOn(url, 'select').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });
