import type { Audience } from '@sameroll/contracts/visibility';

import { formatCount } from '../../../utils/formatCount';

/** Names the audience on the button, as a last check before posting. */
export function getPostButtonTitle({
  visibility,
  audienceIds,
}: Audience): string {
  switch (visibility) {
    case 'all':
      return 'Post to all friends';
    case 'best':
      return 'Post to Best Friends';
    case 'custom':
      return `Post to ${formatCount(audienceIds.length, 'friend')}`;
    case 'private':
      return 'Post to my Journal only';
  }
}
