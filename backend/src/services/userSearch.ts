import type { Page } from '@sameroll/contracts/common';
import type { ContactMatch } from '@sameroll/contracts/contacts';
import type { UserSummary } from '@sameroll/contracts/users';

import { findUsersByPhoneHash, findUsersByPrefix } from '../repository/users';
import { buildSinglePage } from '../utils/pagination';
import { getEarliestTeenBirthYear } from './age';
import type { Dependencies } from './dependencies';
import { consumeSharedLimit } from './rateLimits';

export async function searchUsers(
  { db, clock }: Dependencies,
  viewerId: string,
  prefix: string,
): Promise<Page<UserSummary>> {
  return buildSinglePage(
    await findUsersByPrefix(
      db,
      viewerId,
      prefix,
      getEarliestTeenBirthYear(clock),
    ),
  );
}

/** phoneHashes are compared and never stored. */
export async function matchContacts(
  { db }: Dependencies,
  viewerId: string,
  phoneHashes: string[],
): Promise<Page<ContactMatch>> {
  await consumeSharedLimit(db, 'contactHashes', viewerId, phoneHashes.length);
  return buildSinglePage(await findUsersByPhoneHash(db, viewerId, phoneHashes));
}
