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
      screenshot_at timestamptz(3)
    );
    create index on instants (sender_id, recipient_id);
    create index on instants (recipient_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table instants');
}
