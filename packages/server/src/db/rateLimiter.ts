// Rate limits, counted in PostgreSQL so that they hold across instances.

import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../helpers/errors';
import { keyedHash } from '../helpers/secrets';

export interface RateLimit {
  name: string;
  tries: number;
  perSeconds: number;
}

export interface RateLimiter {
  /** Counts one try and gives the count. Past the limit it throws a 429. */
  spend(limit: RateLimit, who: string): Promise<number>;
  /** Takes back one try that failed through no fault of theirs. */
  refund(limit: RateLimit, who: string): Promise<void>;
  reset(limit: RateLimit, who: string): Promise<void>;
}

/** A counter rejects with its state past the limit, and with an error if it fails. */
export function refuseAsLimited(refusal: unknown): never {
  if (!(refusal instanceof RateLimiterRes)) throw refusal;
  const retryAfterSeconds = Math.ceil(refusal.msBeforeNext / 1000) || 1;
  throw new ApiError(
    'rate_limited',
    `Too many tries. Try again in ${retryAfterSeconds} seconds.`,
    { retryAfterSeconds }
  );
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  const counter = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.tries,
      duration: limit.perSeconds,
    });

  return {
    async spend(limit, who) {
      const { consumedPoints } = await counter(limit)
        .consume(keyedHash(secret, who))
        .catch(refuseAsLimited);
      return consumedPoints;
    },
    async refund(limit, who) {
      await counter(limit).reward(keyedHash(secret, who));
    },
    async reset(limit, who) {
      await counter(limit).delete(keyedHash(secret, who));
    },
  };
}
