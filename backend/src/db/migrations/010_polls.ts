import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table polls (
      message_id uuid primary key references messages on delete cascade,
      question text not null,
      options text[] not null,
      closes_at timestamptz(3)
    );

    create table poll_votes (
      message_id uuid references polls on delete cascade,
      user_id uuid references profiles on delete cascade,
      option_index integer not null,
      primary key (message_id, user_id)
    );
    create index on poll_votes (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table poll_votes, polls');
}
