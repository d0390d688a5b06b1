import { userInfo } from 'node:os';

import { memoize } from 'es-toolkit';
import pg from 'pg';

// pg reads the user from $USER, which service managers and CI leave unset.
pg.defaults.user ??= userInfo().username;

const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;
// As a JavaScript Date, a calendar day would shift with the process's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let statements = 0;
// A named statement is parsed and planned once for each connection.
const nameOf = memoize(() => `s${(statements += 1)}`);

function queriesOn(client) {
  const query = ({ text, values }) => client.query({ name: nameOf(text), text, values });
  return {
    all: async (statement) => (await query(statement)).rows,
    one: async (statement) => (await query(statement)).rows[0],
    /** Answers how many rows it touched. */
    run: async (statement) => (await query(statement)).rowCount,
    /** Plans afresh each time. It is also what pg-boss asks of a database. */
    executeSql: (text, values) => client.query(text, values),
  };
}

/** Takes statements written with the `sql` tag, whose values always travel as parameters. */
export function openDatabase(url, { size, log }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
  });
  const onLost = (error) => log.warn({ err: error }, 'database connection lost');
  pool.on('error', onLost);
  // The pool listens only to idle connections, and an unheard error would end the process.
  pool.on('acquire', (client) => client.on('error', onLost));
  pool.on('release', (_error, client) => client.off('error', onLost));

  async function transaction(work) {
    const client = await pool.connect();
    const inside = { ...queriesOn(client), transaction: (nested) => nested(inside) };
    let broken;
    try {
      await client.query('begin');
      const result = await work(inside);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}

/** Runs `work` with a context whose `db` is one transaction. Inside another, it joins that one. */
export const transact = (context, work) => context.db.transaction((db) => work({ ...context, db }));
