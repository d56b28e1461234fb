import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table boosts (
      post_id uuid references posts on delete cascade,
      user_id uuid references profiles on delete cascade,
      emoji text collate "C",
      created_at timestamptz(3) not null,
      primary key (post_id, user_id, emoji) include (created_at)
    );
    create index on boosts (user_id);

    create table comments (
      id uuid primary key,
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references profiles on delete cascade,
      body text not null,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3)
    );
    create index on comments (post_id, created_at, id) include (user_id, deleted_at);
    create index on comments (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table comments, boosts');
}
