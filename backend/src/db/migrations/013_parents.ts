import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table parent_links (
      teen_id uuid primary key references profiles on delete cascade,
      parent_id uuid not null references profiles on delete cascade,
      time_zone text not null,
      daily_limit_min integer check (daily_limit_min between 15 and 240),
      quiet_start time,
      quiet_end time,
      disabled text[] not null default '{}',
      created_at timestamptz(3) not null,
      check ((quiet_start is null) = (quiet_end is null))
    );
    create index on parent_links (parent_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table parent_links');
}
