import {
  addGroupMembersSchema,
  chatMemberParamsSchema,
  chatParamsSchema,
  chatSchema,
  createChatSchema,
  chatReadMarkerSchema,
  renameGroupSchema,
} from '@sameroll/contracts/chats';
import { createPageSchema } from '@sameroll/contracts/common';

import { createChat } from '../services/chatCreation';
import {
  getChat,
  listChats,
  markChatRead,
  setChatMuted,
} from '../services/chats';
import {
  addGroupMembers,
  removeGroupMember,
  removeHiddenGroupMembers,
  renameGroup,
} from '../services/groups';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

/** The parental toggle depends on the chat's kind, so the services check it. */
export const registerChatRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const chatResultSchema = {
    params: chatParamsSchema,
    response: { 200: chatSchema },
  };
  const noContentSchema = {
    params: chatParamsSchema,
    response: NO_CONTENT_RESPONSE,
  };

  server.get(
    '/chats',
    {
      config: { isAllowedWhenLocked: true },
      schema: { response: { 200: createPageSchema(chatSchema) } },
    },
    ({ session }) => listChats(dependencies, session.userId),
  );

  server.post(
    '/chats',
    { schema: { body: createChatSchema, response: { 201: chatSchema } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createChat(dependencies, session.userId, body)),
  );

  server.get(
    '/chats/:chatId',
    { config: { isAllowedWhenLocked: true }, schema: chatResultSchema },
    ({ session, params }) =>
      getChat(dependencies, session.userId, params.chatId),
  );

  server.patch(
    '/chats/:chatId',
    { schema: { ...chatResultSchema, body: renameGroupSchema } },
    ({ session, params, body }) =>
      renameGroup(dependencies, session.userId, params.chatId, body.name),
  );

  server.post(
    '/chats/:chatId/members',
    { schema: { ...chatResultSchema, body: addGroupMembersSchema } },
    ({ session, params, body }) =>
      addGroupMembers(
        dependencies,
        session.userId,
        params.chatId,
        body.memberIds,
      ),
  );

  server.delete(
    '/chats/:chatId/members/:userId',
    { schema: { ...noContentSchema, params: chatMemberParamsSchema } },
    async ({ session, params }, reply) => {
      await removeGroupMember(
        dependencies,
        session.userId,
        params.chatId,
        params.userId,
      );
      return reply.code(204).send();
    },
  );

  server.delete(
    '/chats/:chatId/hidden-members',
    { schema: noContentSchema },
    async ({ session, params }, reply) => {
      await removeHiddenGroupMembers(
        dependencies,
        session.userId,
        params.chatId,
      );
      return reply.code(204).send();
    },
  );

  server.put(
    '/chats/:chatId/mute',
    { schema: noContentSchema },
    async ({ session, params }, reply) => {
      await setChatMuted(dependencies, session.userId, params.chatId, true);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/chats/:chatId/mute',
    { schema: noContentSchema },
    async ({ session, params }, reply) => {
      await setChatMuted(dependencies, session.userId, params.chatId, false);
      return reply.code(204).send();
    },
  );

  server.put(
    '/chats/:chatId/read-marker',
    {
      config: { isAllowedWhenLocked: true },
      schema: { ...noContentSchema, body: chatReadMarkerSchema },
    },
    async ({ session, params, body }, reply) => {
      await markChatRead(
        dependencies,
        session.userId,
        params.chatId,
        body.sequenceNumber,
      );
      return reply.code(204).send();
    },
  );
};
