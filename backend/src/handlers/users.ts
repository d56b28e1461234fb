import { createPageSchema } from '@sameroll/contracts/common';
import {
  contactMatchSchema,
  matchContactsSchema,
} from '@sameroll/contracts/contacts';
import {
  userSearchQuerySchema,
  userSummarySchema,
} from '@sameroll/contracts/users';

import { matchContacts, searchUsers } from '../services/userSearch';
import type { RoutePlugin } from './routePlugin';

export const registerUserRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/users',
    {
      schema: {
        querystring: userSearchQuerySchema,
        response: { 200: createPageSchema(userSummarySchema) },
      },
    },
    ({ session, query }) =>
      searchUsers(dependencies, session.userId, query.username),
  );

  server.post(
    '/contacts/matches',
    {
      config: { feature: 'contacts' },
      schema: {
        body: matchContactsSchema,
        response: { 200: createPageSchema(contactMatchSchema) },
      },
    },
    ({ session, body }) =>
      matchContacts(dependencies, session.userId, body.phoneHashes),
  );
};
