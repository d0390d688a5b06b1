import { createLog } from '@solferd/server/log.js';

/** A log at its most talkative, which keeps its `lines`. */
export function captureLog() {
  const lines = [];
  return { lines, log: createLog('debug', { write: (line) => lines.push(line) }) };
}
