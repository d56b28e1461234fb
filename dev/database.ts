import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/sameroll';
const CONNECTION_TIMEOUT_MS = 10_000;

/** DATABASE_URL, or the address of databaseName on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const text = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  const url = new URL(text);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

/** Runs action on a connection to the server's maintenance database. */
export async function runOnServer<Result>(
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(connectionString).host}: ${cause.message || cause.code}. ` +
        'Start it, or set DATABASE_URL to a server and a login that can create databases.',
      { cause },
    );
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(
  client: pg.Client,
  databaseName: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  return rowCount === 1;
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  return runOnServer(async client => {
    if (!(await hasDatabase(client, databaseName))) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runOnServer(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
    ),
  );
}
