/**
 * The SQL predicates behind every access check. Each parameter is a SQL expression written by
 * the caller, a column or a named binding such as ':viewerId', and never a value from a request.
 */
import { buildFeatureEnabledSql } from './disabledFeatures';

/** True unless either user has blocked the other, or userId's account is suspended or deleted. */
export function buildUserVisibleSql(userId: string, viewerId: string): string {
  return `(
    ${userId} not in (
      select blocked_id from blocks where blocker_id = ${viewerId}
      union all select blocker_id from blocks where blocked_id = ${viewerId}
    )
    and not exists (select from accounts inactive where inactive.id = ${userId} and inactive.status <> 'active')
  )`;
}

/** True when viewerId may see the posts row named postAlias. */
export function buildPostVisibleSql(
  postAlias: string,
  viewerId: string,
): string {
  return `(${postAlias}.deleted_at is null and (
    ${postAlias}.author_id = ${viewerId}
    or (
      ${buildUserVisibleSql(`${postAlias}.author_id`, viewerId)}
      and (${postAlias}.workout_id is null or ${buildFeatureEnabledSql(viewerId, 'workouts')})
      and exists (
        select from friendships author_friendship
        where author_friendship.user_id = ${postAlias}.author_id
          and author_friendship.friend_id = ${viewerId}
          and case ${postAlias}.visibility
            when 'all' then true
            when 'best' then author_friendship.is_best_friend
            when 'custom' then exists (
              select from post_audiences
              where post_audiences.post_id = ${postAlias}.id
                and post_audiences.user_id = author_friendship.friend_id
            )
            else false
          end
      )
    )
  ))`;
}
