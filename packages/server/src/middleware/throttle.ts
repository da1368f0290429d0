// Stops one account from flooding an instance with costly calls. It guards this
// process and no secret, so it counts in memory and costs no query.

import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { refuseAsLimited } from '../db/rateLimiter';

const CALLS_A_MINUTE = 6000;

/** The routes that share one of these share its count. */
export function throttle(callsAMinute = CALLS_A_MINUTE): RequestHandler {
  const counter = new RateLimiterMemory({ points: callsAMinute, duration: 60 });
  return async ({ userId }, _response, next) => {
    await counter.consume(userId).catch(refuseAsLimited);
    next();
  };
}
