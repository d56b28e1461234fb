import type { Comment, CreateCommentInput } from '@sameroll/contracts/comments';

import {
  type Database,
  queryPreparedRows,
  type Transaction,
} from '../db/database';
import type { Cursor } from '../utils/pagination';
import { buildUserVisibleSql } from './accessPredicates';
import { buildUserSummarySql } from './users';

export type StoredComment = Comment & { deletedAt: string | null };

interface NewComment extends CreateCommentInput {
  postId: string;
  userId: string;
  createdAt: Date;
}

const COMMENT_COLUMNS_SQL = `
  id, body, post_id as "postId", created_at as "createdAt",
  user_id as "userId", ${buildUserSummarySql('comments.user_id')} as "user"`;

const FIND_COMMENT = {
  name: 'find_comment',
  sql: `select ${COMMENT_COLUMNS_SQL}, deleted_at as "deletedAt" from comments where id = :commentId`,
};

const FIND_POST_COMMENTS = {
  name: 'find_post_comments',
  sql: `
    select ${COMMENT_COLUMNS_SQL} from comments
    where post_id = :postId and deleted_at is null and (created_at, id) < (:time, :id)
      and ${buildUserVisibleSql('comments.user_id', ':viewerId')}
    order by created_at desc, id desc limit :limit`,
};

/** Finds a deleted comment too, and checks no access. */
export async function findComment(
  db: Database,
  commentId: string,
): Promise<StoredComment | undefined> {
  const [comment] = await queryPreparedRows<StoredComment>(db, FIND_COMMENT, {
    commentId,
  });
  return comment;
}

/** Newest first. The caller checks that viewerId can see the post. */
export function findPostComments(
  db: Database,
  viewerId: string,
  postId: string,
  cursor: Cursor,
  limit: number,
): Promise<Comment[]> {
  return queryPreparedRows<Comment>(db, FIND_POST_COMMENTS, {
    viewerId,
    postId,
    ...cursor,
    limit,
  });
}

/** Returns false when the id is in use. */
export async function insertComment(
  db: Database,
  comment: NewComment,
): Promise<boolean> {
  const rows = await db('comments')
    .insert({
      id: comment.id,
      post_id: comment.postId,
      user_id: comment.userId,
      body: comment.body,
      created_at: comment.createdAt,
    })
    .onConflict()
    .ignore()
    .returning('id');
  return rows.length > 0;
}

/** Keeps the id, so that a repeated create cannot restore the comment. */
export async function markCommentDeleted(
  transaction: Transaction,
  commentId: string,
  deletedAt: Date,
): Promise<void> {
  await transaction('comments')
    .where({ id: commentId })
    .update({ body: '', deleted_at: deletedAt });
  await transaction('notifications').where({ comment_id: commentId }).delete();
}
