import { createPageSchema } from '@sameroll/contracts/common';
import {
  createFriendRequestSchema,
  friendRequestResultSchema,
  friendRequestSchema,
} from '@sameroll/contracts/friends';
import { userParamsSchema } from '@sameroll/contracts/users';

import {
  acceptFriendRequest,
  listFriendRequests,
  removeFriendRequest,
  sendFriendRequest,
} from '../services/friendRequests';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerFriendRequestRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/friend-requests',
    { schema: { response: { 200: createPageSchema(friendRequestSchema) } } },
    ({ session }) => listFriendRequests(dependencies, session.userId),
  );

  server.post(
    '/friend-requests',
    {
      schema: {
        body: createFriendRequestSchema,
        response: { 201: friendRequestResultSchema },
      },
    },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await sendFriendRequest(dependencies, session.userId, body)),
  );

  server.post(
    '/friend-requests/:userId/accept',
    {
      schema: {
        params: userParamsSchema,
        response: { 200: friendRequestResultSchema },
      },
    },
    ({ session, params }) =>
      acceptFriendRequest(dependencies, session.userId, params.userId),
  );

  server.delete(
    '/friend-requests/:userId',
    { schema: { params: userParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await removeFriendRequest(dependencies, session.userId, params.userId);
      return reply.code(204).send();
    },
  );
};
