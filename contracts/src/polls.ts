import { z } from 'zod';

export const pollSchema = z.object({ question: z.string() });
export type Poll = z.infer<typeof pollSchema>;
