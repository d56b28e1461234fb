import { createPageSchema } from '@sameroll/contracts/common';
import { friendSchema } from '@sameroll/contracts/friends';
import { userParamsSchema } from '@sameroll/contracts/users';

import {
  listFriends,
  removeFriend,
  setBestFriend,
} from '../services/friendships';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerFriendRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const schema = { params: userParamsSchema, response: NO_CONTENT_RESPONSE };

  server.get(
    '/friends',
    { schema: { response: { 200: createPageSchema(friendSchema) } } },
    ({ session }) => listFriends(dependencies, session.userId),
  );

  server.delete(
    '/friends/:userId',
    { schema },
    async ({ session, params }, reply) => {
      await removeFriend(dependencies, session.userId, params.userId);
      return reply.code(204).send();
    },
  );

  server.put(
    '/best-friends/:userId',
    { schema },
    async ({ session, params }, reply) => {
      await setBestFriend(dependencies, session.userId, params.userId, true);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/best-friends/:userId',
    { schema },
    async ({ session, params }, reply) => {
      await setBestFriend(dependencies, session.userId, params.userId, false);
      return reply.code(204).send();
    },
  );
};
