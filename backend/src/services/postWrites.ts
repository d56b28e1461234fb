import type {
  CreatePostInput,
  Post,
  UpdatePostInput,
} from '@sameroll/contracts/posts';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import { findGameIdsOfPost } from '../repository/guessGames';
import {
  lockChatsOfMessages,
  lockSnapMessageIds,
} from '../repository/messageWrites';
import { findPostViewerIds, findVisiblePost } from '../repository/postReads';
import {
  type ContentOwnership,
  deleteAudience,
  insertAudience,
  insertPost,
  isOwnPostDeleted,
  lockOwnPost,
  markPostDeleted,
  updatePostRow,
} from '../repository/postWrites';
import { deleteWorkout } from '../repository/workouts';
import {
  createIdConflictError,
  createNotFoundError,
  ServiceError,
} from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { assertFeatureEnabled } from './featureAccess';
import { cancelGamesOfPost } from './participation';
import { getVisiblePost } from './postReads';
import { createSnapNotFoundError } from './snaps';
import { eraseSnap } from './snapDeletion';

/** Tells those who can see the post at this point of the transaction to reload it after the commit. */
async function publishPostChanged(
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const viewerIds = await findPostViewerIds(transaction, postId);
  await publishEvent(transaction, viewerIds, {
    type: 'post.changed',
    payload: { postId },
  });
}

async function requireOwnPost(
  transaction: Transaction,
  authorId: string,
  postId: string,
): Promise<Post> {
  if (!(await lockOwnPost(transaction, authorId, postId))) {
    throw createNotFoundError('post', postId);
  }
  return getVisiblePost(transaction, authorId, postId);
}

/** Explains why a post that was never deleted was not stored. */
function createRefusalError(
  { id, snapId, workoutId }: CreatePostInput,
  { hasSnap, hasWorkout }: ContentOwnership,
): ServiceError {
  if (snapId && !hasSnap) {
    return createSnapNotFoundError(snapId);
  }
  if (workoutId && !hasWorkout) {
    return createNotFoundError('workout', workoutId);
  }
  return createIdConflictError(id);
}

export async function createPost(
  { db, clock }: Dependencies,
  authorId: string,
  input: CreatePostInput,
): Promise<Post> {
  if (input.workoutId) {
    await assertFeatureEnabled(db, authorId, 'workouts');
  }
  const createdAt = clock.getCurrentTime();
  const ownership = await insertPost(db, { ...input, authorId, createdAt });

  const post = await findVisiblePost(db, authorId, input.id);
  if (post?.authorId === authorId) {
    return post;
  }
  if (await isOwnPostDeleted(db, authorId, input.id)) {
    throw new ServiceError('content_deleted', `post ${input.id} was deleted`);
  }
  throw createRefusalError(input, ownership);
}

export function updatePost(
  { db }: Dependencies,
  authorId: string,
  postId: string,
  changes: UpdatePostInput,
): Promise<Post> {
  return runTransaction(db, async transaction => {
    const { caption } = await requireOwnPost(transaction, authorId, postId);
    await publishPostChanged(transaction, postId);
    await updatePostRow(transaction, postId, { caption, ...changes });
    if (changes.visibility) {
      await deleteAudience(transaction, postId);
    }
    if (changes.visibility && changes.visibility !== 'all') {
      await cancelGamesOfPost(transaction, postId);
    }
    if (changes.visibility === 'custom') {
      await insertAudience(transaction, postId, changes.audienceIds ?? []);
    }
    return getVisiblePost(transaction, authorId, postId);
  });
}

/** Locks the snap, then every chat that shows it in one statement, to keep the lock order. */
async function lockSnapAndItsChats(
  transaction: Transaction,
  postId: string,
  snapId: string,
): Promise<void> {
  await lockChatsOfMessages(transaction, [
    ...(await lockSnapMessageIds(transaction, snapId)),
    ...(await findGameIdsOfPost(transaction, postId)),
  ]);
}

/** Also deletes the post's workout, and its snap from every album and chat. */
export function deletePost(
  { db, clock }: Dependencies,
  authorId: string,
  postId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const existingPost = await lockOwnPost(transaction, authorId, postId);
    if (existingPost?.deletedAt) {
      return;
    }
    const { snap, workoutId } = await requireOwnPost(
      transaction,
      authorId,
      postId,
    );
    await publishPostChanged(transaction, postId);
    await markPostDeleted(transaction, postId, clock.getCurrentTime());
    if (snap) {
      await lockSnapAndItsChats(transaction, postId, snap.id);
      await cancelGamesOfPost(transaction, postId);
      await eraseSnap(transaction, snap, clock.getCurrentTime());
    }
    if (workoutId) {
      await deleteWorkout(transaction, workoutId);
    }
  });
}
