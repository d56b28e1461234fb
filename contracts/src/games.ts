import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { cellIndexSchema, positionSchema } from './ticTacToe';
import { userSummarySchema } from './users';

export const GUESS_DURATION_HOURS = 24;

/** Null for a user who is hidden from the viewer or has deleted their account. */
const optionalUserSchema = userSummarySchema.nullable();

const ticTacToeStateSchema = positionSchema.extend({
  /** The challenged member plays X, and the starter O. */
  players: z.object({ x: optionalUserSchema, o: optionalUserSchema }),
});
export type TicTacToeState = z.infer<typeof ticTacToeStateSchema>;

/** Nothing in it depends on which post was drawn, also for the post's author. */
const guessingStateSchema = z.object({
  phase: z.literal('guessing'),
  /** Fixed at the start, by name. They are also the possible answers. */
  players: z.array(userSummarySchema),
  guessCount: z.int(),
  /** Whom the viewer has guessed. */
  guessedUserId: idSchema.nullable(),
  revealsAt: timestampSchema,
});
export type GuessingState = z.infer<typeof guessingStateSchema>;

const revealedStateSchema = z.object({
  phase: z.literal('revealed'),
  owner: userSummarySchema,
  /** Without the owner's guess, which is not scored. */
  guesses: z.array(
    z.object({
      guesser: userSummarySchema,
      guessedUser: optionalUserSchema,
      isCorrect: z.boolean(),
    }),
  ),
});
export type RevealedState = z.infer<typeof revealedStateSchema>;

const guessStateSchema = z.discriminatedUnion('phase', [
  guessingStateSchema,
  revealedStateSchema,
  z.object({ phase: z.literal('cancelled') }),
]);
export type GuessState = z.infer<typeof guessStateSchema>;

const statusSchema = z.enum(['active', 'done']);

export const gameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('tictactoe'),
    status: statusSchema,
    turnUserId: idSchema.nullable(),
    state: ticTacToeStateSchema,
  }),
  z.object({
    type: z.literal('guess'),
    status: statusSchema,
    state: guessStateSchema,
  }),
]);
export type Game = z.infer<typeof gameSchema>;

export const createGameSchema = z.discriminatedUnion('type', [
  z.object({
    id: idSchema,
    type: z.literal('tictactoe'),
    opponentId: idSchema,
  }),
  z.object({ id: idSchema, type: z.literal('guess') }),
]);
export type CreateGameInput = z.infer<typeof createGameSchema>;

/** A game has the id of its message. */
export const gameParamsSchema = z.object({ gameId: idSchema });

export const moveSchema = z.object({
  /** How many moves the player had seen. A repeated or delayed request therefore never takes a later turn. */
  moveIndex: z.int().min(0),
  cellIndex: cellIndexSchema,
});
export type Move = z.infer<typeof moveSchema>;

export const guessSchema = z.object({ guessedUserId: idSchema });
