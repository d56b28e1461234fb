import { z } from 'zod';

import { idSchema, offsetTimestampSchema, timestampSchema } from './common';
import { snapSchema } from './snaps';
import { userSummarySchema } from './users';

export const NOTIFICATION_PAGE_SIZE = 30;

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

export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  /** Shared with the earlier notification that this one replaces. */
  collapseKey: z.string(),
  actor: userSummarySchema,
  postId: idSchema.nullable(),
  albumId: idSchema.nullable(),
  chatId: idSchema.nullable(),
  /** The name of the album or the group. */
  subjectName: z.string().nullable(),
  /** The text of the comment or the message, or the emoji of the boost. */
  text: z.string().nullable(),
  messageKind: z.string().nullable(),
  /** The photo of the post. */
  snap: snapSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** createdAt is that of the newest notification that the user has seen. */
export const notificationReadMarkerSchema = z.object({
  createdAt: offsetTimestampSchema,
});
