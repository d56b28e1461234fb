import type { AuthMethod } from '@sameroll/contracts/auth';

import { type Database, queryRows, type Transaction } from '../db/database';
import { deleteMedia } from './media';

export interface Address {
  method: AuthMethod;
  value: string;
}

interface Account {
  id: string;
  status: 'active' | 'suspended' | 'deleted';
}

export async function findOrInsertAccount(
  db: Database,
  { method, value }: Address,
  createdAt: Date,
): Promise<Account> {
  // The merge changes nothing; it makes RETURNING yield the existing row.
  const rows: Account[] = await db('accounts')
    .insert({ [method]: value, created_at: createdAt })
    .onConflict(method)
    .merge([method])
    .returning(['id', 'status']);
  return rows[0] as Account;
}

/**
 * Returns false when a member has the address. An account that never got a profile holds nothing,
 * so it gives the address up.
 */
export async function claimAddress(
  transaction: Transaction,
  accountId: string,
  { method, value }: Address,
): Promise<boolean> {
  const queryOtherHolders = () =>
    transaction('accounts')
      .where({ [method]: value })
      .whereNot({ id: accountId });
  await queryOtherHolders()
    .whereRaw(
      'not exists (select from profiles where profiles.id = accounts.id)',
    )
    .delete();
  const rowCount = await transaction('accounts')
    .where({ id: accountId })
    .whereNotExists(queryOtherHolders())
    .update({ [method]: value });
  return rowCount > 0;
}

/** Returns the account's id, or undefined when the username is unknown or its account is deleted. */
export async function updateStatusByUsername(
  db: Database,
  username: string,
  status: 'active' | 'suspended',
): Promise<string | undefined> {
  const [account] = await db('accounts')
    .whereIn('id', db('profiles').where({ username }).select('id'))
    .whereNot({ status: 'deleted' })
    .update({ status })
    .returning<{ id: string }[]>('id');
  return account?.id;
}

/** Hides the account from everyone, and frees its addresses for a new account. */
export async function markAccountDeleted(
  db: Database,
  accountId: string,
): Promise<void> {
  await db('accounts')
    .where({ id: accountId })
    .update({ status: 'deleted', email: null, phone: null });
}

/** Everyone whose app may be showing userId as a friend, in a request, in a chat or in an album. */
export async function findRelatedUserIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `select friend_id as id from friendships where user_id = :userId
    union select recipient_id from friend_requests where sender_id = :userId
    union select sender_id from friend_requests where recipient_id = :userId
    union select user_id from chat_members
      where chat_id in (select chat_id from chat_members where user_id = :userId)
    union select user_id from album_members
      where album_id in (select album_id from album_members where user_id = :userId)`,
    { userId },
  );
  return rows.map(row => row.id);
}

/** Foreign keys cascade from the account to every other row that refers to it. */
export async function deleteAccountRows(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  // In a single cascade, clearing the player of a game whose message is already gone violates its key.
  await transaction('messages').where({ sender_id: accountId }).delete();
  await deleteMedia(
    transaction,
    await transaction('media')
      .where({ owner_id: accountId })
      .pluck<string[]>('key'),
  );
  await transaction('rate_limits').whereLike('key', `%:${accountId}`).delete();
  await transaction('accounts').where({ id: accountId }).delete();
}
