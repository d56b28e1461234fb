import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table reports (
      id uuid primary key,
      -- A report outlives its reporter, who may have left because of the abuse.
      reporter_id uuid references profiles on delete set null,
      reported_user_id uuid not null references profiles on delete cascade,
      target_kind text not null
        check (target_kind in ('user', 'post', 'comment', 'message', 'snap')),
      target_id uuid not null,
      -- A copy, because the author can edit or delete the original.
      target_text text not null,
      media_key uuid references media on delete set null,
      reason text not null,
      details text not null,
      resolution text check (resolution in ('dismissed', 'content_removed', 'account_suspended')),
      created_at timestamptz(3) not null,
      resolved_at timestamptz(3),
      check ((resolution is null) = (resolved_at is null))
    );
    create index on reports (created_at, id) where resolution is null;
    create index on reports (reporter_id);
    create index on reports (reported_user_id);
    create index on reports (target_id);
    create index on reports (media_key) where media_key is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table reports');
}
