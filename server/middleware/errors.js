import { notFound, Refusal } from '../refusal.js';

export function answerNotFound() {
  throw notFound('Route');
}

function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) {
    return new Refusal(413, 'too_large', `The body is over ${error.limit} bytes`);
  }
  // The parser's own message quotes the body, which may hold a card number.
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'invalid_request', 'The address or JSON body is malformed');
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side');
}

export const answerError = (log) => (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(error, log);
  if (refusal.status === 429) response.set('Retry-After', refusal.details.retry_after_s);
  return response.status(refusal.status).json({ error: refusal });
};
