import { once } from 'node:events';

import { EVENTS } from '@solferd/rules/events.js';
import WebSocket from 'ws';

const FRAME_TIMEOUT_MS = 10_000;

/** A real socket to `/realtime`, signed in if given a token. `frames` keeps all that arrives. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/realtime`);
  const frames = [];
  const unread = [];
  socket.on('message', (bytes) => {
    const frame = JSON.parse(bytes);
    frames.push(frame);
    unread.push(frame);
  });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const send = (type, data) => socket.send(JSON.stringify({ type, data }));

  /** The data of the first frame of this type that hasn't been read yet. */
  async function next(type) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const findFrameIndex = () => unread.findIndex((frame) => frame.type === type);
    while (findFrameIndex() < 0) {
      const closeFailure = closed.then((code) => {
        throw new Error(`Socket closed with code ${code}`);
      });
      await Promise.race([once(socket, 'message', { signal }), closeFailure]).catch((cause) => {
        throw new Error(`No frame of type "${type}" was received`, { cause });
      });
    }
    return unread.splice(findFrameIndex(), 1)[0].data;
  }

  if (token) {
    send(EVENTS.auth, { token });
    await next(EVENTS.ready);
  }
  return { socket, frames, closed, send, next, close: () => socket.close() };
}
