import type { Album } from '@sameroll/contracts/albums';
import type { UserSummary } from '@sameroll/contracts/users';

import { formatNameList, getFirstName } from '../../../utils/formatNames';

export function getMemberName(member: UserSummary, viewerId: string): string {
  return member.id === viewerId ? 'You' : getFirstName(member);
}

export function describeMembers({ members }: Album, viewerId: string): string {
  const names = members
    .filter(member => member.id !== viewerId)
    .map(getFirstName);
  return names.length > 0 ? `With ${formatNameList(names)}` : 'Just you';
}

export function describeSnapCount({ snapCount }: Album): string {
  if (snapCount === 0) {
    return 'No snaps yet';
  }
  return snapCount === 1 ? '1 snap' : `${snapCount} snaps`;
}
