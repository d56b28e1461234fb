import {
  createProfileSchema,
  profileSchema,
  updateProfileSchema,
} from '@sameroll/contracts/profile';

import {
  createProfile,
  getProfile,
  regenerateInviteCode,
  updateProfile,
} from '../services/profiles';
import type { RoutePlugin } from './routePlugin';

export const registerProfileRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/profile',
    {
      config: { access: 'account', isAllowedWhenLocked: true },
      schema: { body: createProfileSchema, response: { 201: profileSchema } },
    },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createProfile(dependencies, session.userId, body)),
  );

  server.get(
    '/profile',
    {
      config: { isAllowedWhenLocked: true },
      schema: { response: { 200: profileSchema } },
    },
    ({ session }) => getProfile(dependencies, session.userId),
  );

  server.patch(
    '/profile',
    {
      config: { isAllowedWhenLocked: true },
      schema: { body: updateProfileSchema, response: { 200: profileSchema } },
    },
    ({ session, body }) => updateProfile(dependencies, session.userId, body),
  );

  server.post(
    '/profile/invite-code',
    { schema: { response: { 200: profileSchema } } },
    ({ session }) => regenerateInviteCode(dependencies, session.userId),
  );
};
