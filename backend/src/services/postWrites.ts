import type {
  CreatePostInput,
  Post,
  UpdatePostInput,
} from '@sameroll/contracts/posts';

import type { Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import { deleteMedia } from '../repository/media';
import { findPostViewerIds, findVisiblePost } from '../repository/postReads';
import {
  deleteAudience,
  insertAudience,
  insertPost,
  lockOwnPost,
  markPostDeleted,
  updatePostRow,
} from '../repository/postWrites';
import { deleteWorkout, lockOwnWorkout } from '../repository/workouts';
import {
  createIdConflictError,
  createNotFoundError,
  ServiceError,
} from '../utils/serviceError';
import { publishSnapAlbumsChanged } from './albumItems';
import type { Dependencies } from './dependencies';
import { assertFeatureEnabled } from './featureAccess';
import { eraseSnapMessages } from './messageLog';
import { cancelGamesOfPost } from './participation';
import { getVisiblePost } from './postReads';
import { requireOwnSnap } from './snaps';

/** Tells those who can see the post at this point of the transaction to reload it after the commit. */
export async function publishPostChanged(
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const viewerIds = await findPostViewerIds(transaction, postId);
  await publishEvent(transaction, viewerIds, {
    type: 'post.changed',
    payload: { postId },
  });
}

async function requireOwnWorkout(
  transaction: Transaction,
  ownerId: string,
  workoutId: string,
) {
  await assertFeatureEnabled(transaction, ownerId, 'workouts');
  const workout = await lockOwnWorkout(transaction, ownerId, workoutId);
  if (!workout) {
    throw createNotFoundError('workout', workoutId);
  }
  return workout;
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

async function storePost(
  transaction: Transaction,
  authorId: string,
  input: CreatePostInput,
  createdAt: Date,
): Promise<void> {
  const snap = input.snapId
    ? await requireOwnSnap(transaction, authorId, input.snapId)
    : null;
  const workout = input.workoutId
    ? await requireOwnWorkout(transaction, authorId, input.workoutId)
    : null;
  const takenAt = snap?.takenAt ?? workout?.start ?? createdAt.toISOString();
  const isInserted = await insertPost(transaction, {
    ...input,
    authorId,
    takenAt,
    createdAt,
  });
  if (isInserted && input.visibility === 'custom') {
    await insertAudience(transaction, authorId, input.id, input.audienceIds);
  }
}

export function createPost(
  { db, clock }: Dependencies,
  authorId: string,
  input: CreatePostInput,
): Promise<Post> {
  return db.transaction(async transaction => {
    const existingPost = await lockOwnPost(transaction, authorId, input.id);
    if (existingPost?.deletedAt) {
      throw new ServiceError('content_deleted', `post ${input.id} was deleted`);
    }
    if (!existingPost) {
      await storePost(transaction, authorId, input, clock.getCurrentTime());
    }
    const post = await findVisiblePost(transaction, authorId, input.id);
    if (post?.authorId !== authorId) {
      throw createIdConflictError(input.id);
    }
    return post;
  });
}

export function updatePost(
  { db }: Dependencies,
  authorId: string,
  postId: string,
  changes: UpdatePostInput,
): Promise<Post> {
  return db.transaction(async transaction => {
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
      await insertAudience(
        transaction,
        authorId,
        postId,
        changes.audienceIds ?? [],
      );
    }
    return getVisiblePost(transaction, authorId, postId);
  });
}

/** Also deletes the post's workout, and its snap from every album and chat. */
export function deletePost(
  { db, clock }: Dependencies,
  authorId: string,
  postId: string,
): Promise<void> {
  return db.transaction(async transaction => {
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
      await cancelGamesOfPost(transaction, postId);
      await eraseSnapMessages(transaction, snap.id, clock.getCurrentTime());
      await publishSnapAlbumsChanged(transaction, snap.id);
      await deleteMedia(transaction, [snap.mediaKey]);
    }
    if (workoutId) {
      await deleteWorkout(transaction, workoutId);
    }
  });
}
