import { Readable } from 'node:stream';

import {
  uploadQuerySchema,
  uploadResultSchema,
} from '@sameroll/contracts/media';
import { z } from 'zod';

import { assertFeatureEnabled } from '../services/featureAccess';
import { uploadMedia } from '../services/media';
import type { RoutePlugin } from './routePlugin';
import { assertUploadSize, readUploadChunks } from './uploadBody';

const imageBytesSchema = z.instanceof(Readable, {
  error: 'must be the bytes of an image',
});

export const registerUploadRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  // The format is read from the bytes, so Content-Type is ignored within this plugin.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, body, done) => done(null, body));

  server.put(
    '/media',
    {
      // Discards the rest of a refused body, so that the client finishes sending and reads the error.
      onError: async request => {
        request.raw.resume();
      },
      schema: {
        querystring: uploadQuerySchema,
        body: imageBytesSchema,
        response: { 201: uploadResultSchema },
      },
    },
    async ({ session, headers, body, query }, reply) => {
      assertUploadSize(Number(headers['content-length']));
      if (session.hasParentLink && query.purpose === 'instant') {
        await assertFeatureEnabled(dependencies.db, session.userId, 'instants');
      }
      return reply
        .code(201)
        .send(
          await uploadMedia(
            dependencies,
            session.userId,
            readUploadChunks(body),
            query.purpose,
          ),
        );
    },
  );
};
