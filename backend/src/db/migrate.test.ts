import { randomUUID } from 'node:crypto';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '@sameroll/dev/database';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { migrationSource } from './migrationSource';

async function createEmptyDatabase() {
  const databaseName = `sameroll_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  const db = createDatabase(databaseUrl);
  onTestFinished(async () => {
    await db.destroy();
    await dropDatabase(databaseName);
  });
  return { db, databaseUrl };
}

test('applies each migration once when two processes start together', async () => {
  const { db, databaseUrl } = await createEmptyDatabase();

  await Promise.all([
    migrateDatabase(db, databaseUrl),
    migrateDatabase(db, databaseUrl),
  ]);

  expect(await db('knex_migrations')).toHaveLength(
    (await migrationSource.getMigrations([])).length,
  );
});

test("leaves only Knex's own tables after rolling everything back", async () => {
  const { db, databaseUrl } = await createEmptyDatabase();
  await migrateDatabase(db, databaseUrl);

  await db.migrate.rollback({ migrationSource }, true);

  const tableNames = await db('pg_tables')
    .where({ schemaname: 'public' })
    .orderBy('tablename')
    .pluck('tablename');
  expect(tableNames).toEqual(['knex_migrations', 'knex_migrations_lock']);
});
