import { EVENTS } from '@solferd/rules/events.js';
import { range } from 'es-toolkit';

import { written as createMessage } from '../../support/chat.js';

/** Pipelines the messages on a socket, and resends the unacknowledged ones after each reconnect. */
const sendMessages = (journal, sender, messages) =>
  sender.client.runExclusive(async () => {
    const unacknowledged = [...messages];
    while (unacknowledged.length > 0) {
      const connection = await sender.client.getConnection();
      for (const message of unacknowledged) connection.send(EVENTS.messageSend, message);
      try {
        while (unacknowledged.length > 0) {
          const { id, thread_id, number } = await connection.next(EVENTS.messageDelivered);
          const message = unacknowledged.shift();
          journal.messages.push({ ...message, id, thread_id, number, senderId: sender.id });
        }
      } catch {
        sender.client.dropSocket();
      }
    }
  });

export function askQuestions({ fixtures, journal, random, operationIndex }) {
  const questions = range(random.pickone([1, 1, 3])).map((index) =>
    createMessage(`Question ${operationIndex}.${index}`),
  );
  return sendMessages(journal, random.pickone(fixtures.guests), questions);
}

/** A guide replies to an open thread, or closes it. */
export async function handleOpenThread({ fixtures, journal, random, operationIndex }) {
  const guide = random.pickone(fixtures.guides);
  const { items: threads } = (await guide.client.get('/threads')).body;
  if (threads.length === 0) return;
  const thread = random.pickone(threads);

  if (random.bool({ likelihood: 70 })) {
    const reply = createMessage(`Reply ${operationIndex}`, { thread_id: thread.id });
    await sendMessages(journal, guide, [reply]);
  } else {
    const body = { seen_number: thread.last_number };
    const { status } = await guide.client.post(`/threads/${thread.id}/close`, body);
    if (status === 200) journal.incrementCounter('threads closed');
  }
}

export async function sendNotice({ fixtures, journal, random, operationIndex }) {
  const notice = createMessage(`Notice ${operationIndex}`);
  const { body } = await random.pickone(fixtures.guides).client.post('/notices', notice);
  journal.notices.push({ text: notice.text, recipientCount: body.bookings });
}
