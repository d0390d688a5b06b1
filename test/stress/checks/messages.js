import { range } from 'es-toolkit';

import { diffCounts } from './compare.js';

const COMPARED_FIELDS = ['id', 'thread_id', 'number', 'client_id', 'text'];

// The response to a notice has only a recipient count, so its copies are compared by text.
const formatMessage = (message) =>
  message.is_notice ? message.text : JSON.stringify(message, COMPARED_FIELDS);

function checkStoredOnce({ journal, rows }) {
  const acknowledged = [
    ...journal.messages.map(formatMessage),
    ...journal.notices.flatMap(({ text, recipientCount }) => Array(recipientCount).fill(text)),
  ];
  return diffCounts(acknowledged, rows.messages.map(formatMessage));
}

function checkSenderOrder({ journal }) {
  const lastNumbers = {};
  const violations = [];
  for (const { senderId, thread_id, number, text } of journal.messages) {
    const key = `${senderId}/${thread_id}`;
    if (number <= lastNumbers[key]) {
      violations.push(`"${text}" has number ${number}, but was sent after ${lastNumbers[key]}`);
    }
    lastNumbers[key] = number;
  }
  return violations;
}

const checkNumbering = ({ rows }) =>
  diffCounts(
    rows.threads.flatMap(({ id, last_number }) =>
      range(1, last_number + 1).map((number) => `message ${number} of thread ${id}`),
    ),
    rows.messages.map(({ number, thread_id }) => `message ${number} of thread ${thread_id}`),
  );

export const checkMessages = (snapshot) => [
  ...checkStoredOnce(snapshot),
  ...checkSenderOrder(snapshot),
  ...checkNumbering(snapshot),
];
