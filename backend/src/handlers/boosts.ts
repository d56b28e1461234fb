import { boostParamsSchema } from '@sameroll/contracts/boosts';
import { postSchema } from '@sameroll/contracts/posts';

import { addBoost, removeBoost } from '../services/boosts';
import type { RoutePlugin } from './routePlugin';

export const registerBoostRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const url = '/posts/:postId/boosts/:emoji';
  const schema = { params: boostParamsSchema, response: { 200: postSchema } };

  server.put(url, { schema }, ({ session, params }) =>
    addBoost(dependencies, session.userId, params),
  );

  server.delete(url, { schema }, ({ session, params }) =>
    removeBoost(dependencies, session.userId, params),
  );
};
