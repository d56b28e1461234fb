import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../services/dependencies';
import { authenticateToken } from '../services/sessions';
import { ServiceError } from '../utils/serviceError';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

export function registerAuthentication(
  server: FastifyInstance,
  dependencies: Dependencies,
): void {
  server.decorateRequest('session');
  server.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = request.headers.authorization?.match(BEARER_HEADER)?.[1];
    const session = token ? await authenticateToken(dependencies, token) : null;
    if (!session) {
      throw new ServiceError(
        'unauthenticated',
        'the bearer token is missing, expired or revoked',
      );
    }
    if (!session.hasProfile && access !== 'account') {
      throw new ServiceError(
        'profile_required',
        'create a profile with POST /profile first',
      );
    }
    request.session = session;
  });
}
