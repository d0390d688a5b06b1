import { CLOSE_CODES, EVENTS } from '@solferd/rules/events.js';

/** Not from the server: the link tells of its own loss in a frame of this type. */
export const LINK_LOST = 'link.lost';

const HEARTBEAT = 15_000;
const FIRST_RETRY = 500;
const SLOWEST_RETRY = 30_000;

function readFrame(text) {
  try {
    const { type, data } = JSON.parse(text);
    return { type, data };
  } catch {
    return undefined;
  }
}

function connect(url, { token, onFrame }) {
  let socket;
  let timer;
  let failures = 0;
  let ready = false;

  const write = (type, data) => socket.send(JSON.stringify({ type, data }));

  function hangUp() {
    clearTimeout(timer);
    ready = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function retryLater(event) {
    hangUp();
    // The spread keeps every phone from coming back at once after a server's restart.
    const wait = Math.min(SLOWEST_RETRY, FIRST_RETRY * 2 ** failures) * (0.5 + Math.random() / 2);
    failures += 1;
    timer = setTimeout(open, wait);
    onFrame({ type: LINK_LOST, data: { refused: event?.code === CLOSE_CODES.signedOut } });
  }

  // After one silent beat we ask, and after two the link counts as dead.
  function watchForSilence() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (ready) write(EVENTS.ping);
      timer = setTimeout(retryLater, HEARTBEAT);
    }, HEARTBEAT);
  }

  function open() {
    socket = new WebSocket(url);
    socket.onopen = () => write(EVENTS.auth, { token });
    socket.onclose = retryLater;
    socket.onmessage = ({ data }) => {
      const frame = readFrame(data);
      if (!frame) return;
      watchForSilence();
      if (frame.type === EVENTS.ready) [ready, failures] = [true, 0];
      if (frame.type !== EVENTS.pong) onFrame(frame);
    };
    watchForSilence();
  }

  open();
  return {
    send(type, data) {
      if (ready) write(type, data);
      return ready;
    },
    close: hangUp,
  };
}

/**
 * `connect({ token, onFrame })` keeps a link up until its `close()`. Its `send(type, data)`
 * answers whether the frame left.
 */
export const createRealtime = (apiUrl) => ({
  connect: (options) => connect(`${apiUrl.replace(/^http/, 'ws')}/realtime`, options),
});
