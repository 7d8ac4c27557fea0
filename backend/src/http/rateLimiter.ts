import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashWithKey } from '../auth/secrets.js';
import { ApiError } from './ApiError.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request by `subject`, and throws a 429 once `limit.maxCount` is exceeded. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Decrements the count of `subject` by one. */
  refund(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: Pool, hashKey: Buffer): RateLimiter {
  const limiters = new Map<RateLimit, RateLimiterPostgres>();

  function getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limiters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    limiters.set(limit, limiter);
    return limiter;
  }

  // Subjects are addresses and user ids, which must not outlive an account.
  function hashSubject(subject: string): string {
    return hashWithKey(hashKey, subject).toString('base64url');
  }

  return {
    async consume(limit, subject) {
      try {
        await getLimiter(limit).consume(hashSubject(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        const message = `${limit.name} is limited to ${limit.maxCount} in ${limit.windowSeconds} seconds`;
        throw new ApiError(429, 'rate_limited', message, { retryAfterMs: error.msBeforeNext });
      }
    },
    async refund(limit, subject) {
      await getLimiter(limit).reward(hashSubject(subject));
    },
  };
}
