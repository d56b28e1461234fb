import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const INSTANT_LIFETIME_DAYS = 7;
export const INSTANT_VIEWING_SECONDS = 10;
/** How long after the first open the same attempt can download the photo again. */
export const INSTANT_OPENING_TIMEOUT_SECONDS = 60;

/** The body of a message of kind 'instant'. An Instant has the id of its message. */
export const instantSchema = z.object({
  recipientId: idSchema,
  state: z.enum(['sent', 'opened', 'expired']),
  openedAt: timestampSchema.nullable(),
  screenshotAt: timestampSchema.nullable(),
});
export type Instant = z.infer<typeof instantSchema>;

export const instantParamsSchema = z.object({ instantId: idSchema });

export const sendInstantSchema = z.object({
  id: idSchema,
  recipientId: idSchema,
  mediaKey: idSchema,
});
export type SendInstantInput = z.infer<typeof sendInstantSchema>;

export const openInstantSchema = z.object({ attemptId: idSchema });
