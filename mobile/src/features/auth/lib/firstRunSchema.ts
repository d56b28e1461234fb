import { createProfileSchema } from '@sameroll/contracts/profile';
import { normalizeCode } from '@sameroll/contracts/text';
import { z } from 'zod';

const { username, displayName, birthYear } = createProfileSchema.shape;

export const firstRunSchema = z.object({
  username,
  displayName,
  birthYear: z
    .string()
    .transform(text => Number(normalizeCode(text)))
    .pipe(birthYear.refine(year => year <= new Date().getFullYear())),
});

export type FirstRunValues = z.infer<typeof firstRunSchema>;
