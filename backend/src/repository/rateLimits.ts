import type { Database } from '../db/database';

export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  // rate-limiter-flexible writes expiry times from the system clock.
  await db('rate_limits').where('expire', '<', Date.now()).delete();
}
