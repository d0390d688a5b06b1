import { MESSAGES_PER_PAGE } from '@solferd/rules/messages.js';
import sql, { empty } from 'sql-template-tag';

import { asArray, asObject } from './fragments.js';
import { clockStopped, threadFields } from './threads.js';

const UNIQUE_VIOLATION = '23505';

const messageFields = sql`
  m.id, m.thread_id, m.number, m.client_id, m.sender_role, m.sender_name, m.is_notice, m.text,
  utc(m.sent_at) as sent_at, m.delivered`;
const thread = asObject(sql`select ${threadFields}`);
const withThread = sql`${messageFields}, ${thread} as thread`;

const sameAs = ({ client_id, sender_role }) =>
  sql`m.thread_id = t.id and m.client_id = ${client_id} and m.sender_role = ${sender_role}`;

/** Numbers and stores a message in each thread that matches `which` and doesn't have it yet. */
const appended = (which, message, threadChanges = empty) => sql`
  with numbered as (
    update threads t set last_number = last_number + 1, revision = revision + 1 ${threadChanges}
    where ${which} and not exists (select from messages m where ${sameAs(message)})
    returning t.*),
  stored as (
    insert into messages
      (thread_id, number, client_id, sender_role, sender_name, is_notice, text, sent_at)
    select id, last_number, ${message.client_id}, ${message.sender_role}, ${message.sender_name},
      ${message.is_notice ?? false}, ${message.text}, ${message.sent_at}
    from numbered returning *)
  select ${withThread} from stored m join numbered t on t.id = m.thread_id`;

const question = (which, message) =>
  appended(
    which,
    message,
    sql`, status = 'open', asked_number = last_number + 1,
      first_unanswered_at = coalesce(first_unanswered_at, ${message.sent_at})`,
  );

export const appendQuestion = (db, which, message) => db.one(question(which, message));

/** Stores nothing unless the thread is already waiting. It needs no lock or transaction. */
export const appendFollowUp = (db, which, message) =>
  db.one(question(sql`${which} and t.status = 'open'`, message)).catch((error) => {
    // The same message came by two ways at once, and the other was first.
    if (error.code !== UNIQUE_VIOLATION) throw error;
  });

export const appendReply = (db, which, message) =>
  db.one(
    appended(
      which,
      message,
      sql`, status = 'answered', answered_number = last_number + 1, ${clockStopped(message.sent_at)}`,
    ),
  );

export const appendNotice = (db, bookingIds, message) =>
  db.all(appended(sql`t.booking_id = any(${bookingIds})`, { ...message, is_notice: true }));

export const findEarlierCopy = (db, which, message) =>
  db.one(sql`
    select ${withThread} from threads t join messages m on ${sameAs(message)} where ${which}`);

export const findMessage = (db, { thread_id, number }) =>
  db.one(sql`
    select ${withThread} from threads t join messages m on m.thread_id = t.id
    where t.id = ${thread_id} and m.number = ${number}`);

/** The thread, and a page of messages from the number `after` on, or without it, the latest. */
export const findMessagePage = (db, which, after) =>
  db.one(sql`
    select ${thread} as thread, ${asArray(sql`
      select ${messageFields} from messages m
      where m.thread_id = t.id and m.number > page.after
        and m.number <= page.after + ${MESSAGES_PER_PAGE}
      order by m.number`)} as items
    from threads t,
      lateral (select coalesce(${after}, t.last_number - ${MESSAGES_PER_PAGE}) as after) page
    where ${which}`);
