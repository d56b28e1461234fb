import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const workoutTypeSchema = z.enum(['run', 'ride', 'hike']);
export type WorkoutType = z.infer<typeof workoutTypeSchema>;

/** The part of a workout that a post embeds. */
export const workoutSummarySchema = z.object({
  id: idSchema,
  type: workoutTypeSchema,
  start: timestampSchema,
  distanceM: z.number().nullable(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;
