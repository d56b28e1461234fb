import type { AuthMethod } from '@sameroll/contracts/auth';

import type { Database } from '../db/database';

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
