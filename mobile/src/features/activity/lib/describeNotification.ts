import type { Notification } from '@sameroll/contracts/notifications';

const MESSAGE_ACTIONS: Record<string, string> = {
  snap: 'sent a snap',
  poll: 'started a poll',
  game: 'started a game',
};

/** The part of the sentence that follows the actor's name. */
export function describeAction({
  kind,
  subjectName,
  text,
  messageKind,
}: Notification): string {
  const location = subjectName ? ` in ${subjectName}` : '';
  switch (kind) {
    case 'friend_request':
      return 'wants to be friends';
    case 'friend_accepted':
      return 'accepted your friend request';
    case 'boost':
      return `boosted your post ${text}`;
    case 'comment':
      return 'commented on your post';
    case 'album_invite':
      return `added you to ${subjectName}`;
    case 'album_snap':
      return `added a snap to ${subjectName}`;
    case 'message':
      return (
        (MESSAGE_ACTIONS[messageKind ?? ''] ?? 'sent a message') + location
      );
    case 'instant':
      return 'sent you an Instant';
    case 'instant_screenshot':
      return 'took a screenshot of your Instant';
    case 'game_turn':
      return `is waiting for your move${location}`;
  }
}

/** What the actor wrote, for a comment or a text message. */
export function getQuotedText({ kind, text }: Notification): string | null {
  return kind === 'boost' ? null : text;
}
