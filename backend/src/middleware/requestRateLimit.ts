/** Limits far above real use. They only stop a runaway client, so each process counts on its own. */
import { finished } from 'node:stream';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { assertConcurrency, consumePoints } from '../services/rateLimits';
import { getSubscriberKey } from '../utils/ipAddress';

export const REQUESTS_PER_MINUTE = 12_000;
const SMALL_BODY_MAX_BYTE_COUNT = 16 * 1024;

function getCallerKey(request: FastifyRequest): string {
  const isAnonymous =
    request.routeOptions.config.access === 'public' || request.is404;
  return isAnonymous ? getSubscriberKey(request.ip) : request.session.userId;
}

function canHaveLargeBody({ headers }: FastifyRequest): boolean {
  return (
    headers['transfer-encoding'] !== undefined ||
    Number(headers['content-length']) > SMALL_BODY_MAX_BYTE_COUNT
  );
}

export function registerRequestRateLimit(server: FastifyInstance): void {
  const limiter = new RateLimiterMemory({
    keyPrefix: 'requests',
    points: REQUESTS_PER_MINUTE,
    duration: 60,
  });
  server.addHook('onRequest', async request => {
    await consumePoints(limiter, getCallerKey(request));
  });
}

/** Bounds the memory and disk that one caller can occupy with bodies that never complete. */
export function registerLargeRequestLimit(server: FastifyInstance): void {
  const requestsByCaller = new Map<string, Set<FastifyRequest>>();
  server.addHook('onRequest', async (request, reply) => {
    if (!canHaveLargeBody(request)) {
      return;
    }
    const callerKey = getCallerKey(request);
    const requests = requestsByCaller.get(callerKey) ?? new Set();
    assertConcurrency('large requests', requests.size);
    requestsByCaller.set(callerKey, requests.add(request));
    finished(reply.raw, () => {
      requests.delete(request);
      if (requests.size === 0) {
        requestsByCaller.delete(callerKey);
      }
    });
  });
}
