import {
  LINK_CODE_LENGTH,
  LINK_CODE_LIFETIME_MINUTES,
  type LinkCode,
} from '@sameroll/contracts/parents';
import type { UserSummary } from '@sameroll/contracts/users';

import { generateAlphanumericCode, hashWithSecret } from '../auth/secrets';
import { acquireTransactionLock, type Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  claimLinkCode,
  deleteLinkRequestsExpiredAt,
  deleteLinkRequest,
  findPendingUsers,
  upsertLinkCode,
} from '../repository/linkRequests';
import {
  findParentId,
  insertParentLink,
  type LinkUserIds,
} from '../repository/parentLinks';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import { addDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { publishLimitsChanged } from './parentLinks';
import { getProfile } from './profiles';
import { consumeSharedLimit } from './rateLimits';

const LINK_REQUEST_LIFETIME_HOURS = 24;

/** Reads the teen's parent under a lock, so that a new code and a confirmation cannot interleave. */
async function lockAndFindParentId(
  transaction: Transaction,
  teenId: string,
): Promise<string | undefined> {
  await acquireTransactionLock(transaction, `parentLink:${teenId}`);
  return findParentId(transaction, teenId);
}

export async function createLinkCode(
  dependencies: Dependencies,
  teenId: string,
): Promise<LinkCode> {
  const { db, clock, config } = dependencies;
  if (!(await getProfile(dependencies, teenId)).isTeen) {
    throw new ServiceError('teen_required', 'only a teen creates a linkCode');
  }
  const linkCode = generateAlphanumericCode(LINK_CODE_LENGTH);
  const expiresAt = addDuration(clock.getCurrentTime(), {
    minutes: LINK_CODE_LIFETIME_MINUTES,
  });
  await runTransaction(db, async transaction => {
    if (await lockAndFindParentId(transaction, teenId)) {
      throw new ServiceError('already_linked', `teen ${teenId} has a parent`);
    }
    const codeHash = hashWithSecret(config.AUTH_SECRET, linkCode);
    await upsertLinkCode(transaction, teenId, codeHash, expiresAt);
  });
  return { linkCode, expiresAt: expiresAt.toISOString() };
}

/** Returns the code's teen. The request grants nothing until that teen confirms it. */
export async function createLinkRequest(
  dependencies: Dependencies,
  parentId: string,
  linkCode: string,
): Promise<UserSummary> {
  const { db, clock, config } = dependencies;
  if ((await getProfile(dependencies, parentId)).isTeen) {
    throw new ServiceError('adult_required', 'only an adult enters a linkCode');
  }
  await consumeSharedLimit(db, 'linkCodeAttempts', parentId);
  const currentTime = clock.getCurrentTime();

  return runTransaction(db, async transaction => {
    const teen = await claimLinkCode(transaction, {
      codeHash: hashWithSecret(config.AUTH_SECRET, linkCode),
      parentId,
      currentTime,
      expiresAt: addDuration(currentTime, {
        hours: LINK_REQUEST_LIFETIME_HOURS,
      }),
    });
    if (!teen) {
      throw new ServiceError(
        'link_code_unknown',
        'linkCode is unknown, used or expired',
      );
    }
    await publishLimitsChanged(transaction, [{ teenId: teen.id, parentId }]);
    return teen;
  });
}

export function confirmLinkRequest(
  { db, clock }: Dependencies,
  userIds: LinkUserIds,
): Promise<void> {
  const { teenId, parentId } = userIds;
  const currentTime = clock.getCurrentTime();
  return runTransaction(db, async transaction => {
    if ((await lockAndFindParentId(transaction, teenId)) === parentId) {
      return;
    }
    const [pendingParent] = await findPendingUsers(
      transaction,
      'teen',
      teenId,
      currentTime,
    );
    if (!pendingParent || !(await deleteLinkRequest(transaction, userIds))) {
      throw createNotFoundError('link request from', parentId);
    }
    await insertParentLink(transaction, userIds, currentTime);
    await publishLimitsChanged(transaction, [userIds]);
  });
}

/** Declines a request as its teen, or cancels it as its parent. */
export function removeLinkRequest(
  { db }: Dependencies,
  userId: string,
  otherId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    for (const userIds of [
      { teenId: userId, parentId: otherId },
      { teenId: otherId, parentId: userId },
    ]) {
      if (await deleteLinkRequest(transaction, userIds)) {
        await publishLimitsChanged(transaction, [userIds]);
      }
    }
  });
}

export function deleteExpiredLinkRequests({
  db,
  clock,
}: Dependencies): Promise<void> {
  return deleteLinkRequestsExpiredAt(db, clock.getCurrentTime());
}
