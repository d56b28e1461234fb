import type { UserSummary } from '@sameroll/contracts/users';

import type { Database } from '../db/database';
import { USER_SUMMARY_COLUMNS } from './users';

export function findBlockedUsers(
  db: Database,
  blockerId: string,
): Promise<UserSummary[]> {
  return db('blocks')
    .join('profiles', 'profiles.id', 'blocked_id')
    .join('accounts', 'accounts.id', 'blocked_id')
    .where({ blocker_id: blockerId })
    .whereNot('accounts.status', 'deleted')
    .orderBy('blocks.created_at', 'desc')
    .select<UserSummary[]>(USER_SUMMARY_COLUMNS);
}

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
  createdAt: Date,
): Promise<void> {
  await db('blocks')
    .insert({
      blocker_id: blockerId,
      blocked_id: blockedId,
      created_at: createdAt,
    })
    .onConflict()
    .ignore();
}

/** Returns false when there was no such block. */
export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const rowCount = await db('blocks')
    .where({ blocker_id: blockerId, blocked_id: blockedId })
    .delete();
  return rowCount > 0;
}
