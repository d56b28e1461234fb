import type { FriendRequest } from '@sameroll/contracts/friends';

import { type Database, queryRows } from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import { buildUserSummarySql } from './users';

export function findFriendRequests(
  db: Database,
  userId: string,
): Promise<FriendRequest[]> {
  return queryRows(
    db,
    `select ${buildUserSummarySql('other_id')} as "user", direction, created_at as "createdAt"
    from (
      select sender_id as other_id, 'incoming' as direction, created_at
      from friend_requests where recipient_id = :userId
      union all
      select recipient_id, 'outgoing', created_at
      from friend_requests where sender_id = :userId
    ) requests
    where ${buildUserVisibleSql('other_id', ':userId')}
    order by created_at desc, other_id`,
    { userId },
  );
}

/** Returns false when the request already exists. */
export async function insertFriendRequest(
  db: Database,
  senderId: string,
  recipientId: string,
  createdAt: Date,
): Promise<boolean> {
  const rows = await db('friend_requests')
    .insert({
      sender_id: senderId,
      recipient_id: recipientId,
      created_at: createdAt,
    })
    .onConflict()
    .ignore()
    .returning('sender_id');
  return rows.length > 0;
}

export async function deleteFriendRequest(
  db: Database,
  senderId: string,
  recipientId: string,
): Promise<boolean> {
  const rowCount = await db('friend_requests')
    .where({ sender_id: senderId, recipient_id: recipientId })
    .delete();
  await db('notifications')
    .where({
      kind: 'friend_request',
      actor_id: senderId,
      recipient_id: recipientId,
    })
    .delete();
  return rowCount > 0;
}
