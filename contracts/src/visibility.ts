import { z } from 'zod';

import { idSchema } from './common';

const AUDIENCE_MAX_SIZE = 1000;

export const visibilitySchema = z.enum(['all', 'best', 'custom', 'private']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const defaultVisibilitySchema = visibilitySchema.exclude(['custom']);

/** Used only with visibility 'custom'. The backend drops ids that are not friends. */
export const audienceIdsSchema = z.array(idSchema).max(AUDIENCE_MAX_SIZE);

export interface Audience {
  visibility: Visibility;
  audienceIds: string[];
}
