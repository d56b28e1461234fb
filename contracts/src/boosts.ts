import { z } from 'zod';

import { idSchema } from './common';

/** Per user and post. */
export const BOOST_MAX_COUNT = 10;

export const boostSchema = z.object({
  emoji: z.string(),
  userId: idSchema,
  displayName: z.string(),
});
export type Boost = z.infer<typeof boostSchema>;

export const boostParamsSchema = z.object({
  postId: idSchema,
  /** The backend checks that this is one emoji, and normalizes it. */
  emoji: z.string(),
});
export type BoostParams = z.infer<typeof boostParamsSchema>;
