// Events carry only ids. `realtime/chat.js` loads their content where there are sockets to tell.
import { EVENTS } from '@solferd/rules/events.js';

import { rooms } from '../models/events.js';

export const threadEvent = (type, { id, booking_id, destination_id }, more) => ({
  rooms: [rooms.booking(booking_id), rooms.guides(destination_id)],
  type,
  data: { thread_id: id, ...more },
});

/** A repeated `ready` makes each guide's app refetch its inbox and open thread. */
export const createGuideResyncEvent = (destinationId) => ({
  rooms: [rooms.guides(destinationId)],
  type: EVENTS.ready,
  data: {},
});

export const messageEvent = ({ thread, number }) =>
  threadEvent(EVENTS.messageNew, thread, { number });
