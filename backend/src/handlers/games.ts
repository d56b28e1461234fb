import { chatParamsSchema } from '@sameroll/contracts/chats';
import {
  createGameSchema,
  gameParamsSchema,
  guessSchema,
  moveSchema,
} from '@sameroll/contracts/games';
import { messageSchema } from '@sameroll/contracts/messages';

import {
  readGameImage,
  revealGameEarly,
  startGuessGame,
  submitGuess,
} from '../services/guessGames';
import {
  playMove,
  resignGame,
  startTicTacToe,
} from '../services/ticTacToeGames';
import type { RoutePlugin } from './routePlugin';

const GAME_ACTION_SCHEMA = {
  params: gameParamsSchema,
  response: { 200: messageSchema },
};

export const registerGameRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const config = { feature: 'groups' } as const;

  server.post(
    '/chats/:chatId/games',
    {
      config,
      schema: {
        params: chatParamsSchema,
        body: createGameSchema,
        response: { 201: messageSchema },
      },
    },
    async ({ session: { userId }, params: { chatId }, body }, reply) => {
      const message =
        body.type === 'tictactoe'
          ? await startTicTacToe(dependencies, userId, chatId, body)
          : await startGuessGame(dependencies, userId, chatId, body);
      return reply.code(201).send(message);
    },
  );

  server.post(
    '/games/:gameId/moves',
    { config, schema: { ...GAME_ACTION_SCHEMA, body: moveSchema } },
    ({ session, params, body }) =>
      playMove(dependencies, session.userId, params.gameId, body),
  );

  server.post(
    '/games/:gameId/resign',
    { config, schema: GAME_ACTION_SCHEMA },
    ({ session, params }) =>
      resignGame(dependencies, session.userId, params.gameId),
  );

  server.put(
    '/games/:gameId/guess',
    { config, schema: { ...GAME_ACTION_SCHEMA, body: guessSchema } },
    ({ session, params, body: { guessedUserId } }) =>
      submitGuess(dependencies, session.userId, params.gameId, guessedUserId),
  );

  server.post(
    '/games/:gameId/reveal',
    { config, schema: GAME_ACTION_SCHEMA },
    ({ session, params }) =>
      revealGameEarly(dependencies, session.userId, params.gameId),
  );

  server.get(
    '/games/:gameId/image',
    {
      config: {
        ...config,
        isAllowedWhenLocked: true,
        binaryResponseType: 'image/jpeg',
      },
      schema: { params: gameParamsSchema },
    },
    async ({ session, params }, reply) => {
      const bytes = await readGameImage(
        dependencies,
        session.userId,
        params.gameId,
      );
      return reply.type('image/jpeg').send(bytes);
    },
  );
};
