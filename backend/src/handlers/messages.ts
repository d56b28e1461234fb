import { chatParamsSchema } from '@sameroll/contracts/chats';
import {
  messageChangesQuerySchema,
  messageChangesSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  messageSchema,
  sendMessageSchema,
} from '@sameroll/contracts/messages';

import { listMessageChanges, listMessages } from '../services/messageReads';
import { deleteMessage, sendMessage } from '../services/messageWrites';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerMessageRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/chats/:chatId/messages',
    {
      config: { isAllowedWhenLocked: true },
      schema: {
        params: chatParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ session, params, query }) =>
      listMessages(dependencies, session.userId, params.chatId, query.cursor),
  );

  server.get(
    '/chats/:chatId/changes',
    {
      config: { isAllowedWhenLocked: true },
      schema: {
        params: chatParamsSchema,
        querystring: messageChangesQuerySchema,
        response: { 200: messageChangesSchema },
      },
    },
    ({ session, params, query }) =>
      listMessageChanges(dependencies, session.userId, params.chatId, query),
  );

  server.post(
    '/chats/:chatId/messages',
    {
      schema: {
        params: chatParamsSchema,
        body: sendMessageSchema,
        response: { 201: messageSchema },
      },
    },
    async ({ session, params, body }, reply) =>
      reply
        .code(201)
        .send(
          await sendMessage(dependencies, session.userId, params.chatId, body),
        ),
  );

  server.delete(
    '/messages/:messageId',
    { schema: { params: messageParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await deleteMessage(dependencies, session.userId, params.messageId);
      return reply.code(204).send();
    },
  );
};
