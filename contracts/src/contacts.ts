import { z } from 'zod';

import { userSummarySchema } from './users';

export const CONTACT_HASH_BATCH_SIZE = 2500;
export const CONTACT_HASH_DAILY_LIMIT = 25_000;

const phoneHashSchema = z.hash('sha256').toLowerCase();

export const matchContactsSchema = z.object({
  phoneHashes: z.array(phoneHashSchema).min(1).max(CONTACT_HASH_BATCH_SIZE),
});

export const contactMatchSchema = z.object({
  phoneHash: phoneHashSchema,
  user: userSummarySchema,
});
export type ContactMatch = z.infer<typeof contactMatchSchema>;
