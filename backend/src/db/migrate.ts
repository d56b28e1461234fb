import { Logger, runMigrations } from 'graphile-worker';

import { acquireTransactionLock, type Database } from './database';
import { migrationSource } from './migrationSource';

export async function migrateDatabase(
  db: Database,
  databaseUrl: string,
): Promise<void> {
  await db.transaction(async transaction => {
    // Knex's own lock is a table, which processes that start together would race to create.
    await acquireTransactionLock(transaction, 'migrations');
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    });
    await db.migrate.latest({ migrationSource });
  });
}
