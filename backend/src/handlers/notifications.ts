import { createPageSchema, pageQuerySchema } from '@sameroll/contracts/common';
import {
  notificationReadMarkerSchema,
  notificationSchema,
} from '@sameroll/contracts/notifications';

import {
  listNotifications,
  markNotificationsRead,
} from '../services/notifications';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerNotificationRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/notifications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ session, query }) =>
      listNotifications(dependencies, session.userId, query.cursor),
  );

  server.put(
    '/notifications/read-marker',
    {
      schema: {
        body: notificationReadMarkerSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ session, body }, reply) => {
      await markNotificationsRead(dependencies, session.userId, body.createdAt);
      return reply.code(204).send();
    },
  );
};
