import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table workouts (
      id uuid primary key,
      owner_id uuid not null references profiles on delete cascade,
      source_id text not null,
      type text not null check (type in ('run', 'ride', 'hike')),
      started_at timestamptz(3) not null,
      utc_offset_minutes integer not null,
      ended_at timestamptz(3) not null,
      duration_seconds double precision not null,
      distance_m double precision,
      elevation_gain_m double precision,
      -- Derived from route, so that the feed never reads that column.
      outline text,
      route jsonb not null,
      created_at timestamptz(3) not null
    );
    create index on workouts (owner_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table workouts');
}
