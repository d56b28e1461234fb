import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

export const COMMENT_MAX_LENGTH = 500;
export const COMMENT_PAGE_SIZE = 30;

const commentBodySchema = createRequiredTextSchema(COMMENT_MAX_LENGTH);

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  userId: idSchema,
  user: userSummarySchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentParamsSchema = z.object({
  postId: idSchema,
  commentId: idSchema,
});

export const createCommentSchema = z.object({
  id: idSchema,
  body: commentBodySchema,
});
export type CreateCommentInput = z.infer<typeof createCommentSchema>;
