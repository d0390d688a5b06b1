import { CLOSE_CODES } from '@solferd/rules/events.js';

import { SESSION_ENDED } from '../models/events.js';
import { outgoing } from './chat.js';

export const TRY_AGAIN = 1013;

export const sendFrame = (socket, type, data = {}) => socket.send(JSON.stringify({ type, data }));

/** This process's sockets, by room. */
export function createHub(context) {
  const members = new Map();

  function join(socket, room) {
    if (!members.has(room)) members.set(room, new Set());
    members.get(room).add(socket);
    socket.once('close', () => {
      members.get(room).delete(socket);
      if (members.get(room).size === 0) members.delete(room);
    });
  }

  function deliver({ rooms, type, data }) {
    const sockets = rooms.flatMap((room) => [...(members.get(room) ?? [])]);
    if (sockets.length === 0) return;
    if (type === SESSION_ENDED) {
      for (const socket of sockets) socket.close(CLOSE_CODES.signedOut);
      return;
    }

    // An event may carry only ids. Its content loads once, and each socket keeps the order.
    const loading = Promise.resolve(outgoing[type]?.(context, data) ?? data);
    loading.catch((error) => context.log.warn({ err: error, type }, 'event not loaded'));
    for (const socket of sockets) {
      socket.sending = Promise.all([loading, socket.sending]).then(
        ([content]) => content && sendFrame(socket, type, content),
        () => socket.close(TRY_AGAIN),
      );
    }
  }

  return { join, deliver };
}
