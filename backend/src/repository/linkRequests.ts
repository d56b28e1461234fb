import type { UserSummary } from '@sameroll/contracts/users';

import { type Database, queryRows } from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import type { LinkUserIds } from './parentLinks';
import { buildUserSummarySql, USER_SUMMARY_COLUMNS } from './users';

/** Replaces the teen's earlier code, and the request made with it. */
export async function upsertLinkCode(
  db: Database,
  teenId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await db('link_requests')
    .insert({
      teen_id: teenId,
      parent_id: null,
      code_hash: codeHash,
      expires_at: expiresAt,
    })
    .onConflict('teen_id')
    .merge();
}

/** Returns the code's teen, unless the code is unknown, expired or claimed by another adult. */
export async function claimLinkCode(
  db: Database,
  claim: {
    codeHash: string;
    parentId: string;
    currentTime: Date;
    expiresAt: Date;
  },
): Promise<UserSummary | undefined> {
  const [row] = await queryRows<{ teen: UserSummary }>(
    db,
    `update link_requests
    set parent_id = :parentId,
      expires_at = case when parent_id is null then :expiresAt else expires_at end
    where code_hash = :codeHash and expires_at > :currentTime
      and (parent_id is null or parent_id = :parentId)
      and ${buildUserVisibleSql('teen_id', ':parentId')}
    returning ${buildUserSummarySql('teen_id')} as teen`,
    claim,
  );
  return row?.teen;
}

/** The other users of the unexpired requests in which userId has role. */
export function findPendingUsers(
  db: Database,
  role: 'parent' | 'teen',
  userId: string,
  currentTime: Date,
): Promise<UserSummary[]> {
  return db('link_requests')
    .join('profiles', 'profiles.id', role === 'teen' ? 'parent_id' : 'teen_id')
    .where(`${role}_id`, userId)
    .where('expires_at', '>', currentTime)
    .whereRaw(buildUserVisibleSql('profiles.id', ':userId'), { userId })
    .orderBy('expires_at')
    .select<UserSummary[]>(USER_SUMMARY_COLUMNS);
}

/** Returns whether the request existed. */
export async function deleteLinkRequest(
  db: Database,
  { teenId, parentId }: LinkUserIds,
): Promise<boolean> {
  const rowCount = await db('link_requests')
    .where({ teen_id: teenId, parent_id: parentId })
    .delete();
  return rowCount > 0;
}

export async function deleteLinkRequestsExpiredAt(
  db: Database,
  currentTime: Date,
): Promise<void> {
  await db('link_requests').where('expires_at', '<=', currentTime).delete();
}
