import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const streakSchema = z.object({
  friendId: idSchema,
  count: z.int().positive(),
  /** When the streak ends if neither friend sends again. */
  endsAt: timestampSchema,
});
export type Streak = z.infer<typeof streakSchema>;
