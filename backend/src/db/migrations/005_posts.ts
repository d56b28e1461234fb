import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A deleted post keeps its id and no content, so that a repeated create cannot restore it.
    create table posts (
      id uuid primary key,
      author_id uuid not null references profiles on delete cascade,
      snap_id uuid unique references snaps on delete cascade,
      workout_id uuid unique references workouts on delete cascade,
      caption text not null,
      visibility text not null check (visibility in ('all', 'best', 'custom', 'private')),
      -- The wall-clock time of the capture, which orders the journal.
      local_taken_at timestamp(3) not null,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3),
      check ((deleted_at is null) = (snap_id is not null or workout_id is not null))
    );
    create index posts_feed_index on posts (author_id, created_at desc, id desc)
      include (visibility, workout_id, deleted_at);
    create index posts_journal_index on posts (author_id, local_taken_at desc, id desc)
      where deleted_at is null;

    create table post_audiences (
      post_id uuid references posts on delete cascade,
      user_id uuid references profiles on delete cascade,
      primary key (post_id, user_id)
    );
    create index on post_audiences (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table post_audiences, posts');
}
