import { createPageSchema } from '@sameroll/contracts/common';
import {
  instantParamsSchema,
  openInstantSchema,
  sendInstantSchema,
} from '@sameroll/contracts/instants';
import { messageSchema } from '@sameroll/contracts/messages';
import { streakSchema } from '@sameroll/contracts/streaks';

import {
  acknowledgeInstant,
  openInstant,
  reportScreenshot,
} from '../services/instantOpening';
import { sendInstant } from '../services/instantSending';
import { listStreaks } from '../services/streaks';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

// No parental limit applies: one that begins during the viewing must not keep the file or hide a screenshot.
const OPEN_INSTANT_ROUTE_OPTIONS = {
  config: { isAllowedWhenLocked: true },
  schema: { params: instantParamsSchema, response: NO_CONTENT_RESPONSE },
};

export const registerInstantRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/instants',
    {
      config: { feature: 'instants' },
      schema: { body: sendInstantSchema, response: { 201: messageSchema } },
    },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await sendInstant(dependencies, session.userId, body)),
  );

  server.post(
    '/instants/:instantId/open',
    {
      config: { feature: 'instants', binaryResponseType: 'image/jpeg' },
      schema: { params: instantParamsSchema, body: openInstantSchema },
    },
    async ({ session, params, body }, reply) => {
      const bytes = await openInstant(
        dependencies,
        session,
        params.instantId,
        body.attemptId,
      );
      return reply.type('image/jpeg').send(bytes);
    },
  );

  server.post(
    '/instants/:instantId/acknowledge',
    OPEN_INSTANT_ROUTE_OPTIONS,
    async ({ session, params }, reply) => {
      await acknowledgeInstant(dependencies, session, params.instantId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/instants/:instantId/screenshot',
    OPEN_INSTANT_ROUTE_OPTIONS,
    async ({ session, params }, reply) => {
      await reportScreenshot(dependencies, session.userId, params.instantId);
      return reply.code(204).send();
    },
  );

  server.get(
    '/streaks',
    {
      // The chat list shows the counts, and stays readable during a lock.
      config: { isAllowedWhenLocked: true },
      schema: { response: { 200: createPageSchema(streakSchema) } },
    },
    ({ session }) => listStreaks(dependencies, session.userId),
  );
};
