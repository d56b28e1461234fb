import { Logger, runMigrations } from 'graphile-worker';

import { acquireTransactionLock, type Database } from './database';
import { migrationSource } from './migrationSource';

export async function migrateDatabase(
  db: Database,
  databaseUrl: string,
): Promise<void> {
  await db.transaction(async transaction => {
    // This transaction only holds the lock, while other connections migrate.
    await transaction.raw('set local idle_in_transaction_session_timeout = 0');
    // Knex's own lock is a table, which processes that start together would race to create.
    await acquireTransactionLock(transaction, 'migrations');
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    });
    await db.migrate.latest({ migrationSource });
  });
}
