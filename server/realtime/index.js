import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { WebSocketServer } from 'ws';

import { findLiveSessions } from '../models/sessions.js';
import { serveConnection } from './connection.js';
import { createHub, sendFrame } from './hub.js';
import { listenForEvents } from './listener.js';

const MAX_FRAME_BYTES = 16_384;
const HEARTBEAT = 30_000;

/** Serves `/realtime`, and answers a function that stops it. */
export async function startRealtime(context, http) {
  const hub = createHub(context);
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/realtime',
    maxPayload: MAX_FRAME_BYTES,
  });
  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) => serveConnection(context, hub, socket)),
  );

  // Events are lost while the listener is down. A second `ready` makes each app catch up.
  async function catchUp() {
    const open = [...sockets.clients].filter((socket) => socket.session);
    const sessions = await findLiveSessions(
      context.db,
      open.map(({ session }) => session.id),
    );
    const live = new Set(sessions.map(({ id }) => id));
    for (const socket of open) {
      if (live.has(socket.session.id)) sendFrame(socket, EVENTS.ready);
      else socket.close(CLOSE_CODES.signedOut);
    }
  }
  const stopListening = await listenForEvents(context, {
    onEvent: hub.deliver,
    onResumed: catchUp,
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (socket.awaitsPong) socket.terminate();
      else socket.ping();
      socket.awaitsPong = true;
    }
  }, HEARTBEAT);

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    await stopListening();
  };
}
