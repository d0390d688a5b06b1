// Events carry only ids. `realtime/chat.js` loads their content where there are sockets to tell.
import { EVENTS } from '@solferd/rules/events.js';

import { rooms } from '../models/events.js';

export const threadEvent = (type, { id, booking_id, destination_id }, more) => ({
  rooms: [rooms.booking(booking_id), rooms.guides(destination_id)],
  type,
  data: { thread_id: id, ...more },
});

export const messageEvent = ({ thread, number }) =>
  threadEvent(EVENTS.messageNew, thread, { number });
