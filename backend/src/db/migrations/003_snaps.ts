import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- Both primary keys include the columns of buildSnapSql, so that a list reads neither table.
    create table media (
      key uuid,
      -- No cascade: deleteMedia removes these rows, because it also enqueues deletion of the files.
      owner_id uuid not null references profiles,
      purpose text not null check (purpose in ('snap', 'instant')),
      width integer not null,
      height integer not null,
      placeholder_color text not null,
      created_at timestamptz(3) not null,
      primary key (key) include (width, height, placeholder_color)
    );
    create index on media (owner_id);

    create table snaps (
      id uuid,
      owner_id uuid not null references profiles on delete cascade,
      media_key uuid not null unique references media on delete cascade,
      taken_at timestamptz(3) not null,
      utc_offset_minutes integer not null,
      caption_suggestions text[] not null,
      created_at timestamptz(3) not null,
      primary key (id) include (owner_id, media_key, taken_at, utc_offset_minutes)
    );
    create index on snaps (owner_id);

    create function format_offset_timestamp(value timestamptz, offset_minutes integer)
    returns text language sql stable parallel safe return
      to_char(
        value at time zone 'UTC' + make_interval(mins => offset_minutes),
        'YYYY-MM-DD"T"HH24:MI:SS.MS'
      )
      || case when offset_minutes < 0 then '-' else '+' end
      || to_char(make_interval(mins => abs(offset_minutes)), 'HH24:MI');
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(
    'drop table snaps, media; drop function format_offset_timestamp',
  );
}
