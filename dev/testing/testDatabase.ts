import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { createDatabase } from '@sameroll/backend/db/database';
import { migrateDatabase } from '@sameroll/backend/db/migrate';
import type pg from 'pg';

import {
  createDatabaseIfAbsent,
  getDatabaseUrl,
  hasDatabase,
  runOnServer,
} from '../database';

export const MIGRATIONS_URL = new URL(
  '../../backend/src/db/migrations/',
  import.meta.url,
);

function generateDatabaseName(): string {
  return `sameroll_test_${randomBytes(8).toString('hex')}`;
}

/** A short hash of the content of the files in directoryUrl. */
export function hashDirectory(directoryUrl: URL): string {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(directoryUrl).sort()) {
    hash.update(readFileSync(new URL(fileName, directoryUrl)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Named after the migrations' content, so that a changed migration gets a new template. */
function getTemplateName(): string {
  return `sameroll_template_${hashDirectory(MIGRATIONS_URL)}`;
}

async function createTemplate(
  client: pg.Client,
  templateName: string,
): Promise<void> {
  // Renaming last means that an interrupted run leaves no half-migrated template.
  const temporaryName = generateDatabaseName();
  const databaseUrl = getDatabaseUrl(temporaryName);
  await createDatabaseIfAbsent(databaseUrl);
  const db = createDatabase(databaseUrl);
  await migrateDatabase(db, databaseUrl).finally(() => db.destroy());
  await client.query(
    `alter database ${temporaryName} rename to ${templateName}`,
  );
}

/** Creates an empty, migrated database on the DATABASE_URL server and returns its name. */
export function createTestDatabase(): Promise<string> {
  return runOnServer(async client => {
    const templateName = getTemplateName();
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await hasDatabase(client, templateName))) {
      await createTemplate(client, templateName);
    }
    await client.query('select pg_advisory_unlock_all()');

    const databaseName = generateDatabaseName();
    await client.query(
      `create database ${databaseName} template ${templateName}`,
    );
    return databaseName;
  });
}
