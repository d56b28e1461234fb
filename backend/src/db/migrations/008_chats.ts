import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table chats (
      id uuid primary key,
      kind text not null check (kind in ('dm', 'group')),
      name text,
      owner_id uuid references profiles on delete set null,
      -- The sorted ids of a DM's two members.
      pair_key text unique,
      -- Incremented by each new or changed message.
      revision integer not null default 0,
      created_at timestamptz(3) not null,
      check ((kind = 'dm') = (pair_key is not null))
    );
    create index on chats (owner_id) where owner_id is not null;

    create table chat_members (
      chat_id uuid references chats on delete cascade,
      user_id uuid references profiles on delete cascade,
      joined_at timestamptz(3) not null,
      -- The member sees the messages with a greater sequence_number.
      joined_revision integer not null default 0,
      read_sequence_number integer not null default 0,
      is_muted boolean not null default false,
      primary key (chat_id, user_id)
    );
    create index on chat_members (user_id);

    -- A deleted message keeps its id and no content, so that a repeated send cannot restore it.
    create table messages (
      id uuid primary key,
      chat_id uuid not null references chats on delete cascade,
      sender_id uuid not null references profiles on delete cascade,
      kind text not null check (kind in ('text', 'snap', 'instant', 'poll', 'game')),
      text text,
      snap_id uuid references snaps on delete cascade,
      sequence_number integer not null,
      revision integer not null,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3),
      unique (chat_id, sequence_number),
      unique (chat_id, revision),
      check ((text is not null) = (kind = 'text' and deleted_at is null)),
      check ((snap_id is not null) = (kind = 'snap' and deleted_at is null))
    );
    create index on messages (sender_id);
    create index on messages (snap_id) where snap_id is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table messages, chat_members, chats');
}
