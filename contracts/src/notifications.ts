import { z } from 'zod';

export const notificationKindSchema = z.enum([
  'friend_request',
  'friend_accepted',
  'boost',
  'comment',
  'album_invite',
  'album_snap',
  'message',
  'instant',
  'instant_screenshot',
  'game_turn',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;
