import type { UserSummary } from '@sameroll/contracts/users';

import { getFirstName } from '../../../utils/formatNames';

/** member is null when a block or an account deletion hides them. */
export function getMemberName(
  member: UserSummary | null,
  viewerId: string,
): string {
  if (!member) {
    return 'Someone';
  }
  return member.id === viewerId ? 'You' : getFirstName(member);
}
