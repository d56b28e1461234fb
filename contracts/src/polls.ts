import { z } from 'zod';

import { idSchema, offsetTimestampSchema, timestampSchema } from './common';
import { createLineSchema } from './text';
import { userSummarySchema } from './users';

export const POLL_MIN_OPTION_COUNT = 2;
export const POLL_MAX_OPTION_COUNT = 6;
export const POLL_QUESTION_MAX_LENGTH = 200;
export const POLL_OPTION_MAX_LENGTH = 60;

export const pollSchema = z.object({
  question: z.string(),
  options: z.array(z.string()),
  /** The option index by user id, without the users who are hidden from the viewer. */
  votes: z.record(z.string(), z.int()),
  /** The users in votes, by name. */
  voters: z.array(userSummarySchema),
  closesAt: timestampSchema.nullable(),
  /** As of the response. The message gets no new revision when closesAt passes. */
  isClosed: z.boolean(),
});
export type Poll = z.infer<typeof pollSchema>;

function rejectRepeatedOptions(options: string[], context: z.RefinementCtx) {
  const keys = options.map(option => option.toLowerCase());
  keys.forEach((key, index) => {
    if (keys.indexOf(key) < index) {
      context.addIssue({
        code: 'custom',
        path: [index],
        message: `must differ from option ${keys.indexOf(key)}`,
      });
    }
  });
}

export const pollOptionSchema = createLineSchema(POLL_OPTION_MAX_LENGTH);

export const pollContentSchema = z.object({
  question: createLineSchema(POLL_QUESTION_MAX_LENGTH),
  options: z
    .array(pollOptionSchema)
    .min(POLL_MIN_OPTION_COUNT)
    .max(POLL_MAX_OPTION_COUNT, { abort: true })
    .superRefine(rejectRepeatedOptions),
});
export type PollContent = z.infer<typeof pollContentSchema>;

export const createPollSchema = pollContentSchema.extend({
  id: idSchema,
  closesAt: offsetTimestampSchema.nullish(),
});
export type CreatePollInput = z.infer<typeof createPollSchema>;

/** A poll has the id of its message. */
export const pollParamsSchema = z.object({ pollId: idSchema });

export const voteSchema = z.object({ optionIndex: z.int().min(0) });

export function isPollClosed(
  closesAt: string | null,
  currentTime: Date,
): boolean {
  return closesAt !== null && new Date(closesAt) <= currentTime;
}
