import knex, { type Knex } from 'knex';
import pg from 'pg';

/** The pool or a transaction. */
export type Database = Knex;
export type Transaction = Knex.Transaction;

const POOL_MAX_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the locks of a process that has frozen or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// The default random_page_cost assumes a rotating disk, and makes a list of 150 friends scan every
// profile. JIT compilation takes longer than any of these queries.
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

/** Makes rows hold times as ISO 8601 strings and counts as numbers, which is their wire format. */
function createTypeParsers(): Knex.PgCustomTypesConfig {
  const { DATE, INT8, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
  parsers.setTypeParser(TIMESTAMP, text => new Date(`${text}Z`).toISOString());
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(INT8, Number);
  return { getTypeParser: oid => parsers.getTypeParser(oid, 'text') };
}

export function createDatabase(databaseUrl: string): Database {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      options: PLANNER_OPTIONS,
      types: createTypeParsers(),
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    pool: { min: 0, max: POOL_MAX_SIZE },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as message text, out of error messages and logs.
    compileSqlOnError: false,
  });
}

export async function queryRows<Row>(
  db: Database,
  sql: string,
  bindings: Knex.ValueDict,
): Promise<Row[]> {
  const result = await db.raw<{ rows: Row[] }>(sql, bindings);
  return result.rows;
}

/** As queryRows, but PostgreSQL plans the statement once per connection. One name must always have the same sql. */
export async function queryPreparedRows<Row>(
  db: Database,
  statement: { name: string; sql: string },
  bindings: Knex.ValueDict,
): Promise<Row[]> {
  const result = await db
    .raw<{ rows: Row[] }>(statement.sql, bindings)
    .options({ name: statement.name });
  return result.rows;
}

/**
 * An array of ids for a prepared statement. The subquery hides the array's length from PostgreSQL,
 * which otherwise plans the statement again for every array shorter than its default estimate of 10.
 */
export function buildIdArraySql(binding: string): string {
  return `array(select unnest(cast(${binding} as uuid[])))`;
}

/** Blocks other transactions that ask for lockName until this one ends. */
export async function acquireTransactionLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.raw(
    'select pg_advisory_xact_lock(hashtextextended(?, 0))',
    [lockName],
  );
}
