import { usageReportSchema } from '@sameroll/contracts/limits';
import { ownLimitsSchema } from '@sameroll/contracts/parents';

import { getOwnLimits } from '../services/parentLinks';
import { recordUsage } from '../services/usage';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerLimitRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const config = { isAllowedWhenLocked: true };

  server.get(
    '/limits',
    { config, schema: { response: { 200: ownLimitsSchema } } },
    ({ session }) => getOwnLimits(dependencies, session.userId),
  );

  server.post(
    '/usage',
    {
      config,
      schema: { body: usageReportSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ session, body }, reply) => {
      await recordUsage(dependencies, session.userId, body);
      return reply.code(204).send();
    },
  );
};
