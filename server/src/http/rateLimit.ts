import { MINUTE_MS } from '@tuition/core/common';
import type { MessageKey } from '@tuition/core/i18n';
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';
import { defineGlobalCollection } from '../db';
import { createError } from '../errors';
import type { Scope } from '../scope';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
  /** The refusal. It receives the minutes to wait as `count`. */
  messageKey?: MessageKey;
}

export const rateLimitCollection = defineGlobalCollection('rateLimits', [
  { key: { key: 1 }, unique: true },
  { key: { expire: -1 }, expireAfterSeconds: 0 },
]);

/**
 * Returns the counter of `subject` (an email, an address or an id), shared by all server processes.
 * It is not transactional, so do not call it from a handler that runs in a transaction.
 */
export function getRateCounter({ runtime }: Scope, limit: RateLimit, subject: string) {
  const limiter = new RateLimiterMongo({
    // A failover may forget the last few attempts, which does not justify waiting for replication.
    storeClient: runtime.database.client.db(runtime.database.databaseName, { writeConcern: { w: 1 } }),
    tableName: rateLimitCollection.name,
    disableIndexesCreation: true,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
  const key = runtime.tokens.hashSecret('rate-limit', subject);

  function createRefusal({ msBeforeNext }: RateLimiterRes) {
    const count = Math.max(1, Math.ceil(msBeforeNext / MINUTE_MS));
    return createError('TOO_MANY_REQUESTS', limit.messageKey ?? 'errors.tooManyRequests', { count });
  }

  return {
    /** Throws a 429 error when no attempt is left. */
    async requireRemainingAttempt(): Promise<void> {
      const state = await limiter.get(key);
      if (state?.remainingPoints === 0) throw createRefusal(state);
    },
    /** Returns the number of attempts left, or throws a 429 error. */
    async consumeAttempt(): Promise<number> {
      try {
        return (await limiter.consume(key)).remainingPoints;
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRefusal(error) : error;
      }
    },
    async refundAttempt(): Promise<void> {
      await limiter.reward(key);
    },
    async blockAttempts(durationSeconds: number): Promise<void> {
      await limiter.block(key, durationSeconds);
    },
  };
}
