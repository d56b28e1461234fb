import { createPageSchema } from '@sameroll/contracts/common';
import { updateLimitsSchema } from '@sameroll/contracts/limits';
import {
  createLinkRequestSchema,
  linkCodeSchema,
  parentLinkListSchema,
} from '@sameroll/contracts/parents';
import { userParamsSchema, userSummarySchema } from '@sameroll/contracts/users';
import { z } from 'zod';

import {
  confirmLinkRequest,
  createLinkCode,
  createLinkRequest,
  removeLinkRequest,
} from '../services/linkRequests';
import {
  listParentLinks,
  unlinkTeen,
  updateLimits,
} from '../services/parentLinks';
import { listTimeZones } from '../services/timeZones';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerParentRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const schema = { params: userParamsSchema, response: NO_CONTENT_RESPONSE };

  server.post(
    '/link-codes',
    { schema: { response: { 201: linkCodeSchema } } },
    async ({ session }, reply) =>
      reply.code(201).send(await createLinkCode(dependencies, session.userId)),
  );

  server.post(
    '/link-requests',
    {
      schema: {
        body: createLinkRequestSchema,
        response: { 201: userSummarySchema },
      },
    },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(
          await createLinkRequest(dependencies, session.userId, body.linkCode),
        ),
  );

  server.post(
    '/link-requests/:userId/confirm',
    { schema },
    async ({ session, params }, reply) => {
      await confirmLinkRequest(dependencies, {
        teenId: session.userId,
        parentId: params.userId,
      });
      return reply.code(204).send();
    },
  );

  server.delete(
    '/link-requests/:userId',
    { schema },
    async ({ session, params }, reply) => {
      await removeLinkRequest(dependencies, session.userId, params.userId);
      return reply.code(204).send();
    },
  );

  server.get(
    '/parent-links',
    { schema: { response: { 200: parentLinkListSchema } } },
    ({ session }) => listParentLinks(dependencies, session.userId),
  );

  server.patch(
    '/parent-links/:userId',
    { schema: { ...schema, body: updateLimitsSchema } },
    async ({ session, params, body }, reply) => {
      const userIds = { teenId: params.userId, parentId: session.userId };
      await updateLimits(dependencies, userIds, body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/parent-links/:userId',
    { schema },
    async ({ session, params }, reply) => {
      const userIds = { teenId: params.userId, parentId: session.userId };
      await unlinkTeen(dependencies, userIds);
      return reply.code(204).send();
    },
  );

  server.get(
    '/time-zones',
    { schema: { response: { 200: createPageSchema(z.string()) } } },
    () => listTimeZones(),
  );
};
