import type { ReportTarget } from '@sameroll/contracts/reports';

import { type Database, queryRows } from '../db/database';
import { buildPostVisibleSql, buildUserVisibleSql } from './accessPredicates';
import { buildMessageVisibleSql } from './chatPredicates';
import { buildSnapVisibleSql } from './snapAccess';

/** What an operator needs to judge a report. */
export interface TargetContent {
  ownerId: string;
  text: string;
  snapId: string | null;
}

const TARGET_SQL_BY_KIND: Record<ReportTarget['kind'], string> = {
  // A blocked user is still listed in the blocker's Settings, and can be reported from there.
  user: `
    select id as "ownerId", display_name as text, null as "snapId" from profiles
    where id = :targetId and (
      ${buildUserVisibleSql('profiles.id', ':viewerId')}
      or exists (select from blocks where blocker_id = :viewerId and blocked_id = profiles.id)
    )`,
  post: `
    select author_id as "ownerId", caption as text, snap_id as "snapId" from posts
    where id = :targetId and ${buildPostVisibleSql('posts', ':viewerId')}`,
  comment: `
    select comments.user_id as "ownerId", body as text, null as "snapId"
    from comments join posts on posts.id = comments.post_id
    where comments.id = :targetId and comments.deleted_at is null
      and ${buildUserVisibleSql('comments.user_id', ':viewerId')}
      and ${buildPostVisibleSql('posts', ':viewerId')}`,
  message: `
    select messages.sender_id as "ownerId", messages.snap_id as "snapId",
      concat_ws(' / ', messages.text, polls.question, array_to_string(polls.options, ' / ')) as text
    from messages left join polls on polls.message_id = messages.id
    where messages.id = :targetId and messages.deleted_at is null
      and ${buildMessageVisibleSql('messages', ':viewerId')}`,
  snap: `
    select owner_id as "ownerId", '' as text, id as "snapId" from snaps
    where id = :targetId and ${buildSnapVisibleSql('snaps', ':viewerId')}`,
};

export async function findVisibleTarget(
  db: Database,
  viewerId: string,
  target: ReportTarget,
): Promise<TargetContent | undefined> {
  const [content] = await queryRows<TargetContent>(
    db,
    TARGET_SQL_BY_KIND[target.kind],
    { viewerId, targetId: target.id },
  );
  return content;
}
