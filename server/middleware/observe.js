import { requestSeconds } from '../metrics.js';

/** Records the route's pattern and never its address, headers or body, which can all be personal. */
export const observeRequests =
  ({ log }) =>
  (request, response, next) => {
    const began = performance.now();
    response.on('finish', () => {
      const ms = performance.now() - began;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      requestSeconds.observe(labels, ms / 1000);
      log.info({ ...labels, ms: Math.round(ms) }, 'request');
    });
    next();
  };
