import { EVENTS } from '@solferd/rules/events.js';

import { createRealtime, LINK_LOST } from '../src/api/realtime';

let sockets;
let frames;
let link;

class ScriptedSocket {
  written = [];
  close = jest.fn();
  send = (text) => this.written.push(JSON.parse(text));
  receive = (type) => this.onmessage({ data: JSON.stringify({ type, data: {} }) });

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = ScriptedSocket;
  [sockets, frames] = [[], []];
  link = createRealtime('https://api.example').connect({
    token: 'the-token',
    onFrame: (frame) => frames.push(frame),
  });
});

afterEach(() => {
  link.close();
  jest.useRealTimers();
});

function waitBeforeRetry() {
  const lostAt = Date.now();
  sockets.at(-1).onclose({});
  jest.advanceTimersToNextTimer();
  return Date.now() - lostAt;
}

test('the token goes in the first frame, and nothing follows until the server is ready', () => {
  const [socket] = sockets;
  socket.onopen();
  expect(link.send(EVENTS.messageSend, {})).toBe(false);
  expect(socket.url).toBe('wss://api.example/realtime');
  expect(socket.written).toEqual([{ type: EVENTS.auth, data: { token: 'the-token' } }]);

  socket.receive(EVENTS.ready);
  expect(link.send(EVENTS.messageSend, {})).toBe(true);
});

test('a quiet link is kept while it answers, and replaced once it does not', () => {
  const [socket] = sockets;
  socket.receive(EVENTS.ready);
  jest.advanceTimersByTime(29_000);
  expect(socket.written).toEqual([{ type: EVENTS.ping }]);
  socket.receive(EVENTS.pong);
  jest.advanceTimersByTime(29_000);
  expect(socket.close).not.toHaveBeenCalled();

  jest.advanceTimersByTime(2000);
  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('retries slow down to half a minute, and start afresh after a success', () => {
  const waits = Array.from({ length: 10 }, waitBeforeRetry);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);

  sockets.at(-1).receive(EVENTS.ready);
  expect(waitBeforeRetry()).toBeLessThanOrEqual(500);
});

test('a lost connection is reported as a frame', () => {
  sockets[0].onclose();
  expect(frames).toEqual([{ type: LINK_LOST, data: {} }]);
});

test('close() cancels a pending reconnect', () => {
  sockets[0].onclose();
  link.close();
  jest.advanceTimersByTime(120_000);
  expect(sockets).toHaveLength(1);
});
