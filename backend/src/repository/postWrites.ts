import type {
  CreatePostInput,
  UpdatePostInput,
} from '@sameroll/contracts/posts';

import type { Database, Transaction } from '../db/database';

interface NewPost extends CreatePostInput {
  authorId: string;
  /** With its UTC offset. */
  takenAt: string;
  createdAt: Date;
}

/** Returns false when the id, the snap or the workout is in use. */
export async function insertPost(
  db: Database,
  post: NewPost,
): Promise<boolean> {
  const rows = await db('posts')
    .insert({
      id: post.id,
      author_id: post.authorId,
      snap_id: post.snapId,
      workout_id: post.workoutId,
      caption: post.caption,
      visibility: post.visibility,
      // A column without time zone ignores the offset, which leaves the wall-clock time.
      local_taken_at: post.takenAt,
      created_at: post.createdAt,
    })
    .onConflict()
    .ignore()
    .returning('id');
  return rows.length > 0;
}

/** Locks the row, a deleted one too, against other changes until the transaction ends. */
export function lockOwnPost(
  transaction: Transaction,
  authorId: string,
  postId: string,
): Promise<{ deletedAt: string | null } | undefined> {
  return transaction('posts')
    .where({ id: postId, author_id: authorId })
    .forUpdate()
    .first<{ deletedAt: string | null } | undefined>({
      deletedAt: 'deleted_at',
    });
}

/** Skips ids that are not friends of authorId. */
export async function insertAudience(
  db: Database,
  authorId: string,
  postId: string,
  audienceIds: string[],
): Promise<void> {
  await db.raw(
    `insert into post_audiences (post_id, user_id)
    select :postId, friend_id from friendships
    where user_id = :authorId and friend_id = any(:audienceIds)`,
    { authorId, postId, audienceIds },
  );
}

export async function deleteAudience(
  db: Database,
  postId: string,
): Promise<void> {
  await db('post_audiences').where({ post_id: postId }).delete();
}

export async function updatePostRow(
  db: Database,
  postId: string,
  { caption, visibility }: UpdatePostInput,
): Promise<void> {
  await db('posts').where({ id: postId }).update({ caption, visibility });
}

/** Keeps the id and erases the content, with everything that refers to it. */
export async function markPostDeleted(
  transaction: Transaction,
  postId: string,
  deletedAt: Date,
): Promise<void> {
  await transaction('posts').where({ id: postId }).update({
    snap_id: null,
    workout_id: null,
    caption: '',
    visibility: 'private',
    deleted_at: deletedAt,
  });
  for (const table of [
    'post_audiences',
    'boosts',
    'comments',
    'notifications',
  ]) {
    await transaction(table).where({ post_id: postId }).delete();
  }
}
