import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A teen's link code. It becomes a request when an adult enters it, which sets parent_id.
    create table link_requests (
      teen_id uuid primary key references profiles on delete cascade,
      parent_id uuid references profiles on delete cascade,
      code_hash text not null unique,
      expires_at timestamptz(3) not null
    );
    create index on link_requests (parent_id);

    create table parent_links (
      teen_id uuid primary key references profiles on delete cascade,
      parent_id uuid not null references profiles on delete cascade,
      time_zone text not null,
      daily_limit_min integer check (daily_limit_min between 15 and 240),
      quiet_start time,
      quiet_end time,
      disabled text[] not null default '{}',
      created_at timestamptz(3) not null,
      updated_at timestamptz(3),
      check ((quiet_start is null) = (quiet_end is null)),
      check (quiet_start <> quiet_end)
    );
    create index on parent_links (parent_id);

    create table usage_minutes (
      teen_id uuid references parent_links on delete cascade,
      epoch_minute integer,
      primary key (teen_id, epoch_minute)
    );
    create index on usage_minutes (epoch_minute);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table usage_minutes, parent_links, link_requests');
}
