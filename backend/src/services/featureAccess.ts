import type { Feature } from '@sameroll/contracts/limits';

import type { Database } from '../db/database';
import { isFeatureEnabled } from '../repository/disabledFeatures';
import { ServiceError } from '../utils/serviceError';

export function createFeatureDisabledError(feature: Feature): ServiceError {
  return new ServiceError(
    'feature_disabled',
    `feature ${feature} is disabled by a parent`,
  );
}

/** For a feature that depends on the resource, such as a chat's kind. Otherwise declare it on the route. */
export async function assertFeatureEnabled(
  db: Database,
  userId: string,
  feature: Feature,
): Promise<void> {
  if (!(await isFeatureEnabled(db, userId, feature))) {
    throw createFeatureDisabledError(feature);
  }
}

/** The error does not tell the sender that the recipient has parental limits. */
export async function assertRecipientAvailable(
  db: Database,
  recipientId: string,
  feature: Feature,
): Promise<void> {
  if (!(await isFeatureEnabled(db, recipientId, feature))) {
    throw new ServiceError(
      'recipient_unavailable',
      `user ${recipientId} cannot receive this`,
    );
  }
}
