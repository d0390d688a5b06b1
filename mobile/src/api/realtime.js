import { EVENTS } from '@solferd/rules/events.js';

/** A local frame type, never sent by the server, that reports a lost connection. */
export const LINK_LOST = 'link.lost';

const HEARTBEAT_INTERVAL_MS = 15_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

function parseFrame(text) {
  try {
    const { type, data } = JSON.parse(text);
    return { type, data };
  } catch {
    return undefined;
  }
}

function getReconnectDelay(failureCount) {
  const backoff = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  // Jitter spreads out the reconnects after a server restart.
  return backoff * (0.5 + Math.random() / 2);
}

function createConnection(url, { token, onFrame }) {
  let socket;
  let timer;
  let failureCount = 0;
  let isReady = false;

  const sendFrame = (type, data) => socket.send(JSON.stringify({ type, data }));

  function closeSocket() {
    clearTimeout(timer);
    isReady = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    timer = setTimeout(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
    onFrame({ type: LINK_LOST, data: {} });
  }

  // Pings after one idle interval, and reconnects after a second.
  function resetHeartbeat() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (isReady) sendFrame(EVENTS.ping);
      timer = setTimeout(scheduleReconnect, HEARTBEAT_INTERVAL_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage({ data }) {
    const frame = parseFrame(data);
    if (!frame) return;
    resetHeartbeat();
    if (frame.type === EVENTS.ready) {
      isReady = true;
      failureCount = 0;
    }
    if (frame.type !== EVENTS.pong) onFrame(frame);
  }

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => sendFrame(EVENTS.auth, { token });
    socket.onclose = scheduleReconnect;
    socket.onmessage = handleMessage;
    resetHeartbeat();
  }

  openSocket();
  return {
    send(type, data) {
      if (isReady) sendFrame(type, data);
      return isReady;
    },
    close: closeSocket,
  };
}

/**
 * `connect({ token, onFrame })` keeps a connection open until its `close()`. Its `send(type, data)`
 * returns whether the frame was sent.
 */
export const createRealtime = (apiUrl) => ({
  connect: (options) => createConnection(`${apiUrl.replace(/^http/, 'ws')}/realtime`, options),
});
