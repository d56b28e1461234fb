import { z } from 'zod';

import { createPageSchema, idSchema, timestampSchema } from './common';
import { gameSchema } from './games';
import { instantSchema } from './instants';
import { pollSchema } from './polls';
import { snapSchema } from './snaps';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

export const MESSAGE_MAX_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 40;
export const MESSAGE_CHANGES_PAGE_SIZE = 200;

export const messageTextSchema = createRequiredTextSchema(MESSAGE_MAX_LENGTH);

/** A value of a chat's counter: a sequenceNumber or a revision. */
export const counterSchema = z.int32().min(0);
const counterQuerySchema = z.coerce.number().pipe(counterSchema);

function createKindSchema<Kind extends string, Body extends z.ZodType>(
  kind: Kind,
  bodySchema: Body,
) {
  return z.object({
    id: idSchema,
    chatId: idSchema,
    senderId: idSchema,
    sender: userSummarySchema,
    /** Orders the chat. Immutable, and not contiguous. */
    sequenceNumber: counterSchema,
    /** Of two copies of a message, the one with the higher revision is the newer. */
    revision: counterSchema,
    createdAt: timestampSchema,
    kind: z.literal(kind),
    body: bodySchema,
  });
}

export const messageSchema = z.discriminatedUnion('kind', [
  createKindSchema('text', z.object({ text: z.string() })),
  createKindSchema('snap', z.object({ snap: snapSchema })),
  createKindSchema('instant', instantSchema),
  createKindSchema('poll', pollSchema),
  createKindSchema('game', gameSchema),
  createKindSchema('deleted', z.null()),
]);
export type Message = z.infer<typeof messageSchema>;
export type MessageKind = Message['kind'];
export type MessageOfKind<Kind extends MessageKind> = Extract<
  Message,
  { kind: Kind }
>;

export const messageParamsSchema = z.object({ messageId: idSchema });

export const sendMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idSchema,
    kind: z.literal('text'),
    body: z.object({ text: messageTextSchema }),
  }),
  z.object({
    id: idSchema,
    kind: z.literal('snap'),
    body: z.object({ snapId: idSchema }),
  }),
]);
export type SendMessageInput = z.infer<typeof sendMessageSchema>;

export const messagePageQuerySchema = z.object({
  /** The page holds the messages before this sequenceNumber, newest first. */
  cursor: counterQuerySchema.optional(),
});

export const messagePageSchema = createPageSchema(messageSchema).extend({
  /** The items include every change to them up to this revision of the chat. */
  revision: counterSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageChangesQuerySchema = z.object({
  afterRevision: counterQuerySchema,
  /** Where the history that the client holds begins. It affects messageCount only. */
  fromSequenceNumber: counterQuerySchema.default(0),
});
export type MessageChangesQuery = z.infer<typeof messageChangesQuerySchema>;

export const messageChangesSchema = z.object({
  /** New and changed messages, in order of revision. */
  items: z.array(messageSchema),
  /** The afterRevision of the next request. */
  revision: counterSchema,
  hasMore: z.boolean(),
  /**
   * How many messages the viewer can see from fromSequenceNumber to revision. A block or an account
   * deletion hides messages without revising them, which a client detects by comparing its own count.
   */
  messageCount: z.int(),
});
export type MessageChanges = z.infer<typeof messageChangesSchema>;
