import type { Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import { findPostViewerIds } from '../repository/postReads';
import { lockVisiblePost } from '../repository/reactions';
import { filterVisibleUserIds } from '../repository/users';
import { createNotFoundError } from '../utils/serviceError';

/** Locks the post, so that a boost or a comment cannot outlive a concurrent deletion. */
export async function requireVisiblePost(
  transaction: Transaction,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string }> {
  const post = await lockVisiblePost(transaction, viewerId, postId);
  if (!post) {
    throw createNotFoundError('post', postId);
  }
  return post;
}

/** Skips viewers who have a block with actorId: the event alone would reveal that user's activity. */
export async function publishReactionsChanged(
  transaction: Transaction,
  actorId: string,
  postId: string,
): Promise<void> {
  const viewerIds = await findPostViewerIds(transaction, postId);
  await publishEvent(
    transaction,
    await filterVisibleUserIds(transaction, actorId, viewerIds),
    { type: 'post.changed', payload: { postId } },
  );
}
