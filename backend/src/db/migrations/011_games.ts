import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table games (
      id uuid primary key references messages on delete cascade,
      type text not null check (type in ('tictactoe', 'guess'))
    );

    create table tictactoe_games (
      id uuid primary key references games on delete cascade,
      x_player_id uuid references profiles on delete set null,
      o_player_id uuid references profiles on delete set null,
      moves integer[] not null default '{}',
      outcome text check (outcome in ('won', 'drawn', 'resigned', 'abandoned')),
      winner_mark text check (winner_mark in ('x', 'o')),
      check (x_player_id <> o_player_id)
    );
    create index on tictactoe_games (x_player_id);
    create index on tictactoe_games (o_player_id);

    create table guess_games (
      id uuid primary key references games on delete cascade,
      -- Null once the game is cancelled.
      post_id uuid references posts on delete set null,
      reveals_at timestamptz(3) not null,
      is_revealed boolean not null default false
    );
    create index on guess_games (post_id) where post_id is not null;
    create index on guess_games (reveals_at) where post_id is not null and not is_revealed;

    create table guess_players (
      game_id uuid references guess_games on delete cascade,
      user_id uuid references profiles on delete cascade,
      guessed_user_id uuid references profiles on delete set null,
      primary key (game_id, user_id)
    );
    create index on guess_players (user_id);
    create index on guess_players (guessed_user_id) where guessed_user_id is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table guess_players, guess_games, tictactoe_games, games');
}
