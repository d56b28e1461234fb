import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table friend_requests (
      sender_id uuid references profiles on delete cascade,
      recipient_id uuid references profiles on delete cascade,
      created_at timestamptz(3) not null,
      primary key (sender_id, recipient_id),
      check (sender_id <> recipient_id)
    );
    create index on friend_requests (recipient_id);

    -- Two directed rows per friendship. is_best_friend: user_id has starred friend_id.
    create table friendships (
      user_id uuid references profiles on delete cascade,
      friend_id uuid references profiles on delete cascade,
      is_best_friend boolean not null default false,
      created_at timestamptz(3) not null,
      primary key (user_id, friend_id),
      check (user_id <> friend_id)
    );
    -- Only this index covers is_best_friend, so that a feed's checks read the viewer's adjacent entries.
    create index on friendships (friend_id, user_id) include (is_best_friend);

    create table blocks (
      blocker_id uuid references profiles on delete cascade,
      blocked_id uuid references profiles on delete cascade,
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index on blocks (blocked_id, blocker_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table blocks, friendships, friend_requests');
}
