import { randomUUID } from 'node:crypto';

import { createTestClient } from '@sameroll/dev/testing/testClient';
import {
  createAdditionalSession,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { pino } from 'pino';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { createServer } from '../server/createServer';

const backend = await setUpTestBackend();
const { anonymous, clock, emailSender, smsSender } = backend;

async function requestCode(email = `${randomUUID()}@example.com`) {
  await anonymous.post('/auth/start', { email });
  return { email, code: emailSender.findLatestCode(email) };
}

function submitIncorrectCode({ email, code }) {
  return anonymous.post('/auth/verify', {
    email,
    code: code === '000000' ? '000001' : '000000',
  });
}

test('returns a token and no profile on the first sign-in', async () => {
  const { body } = await anonymous.post('/auth/verify', await requestCode());

  expect(body).toEqual({ token: expect.any(String), profile: null });
});

test('treats case and outer spaces in an e-mail address as one account', async () => {
  const user = await createTestUser(backend, { email: 'ana@example.com' });
  await anonymous.post('/auth/start', { email: ' Ana@Example.com ' });
  const code = emailSender.findLatestCode('ana@example.com');

  const { body } = await anonymous.post('/auth/verify', {
    email: 'ANA@example.com',
    code,
  });

  expect(body.profile.id).toBe(user.id);
});

test('treats spellings of a phone number as one account', async () => {
  const user = await createTestUser(backend, { phone: '+447400123456' });
  await anonymous.post('/auth/start', { phone: '+44 (0)7400-123456' });
  const code = smsSender.findLatestCode('+447400123456');

  const { body } = await anonymous.post('/auth/verify', {
    phone: '0044 7400 123456',
    code,
  });

  expect(body.profile.id).toBe(user.id);
});

test('accepts a code once when it is submitted concurrently', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all(
    [1, 2, 3].map(() => anonymous.post('/auth/verify', credentials)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 400, 400,
  ]);
});

test('returns code_incorrect for a wrong code', async () => {
  const { body } = await submitIncorrectCode(await requestCode());

  expect(body.code).toBe('code_incorrect');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts, answers the right code with %i',
  async (attemptCount, expectedStatus) => {
    const credentials = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        submitIncorrectCode(credentials),
      ),
    );

    const { status } = await anonymous.post('/auth/verify', credentials);

    expect(status).toBe(expectedStatus);
  },
);

test('expires a code after 10 minutes', async () => {
  const credentials = await requestCode();
  clock.advanceTime({ minutes: 10 });

  const { body } = await anonymous.post('/auth/verify', credentials);

  expect(body.code).toBe('code_expired');
});

test('refuses a resend within 30 seconds', async () => {
  const { email } = await requestCode();

  const { body } = await anonymous.post('/auth/start', { email });

  expect(body.code).toBe('resend_too_soon');
});

test('refuses the eleventh code in an hour and keeps the tenth valid', async () => {
  const email = 'frequent@example.com';
  for (let index = 0; index < 10; index++) {
    await requestCode(email);
    clock.advanceTime({ seconds: 30 });
  }

  const { body } = await anonymous.post('/auth/start', { email });

  expect(body.code).toBe('rate_limited');
  expect(
    (
      await anonymous.post('/auth/verify', {
        email,
        code: emailSender.findLatestCode(email),
      })
    ).status,
  ).toBe(200);
});

test('allows an immediate retry after a failed delivery', async () => {
  const email = 'retry@example.com';
  emailSender.failNextDelivery();

  const firstResponse = await anonymous.post('/auth/start', { email });
  const secondResponse = await anonymous.post('/auth/start', { email });

  expect([firstResponse.status, secondResponse.status]).toEqual([502, 204]);
});

test('offers e-mail only when there is no SMS gateway', async () => {
  const server = createServer({ ...backend, smsSender: null });

  const { body } = await createTestClient(server).get('/auth/methods');
  await server.close();

  expect(body).toEqual({ email: true, phone: false });
});

test('logs no address, code or token', async () => {
  const lines = [];
  const server = createServer(
    backend,
    pino(
      { level: 'debug', base: null, timestamp: false },
      { write: line => lines.push(line) },
    ),
  );
  const credentials = await requestCode();

  const { body } = await createTestClient(server).post(
    '/auth/verify',
    credentials,
  );
  await createTestClient(server, body.token).post('/auth/logout');
  await server.close();

  expect(lines.join()).toContain('/auth/logout');
  expect(lines.join()).not.toMatch(
    new RegExp([credentials.email, credentials.code, body.token].join('|')),
  );
});

test('revokes only the current session on logout', async () => {
  const user = await createTestUser(backend);
  const secondDevice = await createAdditionalSession(backend, user);

  await user.post('/auth/logout');

  expect((await user.get('/profile')).status).toBe(401);
  expect((await secondDevice.get('/profile')).status).toBe(200);
});

test('revokes every session on logout-all', async () => {
  const user = await createTestUser(backend);
  const secondDevice = await createAdditionalSession(backend, user);

  await user.post('/auth/logout-all');

  expect((await secondDevice.get('/profile')).status).toBe(401);
});

test('expires a token after 90 idle days', async () => {
  const user = await createTestUser(backend);

  clock.advanceTime({ days: 90 });

  expect((await user.get('/profile')).status).toBe(401);
});

test('restarts the idle timeout on each use', async () => {
  const user = await createTestUser(backend);
  clock.advanceTime({ days: 60 });
  await user.get('/profile');

  clock.advanceTime({ days: 60 });

  expect((await user.get('/profile')).status).toBe(200);
});
