import { chatParamsSchema } from '@sameroll/contracts/chats';
import { messageSchema } from '@sameroll/contracts/messages';
import {
  createPollSchema,
  pollParamsSchema,
  voteSchema,
} from '@sameroll/contracts/polls';

import { closePoll, createPoll, setVote } from '../services/polls';
import type { RoutePlugin } from './routePlugin';

export const registerPollRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/chats/:chatId/polls',
    {
      config: { feature: 'groups' },
      schema: {
        params: chatParamsSchema,
        body: createPollSchema,
        response: { 201: messageSchema },
      },
    },
    async ({ session, params, body }, reply) =>
      reply
        .code(201)
        .send(
          await createPoll(dependencies, session.userId, params.chatId, body),
        ),
  );

  server.put(
    '/polls/:pollId/vote',
    {
      config: { feature: 'groups' },
      schema: {
        params: pollParamsSchema,
        body: voteSchema,
        response: { 200: messageSchema },
      },
    },
    ({ session, params, body }) =>
      setVote(dependencies, session.userId, params.pollId, body.optionIndex),
  );

  server.post(
    '/polls/:pollId/close',
    {
      config: { feature: 'groups' },
      schema: { params: pollParamsSchema, response: { 200: messageSchema } },
    },
    ({ session, params }) =>
      closePoll(dependencies, session.userId, params.pollId),
  );
};
