import {
  commentParamsSchema,
  commentSchema,
  createCommentSchema,
} from '@sameroll/contracts/comments';
import { createPageSchema, pageQuerySchema } from '@sameroll/contracts/common';
import { postParamsSchema } from '@sameroll/contracts/posts';

import { addComment, deleteComment, listComments } from '../services/comments';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerCommentRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/posts/:postId/comments',
    {
      schema: {
        params: postParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    ({ session, params, query }) =>
      listComments(dependencies, session.userId, params.postId, query.cursor),
  );

  server.post(
    '/posts/:postId/comments',
    {
      schema: {
        params: postParamsSchema,
        body: createCommentSchema,
        response: { 201: commentSchema },
      },
    },
    async ({ session, params, body }, reply) =>
      reply
        .code(201)
        .send(
          await addComment(dependencies, session.userId, params.postId, body),
        ),
  );

  server.delete(
    '/posts/:postId/comments/:commentId',
    { schema: { params: commentParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await deleteComment(dependencies, session.userId, params);
      return reply.code(204).send();
    },
  );
};
