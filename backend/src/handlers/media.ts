import {
  checkMediaAccessSchema,
  mediaAccessSchema,
  mediaParamsSchema,
  mediaQuerySchema,
} from '@sameroll/contracts/media';

import { assertMediaUnlocked } from '../services/lockAccess';
import { checkMediaAccess, readMedia } from '../services/media';
import type { RoutePlugin } from './routePlugin';

export const registerMediaRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/media/:mediaKey',
    {
      config: { isAllowedWhenLocked: true, binaryResponseType: 'image/jpeg' },
      schema: { params: mediaParamsSchema, querystring: mediaQuerySchema },
    },
    async ({ session, params, query }, reply) => {
      if (session.hasParentLink) {
        await assertMediaUnlocked(
          dependencies,
          session.userId,
          params.mediaKey,
        );
      }
      const bytes = await readMedia(
        dependencies,
        session.userId,
        params.mediaKey,
        query.size,
      );
      return reply.type('image/jpeg').send(bytes);
    },
  );

  server.post(
    '/media/access-checks',
    {
      config: { isAllowedWhenLocked: true },
      schema: {
        body: checkMediaAccessSchema,
        response: { 200: mediaAccessSchema },
      },
    },
    ({ session, body }) =>
      checkMediaAccess(dependencies, session.userId, body.mediaKeys),
  );
};
