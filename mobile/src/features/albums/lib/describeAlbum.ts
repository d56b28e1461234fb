import type { Album } from '@sameroll/contracts/albums';

import { formatCount } from '../../../utils/formatCount';
import { formatNameList, getFirstName } from '../../../utils/formatNames';

export function describeMembers({ members }: Album, viewerId: string): string {
  const names = members
    .filter(member => member.id !== viewerId)
    .map(getFirstName);
  return names.length > 0 ? `With ${formatNameList(names)}` : 'Just you';
}

export function describeSnapCount({ snapCount }: Album): string {
  return snapCount === 0 ? 'No snaps yet' : formatCount(snapCount, 'snap');
}
