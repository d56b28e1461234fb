import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { normalizeCode } from './text';
import { userSummarySchema } from './users';

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .max(200)
  // The shared message ends with a colon and the code, and people paste all of it.
  .overwrite(text => normalizeCode(text.slice(text.lastIndexOf(':') + 1)))
  .regex(/^[A-Z0-9]{8}$/, `must be ${INVITE_CODE_LENGTH} letters or digits`);

export const friendSchema = userSummarySchema.extend({
  isBestFriend: z.boolean(),
});
export type Friend = z.infer<typeof friendSchema>;

export const friendRequestSchema = z.object({
  user: userSummarySchema,
  direction: z.enum(['incoming', 'outgoing']),
  createdAt: timestampSchema,
});
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const createFriendRequestSchema = z
  .object({
    userId: idSchema.optional(),
    inviteCode: inviteCodeSchema.optional(),
  })
  .refine(
    ({ userId, inviteCode }) =>
      (userId === undefined) !== (inviteCode === undefined),
    'exactly one of userId and inviteCode is required',
  );
export type CreateFriendRequestInput = z.infer<
  typeof createFriendRequestSchema
>;

export const friendRequestResultSchema = z.object({
  user: userSummarySchema,
  status: z.enum(['pending', 'accepted']),
});
export type FriendRequestResult = z.infer<typeof friendRequestResultSchema>;
