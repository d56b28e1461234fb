import type { Post } from '@sameroll/contracts/posts';
import type { Audience } from '@sameroll/contracts/visibility';

import { type Database, queryPreparedRows } from '../db/database';
import type { Cursor } from '../utils/pagination';
import { buildPostVisibleSql, buildUserVisibleSql } from './accessPredicates';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';
import { buildWorkoutSummarySql } from './workouts';

type StoredPost = Post & { localTakenAt: string };
type PostRow = Omit<StoredPost, keyof Audience> & { audience: Audience | null };

const IS_VISIBLE_SQL = buildPostVisibleSql('posts', ':viewerId');

const POST_COLUMNS_SQL = `
  posts.id, posts.caption, posts.created_at as "createdAt", posts.local_taken_at as "localTakenAt",
  posts.author_id as "authorId", ${buildUserSummarySql('posts.author_id')} as author,
  posts.snap_id as "snapId", ${buildSnapSql('posts.snap_id')} as snap,
  posts.workout_id as "workoutId", ${buildWorkoutSummarySql('posts.workout_id')} as workout,
  to_json(array(
    select json_build_object('emoji', emoji, 'userId', user_id, 'displayName', display_name)
    from boosts join profiles on profiles.id = boosts.user_id
    where boosts.post_id = posts.id and ${buildUserVisibleSql('boosts.user_id', ':viewerId')}
    order by boosts.created_at, boosts.user_id, emoji
  )) as boosts,
  (
    select count(*) from comments
    where comments.post_id = posts.id and comments.deleted_at is null
      and ${buildUserVisibleSql('comments.user_id', ':viewerId')}
  ) as "commentCount",
  case when posts.author_id = :viewerId then json_build_object(
    'visibility', posts.visibility,
    'audienceIds', array(
      select user_id from post_audiences
      where post_id = posts.id and ${buildUserVisibleSql('post_audiences.user_id', ':viewerId')}
    )
  ) end as audience`;

const FIND_VISIBLE_POST = {
  name: 'find_visible_post',
  sql: `select ${POST_COLUMNS_SQL} from posts where posts.id = :postId and ${IS_VISIBLE_SQL}`,
};

function buildNewestPostsSql(
  authorId: string,
  limit: string,
  earliestTime = "'-infinity'",
): string {
  return `(
    select posts.id, posts.created_at from posts
    where posts.author_id = ${authorId} and posts.created_at >= ${earliestTime}
      and (posts.created_at, posts.id) < (:time, :id) and ${IS_VISIBLE_SQL}
    order by posts.created_at desc, posts.id desc limit ${limit}
  )`;
}

// A page of N posts can only come from the N friends whose newest post is most recent, and none
// is older than those N posts. Reading that range alone makes the cost independent of the number of posts.
const FIND_FEED_POSTS = {
  name: 'find_feed_posts',
  sql: `
    with authors as (
      select friendships.user_id as id, newest.created_at
      from friendships, lateral ${buildNewestPostsSql('friendships.user_id', '1')} newest
      where friendships.friend_id = :viewerId
      order by newest.created_at desc, newest.id desc limit :limit
    ), earliest as (
      select case when count(*) < :limit then '-infinity' else min(created_at) end as created_at
      from authors
    ), page as (
      select candidate.id
      from authors, lateral ${buildNewestPostsSql('authors.id', ':limit', '(select created_at from earliest)')} candidate
      order by candidate.created_at desc, candidate.id desc limit :limit
    )
    select ${POST_COLUMNS_SQL} from page join posts on posts.id = page.id
    order by posts.created_at desc, posts.id desc`,
};

const FIND_JOURNAL_POSTS = {
  name: 'find_journal_posts',
  sql: `
    select ${POST_COLUMNS_SQL} from posts
    where posts.author_id = :viewerId
      and (posts.local_taken_at, posts.id) < (:time, :id) and ${IS_VISIBLE_SQL}
    order by posts.local_taken_at desc, posts.id desc limit :limit`,
};

const FIND_POST_VIEWERS = {
  name: 'find_post_viewers',
  sql: `
    select viewer.id from posts, lateral (
      select posts.author_id as id
      union all select friend_id from friendships where user_id = posts.author_id
    ) viewer
    where posts.id = :postId and ${buildPostVisibleSql('posts', 'viewer.id')}`,
};

function mapPostRow({ audience, ...post }: PostRow): StoredPost {
  return { ...post, ...audience };
}

export async function findVisiblePost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<Post | undefined> {
  const [row] = await queryPreparedRows<PostRow>(db, FIND_VISIBLE_POST, {
    viewerId,
    postId,
  });
  return row && mapPostRow(row);
}

export async function findFeedPosts(
  db: Database,
  viewerId: string,
  cursor: Cursor,
  limit: number,
): Promise<Post[]> {
  const rows = await queryPreparedRows<PostRow>(db, FIND_FEED_POSTS, {
    viewerId,
    ...cursor,
    limit,
  });
  return rows.map(mapPostRow);
}

export async function findJournalPosts(
  db: Database,
  viewerId: string,
  cursor: Cursor,
  limit: number,
): Promise<StoredPost[]> {
  const rows = await queryPreparedRows<PostRow>(db, FIND_JOURNAL_POSTS, {
    viewerId,
    ...cursor,
    limit,
  });
  return rows.map(mapPostRow);
}

/** The ids of everyone who can see the post now, the author included. */
export async function findPostViewerIds(
  db: Database,
  postId: string,
): Promise<string[]> {
  const rows = await queryPreparedRows<{ id: string }>(db, FIND_POST_VIEWERS, {
    postId,
  });
  return rows.map(row => row.id);
}
