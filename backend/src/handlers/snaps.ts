import { createSnapSchema, snapSchema } from '@sameroll/contracts/snaps';

import { createSnap } from '../services/snaps';
import type { RoutePlugin } from './routePlugin';

export const registerSnapRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/snaps',
    { schema: { body: createSnapSchema, response: { 201: snapSchema } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createSnap(dependencies, session.userId, body)),
  );
};
