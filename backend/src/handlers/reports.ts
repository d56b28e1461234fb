import { createReportSchema } from '@sameroll/contracts/reports';

import { createReport } from '../services/reports';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerReportRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/reports',
    {
      config: { isAllowedWhenLocked: true },
      schema: { body: createReportSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ session, body }, reply) => {
      await createReport(dependencies, session.userId, body);
      return reply.code(204).send();
    },
  );
};
