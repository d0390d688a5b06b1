/** Logs the route's pattern and never its address, headers or body, which can all be personal. */
export const observeRequests =
  ({ log }) =>
  (request, response, next) => {
    const began = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - began);
      const route = request.route?.path ?? 'other';
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
