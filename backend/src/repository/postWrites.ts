import type {
  CreatePostInput,
  UpdatePostInput,
} from '@sameroll/contracts/posts';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
  type Transaction,
} from '../db/database';

interface NewPost extends CreatePostInput {
  authorId: string;
  createdAt: Date;
}

/** Whether the author owns a row with the post's snapId, and one with its workoutId. */
export interface ContentOwnership {
  hasSnap: boolean;
  hasWorkout: boolean;
}

/** Skips the ids that are not friends of the author. */
function buildInsertAudienceSql(postsRelation: string): string {
  return `
    insert into post_audiences (post_id, user_id)
    select post.id, friend_id from ${postsRelation} post join friendships on user_id = post.author_id
    where post.id = :postId and post.visibility = 'custom'
      and friend_id = any(${buildIdArraySql(':audienceIds')})`;
}

// The cast to timestamp ignores the offset, which leaves the wall-clock time.
const INSERT_POST = {
  name: 'insert_post',
  sql: `
    with snap as (
      select id, format_offset_timestamp(taken_at, utc_offset_minutes) as taken_at
      from snaps where id = :snapId and owner_id = :authorId for key share
    ), workout as (
      select id, format_offset_timestamp(started_at, utc_offset_minutes) as started_at
      from workouts where id = :workoutId and owner_id = :authorId for key share
    ), new_post as (
      insert into posts (id, author_id, snap_id, workout_id, caption, visibility, local_taken_at, created_at)
      select :postId, :authorId, snap.id, workout.id, :caption, :visibility,
        cast(coalesce(taken_at, started_at) as timestamp), :createdAt
      from snap full join workout on true
      where snap.id is not distinct from :snapId and workout.id is not distinct from :workoutId
      on conflict do nothing
      returning id, author_id, visibility
    ), audience as (${buildInsertAudienceSql('new_post')})
    select exists (select from snap) as "hasSnap", exists (select from workout) as "hasWorkout"`,
};

/**
 * Stores the post with its audience, atomically. Stores nothing when the id, the snap or the workout
 * is in use, or when the snap or the workout is not the author's.
 */
export async function insertPost(
  db: Database,
  { id: postId, snapId = null, workoutId = null, ...post }: NewPost,
): Promise<ContentOwnership> {
  const rows = await queryPreparedRows(db, INSERT_POST, {
    ...post,
    postId,
    snapId,
    workoutId,
  });
  return rows[0] as ContentOwnership;
}

export async function isOwnPostDeleted(
  db: Database,
  authorId: string,
  postId: string,
): Promise<boolean> {
  const rows = await db('posts')
    .where({ id: postId, author_id: authorId })
    .whereNotNull('deleted_at')
    .select('id');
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

export async function insertAudience(
  db: Database,
  postId: string,
  audienceIds: string[],
): Promise<void> {
  await db.raw(buildInsertAudienceSql('posts'), { postId, audienceIds });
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
