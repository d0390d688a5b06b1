import { EVENTS } from '@solferd/rules/events.js';

/** The realtime part in memory: `emit` plays the server's events, and `sent` keeps the app's. */
export function createEmitter() {
  const links = new Set();
  const sent = [];

  return {
    sent,
    emit: (type, data = {}) => links.forEach((onFrame) => onFrame({ type, data })),

    connect({ onFrame }) {
      let ready = false;
      function hear(frame) {
        ready ||= frame.type === EVENTS.ready;
        onFrame(frame);
      }
      links.add(hear);
      return {
        send: (type, data) => ready && sent.push({ type, data }) > 0,
        close: () => links.delete(hear),
      };
    },
  };
}
