import { z } from 'zod';

/** What a parent can turn off. */
export const featureSchema = z.enum([
  'instants',
  'dms',
  'groups',
  'workouts',
  'contacts',
]);
export type Feature = z.infer<typeof featureSchema>;
