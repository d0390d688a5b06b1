/** The `type` of every WebSocket frame. */
export const EVENTS = {
  auth: 'auth',
  ready: 'ready',
  ping: 'ping',
  pong: 'pong',
  error: 'error',
  alert: 'alert',
  tripChanged: 'trip.changed',
  messageSend: 'message.send',
  messageDelivered: 'message.delivered',
  messageNew: 'message.new',
  threadAnswered: 'thread.answered',
  threadChanged: 'thread.changed',
  threadClosed: 'thread.closed',
  threadEscalated: 'thread.escalated',
};

export const CLOSE_CODES = { rubbish: 4400, signedOut: 4401, silent: 4408, flooding: 4429 };
