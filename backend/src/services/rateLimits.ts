import { CONTACT_HASH_DAILY_LIMIT } from '@sameroll/contracts/contacts';
import {
  type RateLimiterAbstract,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Database } from '../db/database';
import { ServiceError } from '../utils/serviceError';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Limits on guessing and on costly actions. They are counted in PostgreSQL, so they hold across processes. */
export const SHARED_RATE_LIMITS = {
  codesPerAddress: { points: 10, duration: HOUR_SECONDS },
  codesPerIpAddress: { points: 500, duration: HOUR_SECONDS },
  inviteCodeAttempts: { points: 60, duration: HOUR_SECONDS },
  linkCodeAttempts: { points: 10, duration: HOUR_SECONDS },
  contactHashes: { points: CONTACT_HASH_DAILY_LIMIT, duration: DAY_SECONDS },
  friendRequests: { points: 1000, duration: DAY_SECONDS },
  reports: { points: 100, duration: DAY_SECONDS },
  dataExports: { points: 10, duration: DAY_SECONDS },
  uploads: { points: 5000, duration: DAY_SECONDS },
};

/** Per caller and process. The app sends one upload at a time. */
export const CALLER_MAX_CONCURRENCY = 64;
const CONCURRENCY_RETRY_DELAY_SECONDS = 5;

export function assertConcurrency(workName: string, activeCount: number): void {
  if (activeCount >= CALLER_MAX_CONCURRENCY) {
    throw new ServiceError(
      'rate_limited',
      `a caller can have at most ${CALLER_MAX_CONCURRENCY} ${workName} in progress`,
      { retryAfterSeconds: CONCURRENCY_RETRY_DELAY_SECONDS },
    );
  }
}

export async function consumePoints(
  limiter: RateLimiterAbstract,
  key: string,
  points = 1,
): Promise<void> {
  try {
    await limiter.consume(key, points);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ServiceError(
      'rate_limited',
      `${limiter.keyPrefix} is limited to ${limiter.points} per ${limiter.duration} seconds`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}

/** Inside a transaction, a rollback refunds the points. To count failed guesses, pass the pool. */
export function consumeSharedLimit(
  db: Database,
  limitName: keyof typeof SHARED_RATE_LIMITS,
  key: string,
  points = 1,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    ...SHARED_RATE_LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  return consumePoints(limiter, key, points);
}
