import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import sql from 'sql-template-tag';

const MID_TRIP = { departs_in_min: -3 * 24 * 60 };

export const written = (text, more) => ({ client_id: randomUUID(), text, ...more });

async function post(client, path, text) {
  const { status, body } = await client.post(path, written(text));
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Both answer the stored message with its `thread`. */
export const ask = (traveller, text) => post(traveller, '/thread/messages', text);
export const reply = (guide, { thread_id }, text) =>
  post(guide, `/threads/${thread_id}/messages`, text);

/** A new destination with two hotels, so that its inbox holds only what one test puts there. */
export async function makeResort(server) {
  const destination = randomUUID();
  const place = { lat: 27.76, lng: -15.58 };
  await server.import('destinations', [
    {
      ref: destination,
      name_nb: 'Puerto de Mogán',
      country_nb: 'Kanariøyene',
      time_zone: 'Atlantic/Canary',
      ...place,
    },
  ]);
  await server.import(
    'hotels',
    ['Solferd Beach Club', 'Villa Mirador'].map((name, at) => ({
      ref: `${destination}-${at + 1}`,
      destination,
      name,
      address: 'Paseo Marítimo 3',
      description_nb: 'Ved stranden.',
      ...place,
    })),
  );

  return {
    destination,
    guide: (columns) => server.guide({ destination, ...columns }),
    /** Signed in, and in the middle of the trip unless `options` say otherwise. */
    traveller: (options) => server.traveller({ ...MID_TRIP, destination, ...options }),
  };
}

/** Lengthens the thread of its one `question` to `length` messages, named "Message 2" and on. */
export const lengthenThread = ({ context }, { thread_id, sent_at }, length) =>
  context.db.run(sql`
    with lengthened as (
      update threads set last_number = ${length}, asked_number = ${length}, revision = ${length}
      where id = ${thread_id})
    insert into messages (thread_id, number, client_id, sender_role, text, sent_at)
    select ${thread_id}, n, n, 'traveller', 'Message ' || n, ${sent_at}
    from generate_series(2, ${length}::integer) n`);
