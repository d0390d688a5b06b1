import { countBy } from 'es-toolkit';

import { getPaidAppBookings } from '../selectors.js';
import { diffCounts } from './compare.js';

const CONFIRMATION_SUBJECT = /is confirmed|er bekreftet/;

export const formatMailKey = (bookingNumber, recipient) =>
  `mail about ${bookingNumber ?? 'a payment'} to ${recipient}`;

const getMailKey = ({ recipient, text }) => formatMailKey(text.match(/\b\d{8}\b/)?.[0], recipient);

export const getQueuedMailKeys = ({ rows }, subjectPattern) =>
  rows.queued_mails.filter(({ subject }) => subjectPattern.test(subject)).map(getMailKey);

export function checkConfirmations(snapshot) {
  const expectedKeys = getPaidAppBookings(snapshot).map(({ booking_number, user_id }) =>
    formatMailKey(booking_number, snapshot.rowsById.users[user_id].contact_email),
  );
  return diffCounts(expectedKeys, getQueuedMailKeys(snapshot, CONFIRMATION_SUBJECT));
}

/** Strips the headers and the soft line breaks of quoted-printable. */
const getMailBody = (raw) => raw.slice(raw.indexOf('\r\n\r\n')).replaceAll('=\r\n', '');

/** Delivery is at least once: a process can be killed between sending and completing the job. */
export function checkMailDelivery({ rows, receivedMails }) {
  const receivedCounts = countBy(receivedMails, ({ recipients: [recipient], raw }) =>
    getMailKey({ recipient, text: getMailBody(raw) }),
  );
  return Object.entries(countBy(rows.queued_mails, getMailKey)).flatMap(([key, queuedCount]) => {
    const receivedCount = receivedCounts[key] ?? 0;
    return receivedCount < queuedCount
      ? [`${key}: queued ${queuedCount}, received ${receivedCount}`]
      : [];
  });
}
