import { createPageSchema } from '@sameroll/contracts/common';
import { userParamsSchema, userSummarySchema } from '@sameroll/contracts/users';

import { blockUser, listBlockedUsers, unblockUser } from '../services/blocks';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerBlockRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const config = { isAllowedWhenLocked: true };
  const schema = { params: userParamsSchema, response: NO_CONTENT_RESPONSE };

  server.get(
    '/blocks',
    {
      config,
      schema: { response: { 200: createPageSchema(userSummarySchema) } },
    },
    ({ session }) => listBlockedUsers(dependencies, session.userId),
  );

  server.put(
    '/blocks/:userId',
    { config, schema },
    async ({ session, params }, reply) => {
      await blockUser(dependencies, session.userId, params.userId);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/blocks/:userId',
    { config, schema },
    async ({ session, params }, reply) => {
      await unblockUser(dependencies, session.userId, params.userId);
      return reply.code(204).send();
    },
  );
};
