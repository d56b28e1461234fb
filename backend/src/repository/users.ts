import type { ContactMatch } from '@sameroll/contracts/contacts';
import type { UserSummary } from '@sameroll/contracts/users';

import type { Database } from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';

const SEARCH_RESULT_LIMIT = 20;

export const USER_SUMMARY_COLUMNS = {
  id: 'profiles.id',
  username: 'profiles.username',
  displayName: 'profiles.display_name',
};

/** A subquery that yields the UserSummary of the SQL expression userId, as JSON. */
export function buildUserSummarySql(userId: string): string {
  return `(
    select to_json(summary_fields) from (
      select summary.id, summary.username, summary.display_name as "displayName"
      from profiles summary where summary.id = ${userId}
    ) summary_fields
  )`;
}

function queryVisibleUsers(db: Database, viewerId: string) {
  return db('profiles').whereRaw(
    buildUserVisibleSql('profiles.id', ':viewerId'),
    { viewerId },
  );
}

export function findVisibleUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserSummary | undefined> {
  return queryVisibleUsers(db, viewerId)
    .where({ id: userId })
    .first<UserSummary | undefined>(USER_SUMMARY_COLUMNS);
}

export function findUserByInviteCode(
  db: Database,
  viewerId: string,
  inviteCode: string,
): Promise<UserSummary | undefined> {
  return queryVisibleUsers(db, viewerId)
    .where({ invite_code: inviteCode })
    .first<UserSummary | undefined>(USER_SUMMARY_COLUMNS);
}

/** Users born in or after earliestTeenBirthYear match only by their whole username. */
export function findUsersByPrefix(
  db: Database,
  viewerId: string,
  prefix: string,
  earliestTeenBirthYear: number,
): Promise<UserSummary[]> {
  return queryVisibleUsers(db, viewerId)
    .whereNot({ id: viewerId })
    .whereRaw('starts_with(username, ?)', [prefix])
    .whereRaw('(birth_year < ? or username = ?)', [
      earliestTeenBirthYear,
      prefix,
    ])
    .orderBy('username')
    .limit(SEARCH_RESULT_LIMIT)
    .select<UserSummary[]>(USER_SUMMARY_COLUMNS);
}

export function findUsersByPhoneHash(
  db: Database,
  viewerId: string,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  return queryVisibleUsers(db, viewerId)
    .join('accounts', 'accounts.id', 'profiles.id')
    .whereNot('profiles.id', viewerId)
    .where({ is_discoverable_by_phone: true })
    .whereRaw('phone_hash = any(?)', [phoneHashes])
    .orderBy('display_name')
    .select<ContactMatch[]>(
      'phone_hash as phoneHash',
      db.raw(`${buildUserSummarySql('profiles.id')} as "user"`),
    );
}

/** Returns those candidateIds that no block, suspension or deletion hides from viewerId. */
export function filterVisibleUserIds(
  db: Database,
  viewerId: string,
  candidateIds: string[],
): Promise<string[]> {
  return queryVisibleUsers(db, viewerId)
    .whereRaw('id = any(?)', [candidateIds])
    .pluck<string[]>('id');
}
