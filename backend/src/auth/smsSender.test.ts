import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { createGatewaySmsSender } from './smsSender';

const SMS = { to: '+447400123456', text: '123456' };

async function startGateway(statusCode) {
  const receivedBodies = [];
  const gateway = Fastify().post('/', (request, reply) => {
    receivedBodies.push(request.body);
    reply.code(statusCode).send();
  });
  onTestFinished(() => gateway.close());
  return {
    url: await gateway.listen({ host: '127.0.0.1', port: 0 }),
    receivedBodies,
  };
}

test('posts the message to the gateway as JSON', async () => {
  const { url, receivedBodies } = await startGateway(202);

  await createGatewaySmsSender(url).sendSms(SMS);

  expect(receivedBodies).toEqual([SMS]);
});

test('rejects when the gateway answers with an error status', async () => {
  const { url } = await startGateway(503);

  await expect(createGatewaySmsSender(url).sendSms(SMS)).rejects.toThrow(
    'status 503',
  );
});
