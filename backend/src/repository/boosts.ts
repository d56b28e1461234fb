import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../db/database';

interface BoostKey {
  postId: string;
  userId: string;
  emoji: string;
}

/** Returns the emoji that userId has put on the post, and serializes additions to them. */
export async function lockOwnBoosts(
  transaction: Transaction,
  userId: string,
  postId: string,
): Promise<string[]> {
  await acquireTransactionLock(transaction, `boosts:${postId}:${userId}`);
  return transaction('boosts')
    .where({ post_id: postId, user_id: userId })
    .pluck<string[]>('emoji');
}

export async function insertBoost(
  db: Database,
  { postId, userId, emoji }: BoostKey,
  createdAt: Date,
): Promise<void> {
  await db('boosts').insert({
    post_id: postId,
    user_id: userId,
    emoji,
    created_at: createdAt,
  });
}

/** Deletes the boost with its notification, and returns whether it existed. */
export async function deleteBoost(
  transaction: Transaction,
  { postId, userId, emoji }: BoostKey,
): Promise<boolean> {
  const rowCount = await transaction('boosts')
    .where({ post_id: postId, user_id: userId, emoji })
    .delete();
  await transaction('notifications')
    .where({ kind: 'boost', post_id: postId, actor_id: userId, emoji })
    .delete();
  return rowCount > 0;
}
