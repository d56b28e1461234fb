import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table instants (
      id uuid primary key references messages on delete cascade,
      sender_id uuid not null references profiles on delete cascade,
      recipient_id uuid not null references profiles on delete cascade,
      media_key uuid unique references media on delete set null,
      state text not null check (state in ('sent', 'opened', 'expired')),
      sent_at timestamptz(3) not null,
      opened_at timestamptz(3),
      -- Only this session, with this attempt id, can repeat the open.
      opening_session_id uuid,
      opening_attempt_id uuid,
      screenshot_at timestamptz(3),
      check ((state = 'opened') = (opened_at is not null)),
      check (screenshot_at is null or state = 'opened')
    );
    create index on instants (sender_id, recipient_id);
    create index on instants (recipient_id);
    create index on instants (sent_at) where state = 'sent';
    create index media_instant_uploads on media (created_at) where purpose = 'instant';

    -- Each local date on which the sender sent something, with the zones of its first and last send.
    create table streak_dates (
      sender_id uuid references profiles on delete cascade,
      recipient_id uuid references profiles on delete cascade,
      local_date date,
      first_time_zone text not null,
      last_time_zone text not null,
      primary key (sender_id, recipient_id, local_date)
    );
    create index on streak_dates (recipient_id);

    -- The newest unbroken range of streak_dates, so that a read takes two rows per friend.
    create table streak_ranges (
      sender_id uuid references profiles on delete cascade,
      recipient_id uuid references profiles on delete cascade,
      first_date date not null,
      last_date date not null,
      last_time_zone text not null,
      recalculate_at timestamptz(3) not null,
      primary key (sender_id, recipient_id),
      check (first_date <= last_date)
    );
    create index on streak_ranges (recipient_id);
    create index on streak_ranges (recalculate_at);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(
    'drop table streak_ranges, streak_dates, instants; drop index media_instant_uploads',
  );
}
