import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../services/dependencies';
import { assertFeatureEnabled } from '../services/featureAccess';

export function registerParentalLimits(
  server: FastifyInstance,
  dependencies: Dependencies,
): void {
  server.addHook('onRequest', async request => {
    const { feature } = request.routeOptions.config;
    if (feature && request.session.hasParentLink) {
      await assertFeatureEnabled(
        dependencies.db,
        request.session.userId,
        feature,
      );
    }
  });
}
