import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import { DatabaseUnavailableError } from '../database/kysely-pool.ts';
import { RateLimitError } from '../errors.ts';
import { hashWithKey } from '../hashing.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use of `limit` by `subject`, which is stored only as a keyed hash. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(hashWithKey(context.config.secretKey, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw new DatabaseUnavailableError(rejection);
    }
    const seconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new RateLimitError(
      `Too many tries. Try again in ${Math.ceil(seconds / 60)} min.`,
      seconds,
    );
  }
}

export async function deleteExpiredRateLimits(context: Context): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from Clock.
  await context.database
    .deleteFrom('rateLimits')
    .where('expire', '<', String(Date.now()))
    .execute();
}
