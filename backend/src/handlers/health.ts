import { z } from 'zod';

import type { RoutePlugin } from './routePlugin';

export const registerHealthRoutes: RoutePlugin = async server => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    () => ({ status: 'ok' as const }),
  );
};
