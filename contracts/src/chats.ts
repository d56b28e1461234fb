import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { counterSchema, messageSchema } from './messages';
import { createLineSchema } from './text';
import { userSummarySchema } from './users';

export const GROUP_MAX_MEMBER_COUNT = 32;
export const GROUP_NAME_MAX_LENGTH = 60;
// Above GROUP_MAX_MEMBER_COUNT, so that too many members get group_full rather than a validation error.
const MEMBER_IDS_MAX_LENGTH = 1000;

export const FEATURE_BY_CHAT_KIND = { dm: 'dms', group: 'groups' } as const;

const groupNameSchema = createLineSchema(GROUP_NAME_MAX_LENGTH);

export const chatSchema = z.object({
  id: idSchema,
  kind: z.enum(['dm', 'group']),
  name: z.string().nullable(),
  /** Who can rename a group and remove its members. */
  ownerId: idSchema.nullable(),
  /** The members that the viewer can see, the viewer included, in order of joining. */
  memberIds: z.array(idSchema),
  members: z.array(userSummarySchema),
  /** For a group's owner, who can remove them. Always 0 for other members. */
  hiddenMemberCount: z.int(),
  /** True for a DM whose members are no longer friends. */
  isReadOnly: z.boolean(),
  isMuted: z.boolean(),
  isUnread: z.boolean(),
  readSequenceNumber: counterSchema,
  /** The newest message that the viewer can see and that is not deleted. */
  lastMessage: messageSchema.nullable(),
  createdAt: timestampSchema,
});
export type Chat = z.infer<typeof chatSchema>;
export type ChatKind = Chat['kind'];

export const chatParamsSchema = z.object({ chatId: idSchema });
export const chatMemberParamsSchema = chatParamsSchema.extend({
  userId: idSchema,
});

const memberIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MEMBER_IDS_MAX_LENGTH)
  .overwrite(ids => [...new Set(ids)]);

/** memberIds lists the members other than the caller. */
export const createChatSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idSchema,
    kind: z.literal('dm'),
    memberIds: z.tuple([idSchema]),
  }),
  z.object({
    id: idSchema,
    kind: z.literal('group'),
    memberIds: memberIdsSchema,
    name: groupNameSchema.nullish(),
  }),
]);
export type CreateChatInput = z.infer<typeof createChatSchema>;

export const renameGroupSchema = z.strictObject({ name: groupNameSchema });

export const addGroupMembersSchema = z.object({ memberIds: memberIdsSchema });

export const chatReadMarkerSchema = z.object({ sequenceNumber: counterSchema });
