import { verifyAddressSchema } from '@sameroll/contracts/auth';
import { profileSchema } from '@sameroll/contracts/profile';

import { changeAddress, deleteAccount } from '../services/accounts';
import { createDataExport } from '../services/dataExport';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from './routePlugin';

export const registerAccountRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const config = { isAllowedWhenLocked: true };

  server.post(
    '/account/addresses',
    {
      config,
      schema: { body: verifyAddressSchema, response: { 200: profileSchema } },
    },
    ({ session, body }) => changeAddress(dependencies, session.userId, body),
  );

  server.get(
    '/account/export',
    { config: { ...config, binaryResponseType: 'application/zip' } },
    async ({ session }, reply) => {
      const zipStream = await createDataExport(dependencies, session.userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="sameroll.zip"')
        .send(zipStream);
    },
  );

  server.delete(
    '/account',
    {
      config: { ...config, access: 'account' },
      schema: { response: NO_CONTENT_RESPONSE },
    },
    async ({ session }, reply) => {
      await deleteAccount(dependencies, session.userId);
      return reply.code(204).send();
    },
  );
};
