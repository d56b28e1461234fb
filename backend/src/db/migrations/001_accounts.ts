import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      phone text unique,
      phone_hash text unique generated always as (encode(sha256(phone::bytea), 'hex')) stored,
      status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
      created_at timestamptz(3) not null
    );
    create index accounts_inactive_index on accounts (id) where status <> 'active';

    create table profiles (
      id uuid primary key references accounts on delete cascade,
      username text collate "C" not null unique,
      display_name text not null,
      birth_year integer not null,
      time_zone text not null,
      invite_code text not null unique,
      is_parent boolean not null default false,
      is_discoverable_by_phone boolean not null,
      swap_tab text not null default 'albums' check (swap_tab in ('albums', 'workouts')),
      default_visibility text not null default 'all'
        check (default_visibility in ('all', 'best', 'private')),
      muted_notification_kinds text[] not null default '{}',
      route_privacy_seed uuid not null default gen_random_uuid(),
      created_at timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz(3) not null
    );
    create index on sessions (account_id);

    create table verification_codes (
      address_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      created_at timestamptz(3) not null
    );

    -- The columns are those that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(
    'drop table rate_limits, verification_codes, sessions, profiles, accounts',
  );
}
