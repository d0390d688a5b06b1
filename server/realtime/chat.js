import { EVENTS } from '@solferd/rules/events.js';
import { id } from '@solferd/rules/fields.js';
import { newMessage } from '@solferd/rules/messages.js';

import { sendMessage } from '../controllers/messages.js';
import { findMessage } from '../models/messages.js';
import { findThread } from '../models/threads.js';

/** Frames that the app may send, by type: `{ body, handle, answer }`. */
export const incoming = {
  [EVENTS.messageSend]: {
    body: newMessage.extend({ thread_id: id.optional() }),
    handle: sendMessage,
    answer: EVENTS.messageDelivered,
  },
};

async function loadThread({ db }, { thread_id }) {
  const thread = await findThread(db, thread_id);
  return thread && { thread_id, thread };
}

/** Loaders, by type, for events that are published as ids. They give nothing for what is gone. */
export const outgoing = {
  [EVENTS.messageNew]: ({ db }, ids) => findMessage(db, ids),
  [EVENTS.threadAnswered]: loadThread,
  [EVENTS.threadChanged]: loadThread,
  [EVENTS.threadClosed]: loadThread,
  [EVENTS.threadEscalated]: loadThread,
};
