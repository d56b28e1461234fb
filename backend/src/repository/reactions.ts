import { queryPreparedRows, type Transaction } from '../db/database';
import { buildPostVisibleSql } from './accessPredicates';

const LOCK_VISIBLE_POST = {
  name: 'lock_visible_post',
  sql: `
    select author_id as "authorId" from posts
    where id = :postId and ${buildPostVisibleSql('posts', ':viewerId')} for share`,
};

/** Prevents the post's deletion, and any change of its visibility, until the transaction ends. */
export async function lockVisiblePost(
  transaction: Transaction,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string } | undefined> {
  const [post] = await queryPreparedRows<{ authorId: string }>(
    transaction,
    LOCK_VISIBLE_POST,
    { viewerId, postId },
  );
  return post;
}
