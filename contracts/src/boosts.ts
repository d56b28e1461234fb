import { z } from 'zod';

import { idSchema } from './common';

export const boostSchema = z.object({
  emoji: z.string(),
  userId: idSchema,
  displayName: z.string(),
});
export type Boost = z.infer<typeof boostSchema>;
