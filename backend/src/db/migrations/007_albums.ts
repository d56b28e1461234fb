import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table albums (
      id uuid primary key,
      -- No cascade: an album passes to another member before its owner is deleted.
      owner_id uuid not null references profiles,
      name text not null,
      created_at timestamptz(3) not null
    );
    create index on albums (owner_id);

    create table album_members (
      album_id uuid references albums on delete cascade,
      user_id uuid references profiles on delete cascade,
      joined_at timestamptz(3) not null,
      primary key (album_id, user_id)
    );
    create index on album_members (user_id);

    create table album_snaps (
      album_id uuid,
      snap_id uuid references snaps on delete cascade,
      added_by uuid not null,
      added_at timestamptz(3) not null,
      primary key (snap_id, album_id),
      foreign key (album_id, added_by) references album_members on delete cascade
    );
    create index on album_snaps (album_id, added_at desc, snap_id desc) include (added_by);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table album_snaps, album_members, albums');
}
