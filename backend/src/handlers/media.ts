import {
  mediaParamsSchema,
  mediaQuerySchema,
  UPLOAD_MAX_BYTE_COUNT,
  uploadQuerySchema,
  uploadResultSchema,
} from '@sameroll/contracts/media';
import { z } from 'zod';

import { assertFeatureEnabled } from '../services/featureAccess';
import { assertMediaUnlocked } from '../services/lockAccess';
import { readMedia, uploadMedia } from '../services/media';
import type { RoutePlugin } from './routePlugin';

const imageBytesSchema = z.instanceof(Buffer, {
  error: 'must be the bytes of an image',
});

export const registerMediaRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  // The format is read from the bytes, so Content-Type is ignored within this plugin.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  server.put(
    '/media',
    {
      bodyLimit: UPLOAD_MAX_BYTE_COUNT,
      schema: {
        querystring: uploadQuerySchema,
        body: imageBytesSchema,
        response: { 201: uploadResultSchema },
      },
    },
    async ({ session, body, query }, reply) => {
      if (session.hasParentLink && query.purpose === 'instant') {
        await assertFeatureEnabled(dependencies.db, session.userId, 'instants');
      }
      return reply
        .code(201)
        .send(
          await uploadMedia(dependencies, session.userId, body, query.purpose),
        );
    },
  );

  server.get(
    '/media/:mediaKey',
    {
      config: { isAllowedWhenLocked: true },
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
};
