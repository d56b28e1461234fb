import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table games (
      id uuid primary key references messages on delete cascade,
      type text not null check (type in ('tictactoe', 'guess')),
      status text not null check (status in ('active', 'done'))
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table games');
}
