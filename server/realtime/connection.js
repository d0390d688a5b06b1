import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';
import { attempt, omit } from 'es-toolkit';
import { z } from 'zod';

import { sessionFor } from '../controllers/sessions.js';
import { rooms } from '../models/events.js';
import { parseInput, Refusal } from '../refusal.js';
import { incoming } from './chat.js';
import { sendFrame, TRY_AGAIN } from './hub.js';

const SIGN_IN_WITHIN = 5000;
const RATE_WINDOW = 10_000;

const anyFrame = z.object({
  type: z.enum([EVENTS.auth, EVENTS.ping, ...Object.keys(incoming)]),
  data: z.looseObject({ client_id: z.string().max(100).optional().catch(undefined) }).default({}),
});

/** One socket's life: it signs in with its first frame, and its frames are handled in order. */
export function serveConnection(context, hub, socket) {
  const isOpen = () => socket.readyState === socket.OPEN;
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.silent), SIGN_IN_WITHIN);
  let window = { began: 0, frames: 0 };
  let handling = Promise.resolve();

  function isFlooding() {
    if (Date.now() - window.began > RATE_WINDOW) window = { began: Date.now(), frames: 0 };
    window.frames += 1;
    return window.frames > context.settings.SOCKET_FRAMES_PER_10_S;
  }

  async function signIn({ token }) {
    const session = await sessionFor(context, token);
    if (!session?.id || !isOpen()) return socket.close(CLOSE_CODES.signedOut);
    clearTimeout(deadline);
    const { id, booking_id, destination_id } = session;
    hub.join(socket, rooms.session(id));
    hub.join(socket, booking_id ? rooms.booking(booking_id) : rooms.guides(destination_id));
    // The trip's figures would go stale over a socket's life.
    socket.session = omit(session, ['trip']);
    // A sign-out between the look-up and joining its room would have gone unheard.
    if (!(await sessionFor(context, token))) return socket.close(CLOSE_CODES.signedOut);
    return sendFrame(socket, EVENTS.ready);
  }

  async function handle({ type, data }) {
    if (!isOpen()) return undefined;
    const inTurn = socket.session ? type !== EVENTS.auth : type === EVENTS.auth;
    if (!inTurn) return socket.close(CLOSE_CODES.rubbish);
    if (type === EVENTS.auth) return signIn(data);
    if (type === EVENTS.ping) return sendFrame(socket, EVENTS.pong);

    const event = incoming[type];
    const body = parseInput(event.body, data);
    return sendFrame(
      socket,
      event.answer,
      await event.handle(context, { session: socket.session, body }),
    );
  }

  function fail(error, { client_id }) {
    if (error instanceof Refusal) {
      sendFrame(socket, EVENTS.error, { ...error.toJSON(), status: error.status, client_id });
    } else {
      // Closing keeps later frames from overtaking this one. The app sends them all again.
      context.log.error({ err: error }, 'frame failed');
      socket.close(TRY_AGAIN);
    }
  }

  socket.on('message', (bytes) => {
    if (!isOpen()) return;
    const [, frame] = attempt(() => anyFrame.parse(JSON.parse(bytes)));
    if (isFlooding()) socket.close(CLOSE_CODES.flooding);
    else if (!frame) socket.close(CLOSE_CODES.rubbish);
    else handling = handling.then(() => handle(frame)).catch((error) => fail(error, frame.data));
  });
  socket.on('pong', () => (socket.awaitsPong = false));
  socket.on('error', (error) => context.log.debug({ err: error }, 'socket failed'));
  socket.on('close', () => clearTimeout(deadline));
}
