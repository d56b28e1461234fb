import type { Audience } from '@sameroll/contracts/visibility';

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
      return audienceIds.length === 1
        ? 'Post to 1 friend'
        : `Post to ${audienceIds.length} friends`;
    case 'private':
      return 'Post to my Journal only';
  }
}
