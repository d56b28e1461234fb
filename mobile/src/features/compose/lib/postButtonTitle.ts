import type { Audience } from '@sameroll/contracts/visibility';

import { formatCount } from '../../../utils/formatCount';

/** Names the audience on the button, as a last check before posting. */
export function getPostButtonTitle(
  { visibility, audienceIds }: Audience,
  hasAlbum = false,
): string {
  const albumText = hasAlbum ? ' and the album' : '';
  switch (visibility) {
    case 'all':
      return `Post to all friends${albumText}`;
    case 'best':
      return `Post to Best Friends${albumText}`;
    case 'custom':
      return `Post to ${formatCount(audienceIds.length, 'friend')}${albumText}`;
    case 'private':
      return `Post to my Journal${albumText || ' only'}`;
  }
}
