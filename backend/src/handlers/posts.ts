import { createPageSchema, pageQuerySchema } from '@sameroll/contracts/common';
import {
  createPostSchema,
  postParamsSchema,
  postSchema,
  updatePostSchema,
} from '@sameroll/contracts/posts';

import { getVisiblePost, listFeed, listJournal } from '../services/postReads';
import { createPost, deletePost, updatePost } from '../services/postWrites';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerPostRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const listSchema = {
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(postSchema) },
  };

  server.get('/feed', { schema: listSchema }, ({ session, query }) =>
    listFeed(dependencies, session.userId, query.cursor),
  );

  server.get('/journal', { schema: listSchema }, ({ session, query }) =>
    listJournal(dependencies, session.userId, query.cursor),
  );

  server.post(
    '/posts',
    { schema: { body: createPostSchema, response: { 201: postSchema } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createPost(dependencies, session.userId, body)),
  );

  server.get(
    '/posts/:postId',
    { schema: { params: postParamsSchema, response: { 200: postSchema } } },
    ({ session, params }) =>
      getVisiblePost(dependencies.db, session.userId, params.postId),
  );

  server.patch(
    '/posts/:postId',
    {
      schema: {
        params: postParamsSchema,
        body: updatePostSchema,
        response: { 200: postSchema },
      },
    },
    ({ session, params, body }) =>
      updatePost(dependencies, session.userId, params.postId, body),
  );

  server.delete(
    '/posts/:postId',
    { schema: { params: postParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await deletePost(dependencies, session.userId, params.postId);
      return reply.code(204).send();
    },
  );
};
