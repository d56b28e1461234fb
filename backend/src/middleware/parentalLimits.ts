import { isFeatureDisabled } from '@sameroll/contracts/limits';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../services/dependencies';
import { createFeatureDisabledError } from '../services/featureAccess';
import { createLockError, getActiveRestrictions } from '../services/lockAccess';

/** Applies each route's `feature` and `isAllowedWhenLocked`. It runs no query for a user without a parent. */
export function registerParentalLimits(
  server: FastifyInstance,
  dependencies: Dependencies,
): void {
  server.addHook('onRequest', async request => {
    const { access, feature, isAllowedWhenLocked } =
      request.routeOptions.config;
    const isExempt =
      access === 'public' || request.is404 || (isAllowedWhenLocked && !feature);
    if (isExempt || !request.session.hasParentLink) {
      return;
    }

    const { disabled, lock } = await getActiveRestrictions(
      dependencies,
      request.session.userId,
    );
    if (feature && isFeatureDisabled(disabled, feature)) {
      throw createFeatureDisabledError(feature);
    }
    if (lock && !isAllowedWhenLocked) {
      throw createLockError(lock);
    }
  });
}
