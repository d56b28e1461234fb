import { usageReportSchema } from '@sameroll/contracts/limits';
import { ownLimitsSchema } from '@sameroll/contracts/parents';

import { getOwnLimits } from '../services/parentLinks';
import { recordUsage } from '../services/usage';
import type { RoutePlugin } from './routePlugin';

export const registerLimitRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const config = { isAllowedWhenLocked: true };
  const response = { 200: ownLimitsSchema };

  server.get('/limits', { config, schema: { response } }, ({ session }) =>
    getOwnLimits(dependencies, session.userId),
  );

  server.post(
    '/usage',
    { config, schema: { body: usageReportSchema, response } },
    async ({ session, body }) => {
      await recordUsage(dependencies, session.userId, body);
      return getOwnLimits(dependencies, session.userId);
    },
  );
};
