import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { consumePoints } from '../services/rateLimits';

/** Far above real use: it only stops a runaway client, so each process counts on its own. */
export const REQUESTS_PER_MINUTE = 12_000;

export function registerRequestRateLimit(server: FastifyInstance): void {
  const limiter = new RateLimiterMemory({
    keyPrefix: 'requests',
    points: REQUESTS_PER_MINUTE,
    duration: 60,
  });
  server.addHook('onRequest', async request => {
    const isAnonymous =
      request.routeOptions.config.access === 'public' || request.is404;
    await consumePoints(
      limiter,
      isAnonymous ? request.ip : request.session.userId,
    );
  });
}
