import { newMessage, newNotice, THREAD_STATUSES } from '@solferd/rules/messages.js';
import { z } from 'zod';

import { closeThread, listThreads, showInbox, showThreadBooking } from '../controllers/inbox.js';
import { listMessages, sendMessage } from '../controllers/messages.js';
import { listAudiences, sendNotice } from '../controllers/notices.js';
import { idParam } from './params.js';

const position = z.int().min(0).max(1_000_000_000);
const positionInQuery = z.coerce.number().pipe(position);
const pageQuery = z.object({ after: positionInQuery.optional() });

export const chatRoutes = [
  {
    method: 'get',
    path: '/thread/messages',
    summary: "The booking's messages after a number, or without one, the latest page",
    access: ['traveller'],
    query: pageQuery,
    handle: listMessages,
  },
  {
    method: 'post',
    path: '/thread/messages',
    summary: 'Asks the guides, as `message.send` does on a socket',
    access: ['traveller'],
    body: newMessage,
    handle: sendMessage,
  },
  {
    method: 'get',
    path: '/inbox',
    summary: "How many threads wait at the guide's destination, and today's promises kept",
    access: ['guide'],
    handle: showInbox,
  },
  {
    method: 'get',
    path: '/threads',
    summary: "The destination's threads: open ones by waiting time, others newest first",
    access: ['guide'],
    query: z.object({
      status: z.enum(THREAD_STATUSES).default('open'),
      cursor: positionInQuery.default(0),
    }),
    handle: listThreads,
  },
  {
    method: 'get',
    path: '/threads/:id/booking',
    summary: "A thread's party, hotel, dates and flights",
    access: ['guide'],
    params: idParam,
    handle: showThreadBooking,
  },
  {
    method: 'get',
    path: '/threads/:id/messages',
    summary: "A thread's messages after a number, or without one, the latest page",
    access: ['guide'],
    params: idParam,
    query: pageQuery,
    handle: listMessages,
  },
  {
    method: 'post',
    path: '/threads/:id/messages',
    summary: 'Replies, as `message.send` with a `thread_id` does on a socket',
    access: ['guide'],
    params: idParam,
    body: newMessage,
    handle: sendMessage,
  },
  {
    method: 'post',
    path: '/threads/:id/close',
    summary: 'Closes a thread, unless a question or reply has come after `seen_number`',
    access: ['guide'],
    params: idParam,
    body: z.object({ seen_number: position }),
    handle: closeThread,
  },
  {
    method: 'get',
    path: '/notices/audiences',
    summary: 'The hotels and flights that a notice can go to, with their numbers of bookings',
    access: ['guide'],
    handle: listAudiences,
  },
  {
    method: 'post',
    path: '/notices',
    summary: 'Writes to everyone now at the destination, at one hotel or on one flight',
    access: ['guide'],
    body: newNotice,
    handle: sendNotice,
  },
];
