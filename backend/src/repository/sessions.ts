import { type Database, queryPreparedRows } from '../db/database';

export interface Session {
  id: string;
  /** The id of both the account and its profile. */
  userId: string;
  hasProfile: boolean;
  hasParentLink: boolean;
  lastUsedAt: string;
}

const FIND_SESSION = {
  name: 'find_session',
  sql: `
    select sessions.id, account_id as "userId", last_used_at as "lastUsedAt",
      exists (select from profiles where profiles.id = account_id) as "hasProfile",
      exists (select from parent_links where teen_id = account_id) as "hasParentLink"
    from sessions join accounts on accounts.id = account_id
    where token_hash = :tokenHash and accounts.status = 'active'`,
};

export async function findSession(
  db: Database,
  tokenHash: string,
): Promise<Session | undefined> {
  const [session] = await queryPreparedRows<Session>(db, FIND_SESSION, {
    tokenHash,
  });
  return session;
}

export async function insertSession(
  db: Database,
  accountId: string,
  tokenHash: string,
  createdAt: Date,
): Promise<void> {
  await db('sessions').insert({
    account_id: accountId,
    token_hash: tokenHash,
    last_used_at: createdAt,
  });
}

export async function updateLastUsedAt(
  db: Database,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await db('sessions')
    .where({ id: sessionId })
    .update({ last_used_at: lastUsedAt });
}

/** Deletes one session, or all of the account's when sessionId is null. */
export async function deleteSessions(
  db: Database,
  accountId: string,
  sessionId: string | null,
): Promise<void> {
  await db('sessions')
    .where({ account_id: accountId, ...(sessionId && { id: sessionId }) })
    .delete();
}

export async function deleteSessionsUsedBefore(
  db: Database,
  time: Date,
): Promise<void> {
  await db('sessions').where('last_used_at', '<', time).delete();
}

export async function hasSession(
  db: Database,
  sessionId: string,
): Promise<boolean> {
  const rows = await db('sessions').where({ id: sessionId }).select('id');
  return rows.length > 0;
}
