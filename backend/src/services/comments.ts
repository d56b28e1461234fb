import {
  type Comment,
  COMMENT_PAGE_SIZE,
  type CreateCommentInput,
} from '@sameroll/contracts/comments';
import type { Page } from '@sameroll/contracts/common';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  findComment,
  findPostComments,
  insertComment,
  markCommentDeleted,
  type StoredComment,
} from '../repository/comments';
import { buildPage, decodeCursor } from '../utils/pagination';
import {
  createIdConflictError,
  createNotFoundError,
  ServiceError,
} from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { createNotifications } from './notifications';
import { getVisiblePost } from './postReads';
import { publishReactionsChanged, requireVisiblePost } from './reactions';

/** Newest first. */
export async function listComments(
  { db }: Dependencies,
  viewerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  await getVisiblePost(db, viewerId, postId);
  const comments = await findPostComments(
    db,
    viewerId,
    postId,
    decodeCursor(cursor),
    COMMENT_PAGE_SIZE + 1,
  );
  return buildPage(comments, COMMENT_PAGE_SIZE, comment => ({
    time: comment.createdAt,
    id: comment.id,
  }));
}

export function addComment(
  { db, clock }: Dependencies,
  userId: string,
  postId: string,
  input: CreateCommentInput,
): Promise<Comment> {
  return runTransaction(db, async transaction => {
    const { authorId } = await requireVisiblePost(transaction, userId, postId);
    const createdAt = clock.getCurrentTime();
    const isInserted = await insertComment(transaction, {
      ...input,
      postId,
      userId,
      createdAt,
    });
    if (isInserted) {
      await createNotifications(transaction, {
        kind: 'comment',
        actorId: userId,
        recipientIds: [authorId],
        postId,
        commentId: input.id,
        createdAt,
      });
      await publishReactionsChanged(transaction, userId, postId);
    }

    const comment = await findComment(transaction, input.id);
    if (comment?.userId !== userId || comment.postId !== postId) {
      throw createIdConflictError(input.id);
    }
    if (comment.deletedAt) {
      throw new ServiceError(
        'content_deleted',
        `comment ${input.id} was deleted`,
      );
    }
    return comment;
  });
}

/** Checks no access. */
export async function eraseComment(
  transaction: Transaction,
  comment: StoredComment,
  deletedAt: Date,
): Promise<void> {
  if (!comment.deletedAt) {
    await markCommentDeleted(transaction, comment.id, deletedAt);
    await publishReactionsChanged(transaction, comment.userId, comment.postId);
  }
}

/** userId must be the commenter or the post's author. */
export function deleteComment(
  { db, clock }: Dependencies,
  userId: string,
  { postId, commentId }: { postId: string; commentId: string },
): Promise<void> {
  return runTransaction(db, async transaction => {
    const { authorId } = await requireVisiblePost(transaction, userId, postId);
    const comment = await findComment(transaction, commentId);
    if (
      comment?.postId !== postId ||
      ![comment.userId, authorId].includes(userId)
    ) {
      throw createNotFoundError('comment', commentId);
    }
    await eraseComment(transaction, comment, clock.getCurrentTime());
  });
}
