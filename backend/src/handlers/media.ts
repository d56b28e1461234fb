import {
  mediaParamsSchema,
  mediaQuerySchema,
  UPLOAD_MAX_BYTE_COUNT,
  uploadQuerySchema,
  uploadResultSchema,
} from '@sameroll/contracts/media';
import { z } from 'zod';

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
    async ({ session, body, query }, reply) =>
      reply
        .code(201)
        .send(
          await uploadMedia(dependencies, session.userId, body, query.purpose),
        ),
  );

  server.get(
    '/media/:mediaKey',
    { schema: { params: mediaParamsSchema, querystring: mediaQuerySchema } },
    async ({ session, params, query }, reply) => {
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
