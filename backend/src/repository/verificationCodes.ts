import type { Database } from '../db/database';

interface StoredCode {
  attemptCount: number;
  createdAt: string;
}

/** Replaces the address's code, unless the current one is newer than replaceBefore. */
export async function replaceCode(
  db: Database,
  code: { addressHash: string; codeHash: string; createdAt: Date },
  replaceBefore: Date,
): Promise<boolean> {
  const rows = await db('verification_codes')
    .insert({
      address_hash: code.addressHash,
      code_hash: code.codeHash,
      attempt_count: 0,
      created_at: code.createdAt,
    })
    .onConflict('address_hash')
    .merge()
    .where('verification_codes.created_at', '<=', replaceBefore)
    .returning('address_hash');
  return rows.length > 0;
}

/** Counts the attempt before it is checked, so that concurrent guesses cannot exceed the limit. */
export async function recordAttempt(
  db: Database,
  addressHash: string,
): Promise<StoredCode | undefined> {
  const [code] = await db('verification_codes')
    .where({ address_hash: addressHash })
    .increment('attempt_count')
    .returning<StoredCode[]>([
      'attempt_count as attemptCount',
      'created_at as createdAt',
    ]);
  return code;
}

export async function deleteCode(
  db: Database,
  addressHash: string,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await db('verification_codes')
    .where({ address_hash: addressHash, code_hash: codeHash })
    .delete();
  return rowCount > 0;
}

export async function deleteCodesCreatedBefore(
  db: Database,
  time: Date,
): Promise<void> {
  await db('verification_codes').where('created_at', '<', time).delete();
}
