import { z } from 'zod';

export const instantSchema = z.object({
  state: z.enum(['sent', 'opened', 'expired']),
});
export type Instant = z.infer<typeof instantSchema>;
