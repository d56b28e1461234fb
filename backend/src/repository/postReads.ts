import type { Post } from '@sameroll/contracts/posts';
import type { Audience } from '@sameroll/contracts/visibility';

import { type Database, queryPreparedRows } from '../db/database';
import type { Cursor } from '../utils/pagination';
import { buildPostVisibleSql, buildUserVisibleSql } from './accessPredicates';
import { buildSnapSql } from './snaps';
import { buildUserSummarySql } from './users';
import { buildWorkoutSummarySql } from './workouts';

type PostRow = Post & { audience: Audience | null };
type JournalPost = Post & { localTakenAt: string };

const IS_VISIBLE_SQL = buildPostVisibleSql('posts', ':viewerId');

const POST_COLUMNS_SQL = `
  posts.id, posts.caption, posts.created_at as "createdAt",
  posts.author_id as "authorId", ${buildUserSummarySql('posts.author_id')} as author,
  posts.snap_id as "snapId", ${buildSnapSql('posts.snap_id')} as snap,
  posts.workout_id as "workoutId", ${buildWorkoutSummarySql('posts.workout_id')} as workout,
  to_json(array(
    select boost from (
      select emoji, user_id as "userId", display_name as "displayName"
      from boosts join profiles on profiles.id = boosts.user_id
      where boosts.post_id = posts.id and ${buildUserVisibleSql('boosts.user_id', ':viewerId')}
      order by boosts.created_at, boosts.user_id, emoji
    ) boost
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

function buildFeedPageSql(postIdsSql: string): string {
  return `
    select ${POST_COLUMNS_SQL} from posts where posts.id = any(array(${postIdsSql}))
    order by posts.created_at desc, posts.id desc`;
}

// A full page from the 48 hours before the cursor, or no rows. Each `offset 0` stops PostgreSQL from
// merging its subquery, so that the access check follows the sort and ends when the page is full.
// The range's start is a subquery, because PostgreSQL plans the statement at each call if it sees the value.
const FIND_RECENT_FEED_POSTS = {
  name: 'find_recent_feed_posts',
  sql: buildFeedPageSql(`
    with candidates as (
      select recent.* from friendships, lateral (
        select * from posts
        where posts.author_id = friendships.user_id and (posts.created_at, posts.id) < (:time, :id)
          and posts.created_at >= (select least(:time, now()) - interval '48 hours')
        offset 0
      ) recent
      where friendships.friend_id = :viewerId
      order by recent.created_at desc, recent.id desc offset 0
    ), page as (
      select posts.id from candidates posts where ${IS_VISIBLE_SQL}
      order by posts.created_at desc, posts.id desc limit :limit
    )
    select id from page where (select count(*) from page) = :limit`),
};

// A page of N posts can only come from the N friends whose newest post is most recent, and none
// is older than those N posts. Reading that range alone makes the cost independent of the number of posts.
const FIND_FEED_POSTS = {
  name: 'find_feed_posts',
  sql: buildFeedPageSql(`
    with authors as (
      select friendships.user_id as id, newest.created_at
      from friendships, lateral ${buildNewestPostsSql('friendships.user_id', '1')} newest
      where friendships.friend_id = :viewerId
      order by newest.created_at desc, newest.id desc limit :limit
    ), earliest as (
      select case when count(*) < :limit then '-infinity' else min(created_at) end as created_at
      from authors
    )
    select candidate.id
    from authors, lateral ${buildNewestPostsSql('authors.id', ':limit', '(select created_at from earliest)')} candidate
    order by candidate.created_at desc, candidate.id desc limit :limit`),
};

const FIND_JOURNAL_POSTS = {
  name: 'find_journal_posts',
  sql: `
    select ${POST_COLUMNS_SQL}, posts.local_taken_at as "localTakenAt" from posts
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

function mapPostRow<Row extends PostRow>({ audience, ...post }: Row) {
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

/** Tries the recent range first. It costs less for each friend, and usually suffices for users with many. */
export async function findFeedPosts(
  db: Database,
  viewerId: string,
  cursor: Cursor,
  limit: number,
): Promise<Post[]> {
  const bindings = { viewerId, ...cursor, limit };
  const recentRows = await queryPreparedRows<PostRow>(
    db,
    FIND_RECENT_FEED_POSTS,
    bindings,
  );
  const rows =
    recentRows.length > 0
      ? recentRows
      : await queryPreparedRows<PostRow>(db, FIND_FEED_POSTS, bindings);
  return rows.map(mapPostRow);
}

export async function findJournalPosts(
  db: Database,
  viewerId: string,
  cursor: Cursor,
  limit: number,
): Promise<JournalPost[]> {
  const rows = await queryPreparedRows<PostRow & JournalPost>(
    db,
    FIND_JOURNAL_POSTS,
    {
      viewerId,
      ...cursor,
      limit,
    },
  );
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
