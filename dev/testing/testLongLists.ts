import type { Dependencies } from '@sameroll/backend/services/dependencies';

/** Inserts posts captioned "Post 1" (the newest) to "Post postCount". Their photos have no files. */
export async function insertTestPosts(
  { db }: Dependencies,
  authorId: string,
  postCount: number,
): Promise<void> {
  await db.raw(
    `with series as (
      select number, gen_random_uuid() as id, now() - make_interval(hours => number) as time
      from generate_series(1, :postCount) as number
    ), new_media as (
      insert into media (key, owner_id, purpose, width, height, placeholder_color, created_at)
      select id, :authorId, 'snap', 48, 64, '#336699', time from series
    ), new_snaps as (
      insert into snaps (id, owner_id, media_key, taken_at, utc_offset_minutes, caption_suggestions, created_at)
      select id, :authorId, id, time, 0, '{}', time from series
    )
    insert into posts (id, author_id, snap_id, caption, visibility, local_taken_at, created_at)
    select id, :authorId, id, 'Post ' || number, 'all', time at time zone 'UTC', time from series`,
    { authorId, postCount },
  );
}

/** Fills an empty chat with the texts "Text 1" (the oldest) to "Text messageCount". */
export async function insertTestMessages(
  { db }: Dependencies,
  { chatId, senderId }: { chatId: string; senderId: string },
  messageCount: number,
): Promise<void> {
  await db.raw(
    `insert into messages (id, chat_id, sender_id, kind, text, sequence_number, revision, created_at)
    select gen_random_uuid(), :chatId, :senderId, 'text', 'Text ' || number, number, number, now()
    from generate_series(1, :messageCount) as number`,
    { chatId, senderId, messageCount },
  );
  await db('chats').where({ id: chatId }).update({ revision: messageCount });
}
