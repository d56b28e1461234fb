import {
  addAlbumMembersSchema,
  albumItemSchema,
  albumMemberParamsSchema,
  albumParamsSchema,
  albumSchema,
  albumSnapParamsSchema,
  createAlbumSchema,
  renameAlbumSchema,
} from '@sameroll/contracts/albums';
import { createPageSchema, pageQuerySchema } from '@sameroll/contracts/common';

import { getVisibleAlbum } from '../services/albumAccess';
import {
  addAlbumItem,
  listAlbumItems,
  removeAlbumItem,
} from '../services/albumItems';
import {
  inviteToAlbum,
  removeAlbumMember,
  removeHiddenAlbumMembers,
} from '../services/albumMembers';
import {
  createAlbum,
  deleteAlbum,
  listAlbums,
  renameAlbum,
} from '../services/albums';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

const registerMemberRoutes: RoutePlugin = async (server, { dependencies }) => {
  const schema = {
    params: albumMemberParamsSchema,
    response: NO_CONTENT_RESPONSE,
  };

  server.post(
    '/albums/:albumId/members',
    {
      schema: {
        params: albumParamsSchema,
        body: addAlbumMembersSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, params: { albumId }, body: { memberIds } }, reply) => {
      await inviteToAlbum(dependencies, session.userId, albumId, memberIds);
      return reply.code(204).send();
    },
  );

  server.put(
    '/albums/:albumId/members/:userId',
    { schema },
    async ({ session, params: { albumId, userId } }, reply) => {
      await inviteToAlbum(dependencies, session.userId, albumId, [userId]);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/albums/:albumId/members/:userId',
    { schema },
    async ({ session, params: { albumId, userId } }, reply) => {
      await removeAlbumMember(dependencies, session.userId, albumId, userId);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/albums/:albumId/hidden-members',
    { schema: { ...schema, params: albumParamsSchema } },
    async ({ session, params: { albumId } }, reply) => {
      await removeHiddenAlbumMembers(dependencies, session.userId, albumId);
      return reply.code(204).send();
    },
  );
};

const registerItemRoutes: RoutePlugin = async (server, { dependencies }) => {
  server.get(
    '/albums/:albumId/snaps',
    {
      schema: {
        params: albumParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(albumItemSchema) },
      },
    },
    ({ session, params: { albumId }, query }) =>
      listAlbumItems(dependencies, session.userId, albumId, query.cursor),
  );

  server.put(
    '/albums/:albumId/snaps/:snapId',
    {
      schema: {
        params: albumSnapParamsSchema,
        response: { 200: albumItemSchema },
      },
    },
    ({ session, params }) => addAlbumItem(dependencies, session.userId, params),
  );

  server.delete(
    '/albums/:albumId/snaps/:snapId',
    {
      schema: { params: albumSnapParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ session, params }, reply) => {
      await removeAlbumItem(dependencies, session.userId, params);
      return reply.code(204).send();
    },
  );
};

export const registerAlbumRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const schema = { params: albumParamsSchema, response: { 200: albumSchema } };

  server.register(registerMemberRoutes, { dependencies });
  server.register(registerItemRoutes, { dependencies });

  server.get(
    '/albums',
    { schema: { response: { 200: createPageSchema(albumSchema) } } },
    ({ session }) => listAlbums(dependencies, session.userId),
  );

  server.post(
    '/albums',
    { schema: { body: createAlbumSchema, response: { 201: albumSchema } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createAlbum(dependencies, session.userId, body)),
  );

  server.get('/albums/:albumId', { schema }, ({ session, params }) =>
    getVisibleAlbum(dependencies.db, session.userId, params.albumId),
  );

  server.patch(
    '/albums/:albumId',
    { schema: { ...schema, body: renameAlbumSchema } },
    ({ session, params, body }) =>
      renameAlbum(dependencies, session.userId, params.albumId, body.name),
  );

  server.delete(
    '/albums/:albumId',
    { schema: { ...schema, response: NO_CONTENT_RESPONSE } },
    async ({ session, params }, reply) => {
      await deleteAlbum(dependencies, session.userId, params.albumId);
      return reply.code(204).send();
    },
  );
};
