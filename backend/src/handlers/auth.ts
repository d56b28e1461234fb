import {
  addressSchema,
  authMethodsSchema,
  signInResultSchema,
  verifyAddressSchema,
} from '@sameroll/contracts/auth';

import { signIn, signOut } from '../services/sessions';
import { getAddress, sendCode } from '../services/verificationCodes';
import { getSubscriberKey } from '../utils/ipAddress';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerAuthRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.get(
    '/auth/methods',
    {
      config: { access: 'public' },
      schema: { response: { 200: authMethodsSchema } },
    },
    () => ({ email: true, phone: dependencies.smsSender !== null }),
  );

  server.post(
    '/auth/start',
    {
      config: { access: 'public' },
      schema: { body: addressSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ body, ip }, reply) => {
      await sendCode(dependencies, getAddress(body), getSubscriberKey(ip));
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        body: verifyAddressSchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body }) => signIn(dependencies, body),
  );

  server.post(
    '/auth/logout',
    {
      config: { access: 'account', isAllowedWhenLocked: true },
      schema: { response: NO_CONTENT_RESPONSE },
    },
    async ({ session }, reply) => {
      await signOut(dependencies, session.userId, session.id);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/logout-all',
    {
      config: { access: 'account', isAllowedWhenLocked: true },
      schema: { response: NO_CONTENT_RESPONSE },
    },
    async ({ session }, reply) => {
      await signOut(dependencies, session.userId, null);
      return reply.code(204).send();
    },
  );
};
