import { z } from 'zod';

export const gameSchema = z.object({ type: z.enum(['tictactoe', 'guess']) });
export type Game = z.infer<typeof gameSchema>;
