import type { Knex } from 'knex';

import * as accounts from './migrations/001_accounts';
import * as friends from './migrations/002_friends';
import * as snaps from './migrations/003_snaps';
import * as workouts from './migrations/004_workouts';
import * as posts from './migrations/005_posts';
import * as reactions from './migrations/006_reactions';
import * as albums from './migrations/007_albums';
import * as chats from './migrations/008_chats';
import * as instants from './migrations/009_instants';
import * as polls from './migrations/010_polls';
import * as games from './migrations/011_games';
import * as notifications from './migrations/012_notifications';
import * as parents from './migrations/013_parents';
import * as reports from './migrations/014_reports';

type NamedMigration = [name: string, migration: Knex.Migration];

// Listed statically so that the production bundle contains them. Never edit a released migration.
const MIGRATIONS: NamedMigration[] = [
  ['001_accounts', accounts],
  ['002_friends', friends],
  ['003_snaps', snaps],
  ['004_workouts', workouts],
  ['005_posts', posts],
  ['006_reactions', reactions],
  ['007_albums', albums],
  ['008_chats', chats],
  ['009_instants', instants],
  ['010_polls', polls],
  ['011_games', games],
  ['012_notifications', notifications],
  ['013_parents', parents],
  ['014_reports', reports],
];

export const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: () => Promise.resolve(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: ([, migration]) => Promise.resolve(migration),
};
