import sql from 'sql-template-tag';

export const CHANNEL = 'solferd';

/** Closes the sockets that it reaches. */
export const SESSION_ENDED = 'session.ended';

/** The groups of sockets that an event can be for. */
export const rooms = {
  booking: (id) => `booking:${id}`,
  guides: (destinationId) => `guides:${destinationId}`,
  session: (id) => `session:${id}`,
};

/**
 * Tells every process's sockets once the transaction commits. Each event is
 * `{ rooms, type, data }` and must stay under NOTIFY's 8,000 bytes.
 */
export async function publish(db, events) {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await db.run(
    sql`select count(pg_notify(${CHANNEL}, event)) from unnest(${payloads}::text[]) event`,
  );
}
