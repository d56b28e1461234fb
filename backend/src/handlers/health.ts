import { z } from 'zod';

import { assertHealthy } from '../services/health';
import type { RoutePlugin } from './routePlugin';

export const registerHealthRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await assertHealthy(dependencies);
      return { status: 'ok' as const };
    },
  );
};
