import { z } from 'zod';

import { idSchema } from './common';

export const USERNAME_MIN_LENGTH = 3;

export function normalizeUsername(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

export const usernameSchema = z
  .string()
  .max(100)
  .overwrite(normalizeUsername)
  .regex(
    /^[a-z0-9_.]{3,20}$/,
    'must be 3 to 20 characters from a-z, 0-9, "_" and "."',
  );

/** All that one user learns about another. */
export const userSummarySchema = z.object({
  id: idSchema,
  username: z.string(),
  displayName: z.string(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userParamsSchema = z.object({ userId: idSchema });

export const userSearchQuerySchema = z.object({ username: usernameSchema });
