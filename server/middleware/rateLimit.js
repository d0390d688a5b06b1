import { RateLimiterMemory } from 'rate-limiter-flexible';

import { tooMany } from '../refusal.js';

/** A loose brake on each address, kept in this process. Limits that must hold exactly are rows. */
export function limitRequests(perMinute) {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (request, response, next) => {
    response.locals.address = request.ip;
    limiter.consume(response.locals.address).then(
      () => next(),
      (spent) => next(tooMany('too_many_requests', 'Too many requests', spent.msBeforeNext)),
    );
  };
}
