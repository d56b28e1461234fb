import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table reports (
      id uuid primary key,
      reporter_id uuid references profiles on delete set null,
      created_at timestamptz(3) not null
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table reports');
}
