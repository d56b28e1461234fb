import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table polls (
      message_id uuid primary key references messages on delete cascade,
      question text not null,
      options text[] not null check (cardinality(options) between 2 and 6),
      -- Closing a poll early sets it to the current time.
      closes_at timestamptz(3)
    );

    create table poll_votes (
      message_id uuid references polls on delete cascade,
      user_id uuid references profiles on delete cascade,
      option_index integer not null check (option_index between 0 and 5),
      primary key (message_id, user_id)
    );
    create index on poll_votes (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table poll_votes, polls');
}
