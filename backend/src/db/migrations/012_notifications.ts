import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      recipient_id uuid not null references profiles on delete cascade,
      actor_id uuid not null references profiles on delete cascade,
      kind text not null,
      post_id uuid references posts on delete cascade,
      comment_id uuid references comments on delete cascade,
      album_id uuid references albums on delete cascade,
      message_id uuid references messages on delete cascade,
      emoji text,
      -- A notification replaces the recipient's earlier one with the same collapse_key.
      collapse_key text collate "C" not null,
      is_read boolean not null default false,
      created_at timestamptz(3) not null,
      unique (recipient_id, collapse_key)
    );
    create index on notifications (recipient_id, created_at desc, id desc);
    create index on notifications (created_at);
    create index on notifications (actor_id);
    create index on notifications (post_id) where post_id is not null;
    create index on notifications (comment_id) where comment_id is not null;
    create index on notifications (album_id) where album_id is not null;
    create index on notifications (message_id) where message_id is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table notifications');
}
