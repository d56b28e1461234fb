import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { createSession } from '../services/sessions';

const backend = await setUpTestBackend();

async function addPhone(user, phone) {
  await backend.anonymous.post('/auth/start', { phone });
  return user.post('/account/addresses', {
    phone,
    code: backend.smsSender.findLatestCode(phone),
  });
}

function signInWithPhone(value) {
  return createSession(backend, { method: 'phone', value });
}

test('adds a phone number that signs in to the same account', async () => {
  const user = await createTestUser(backend);

  await addPhone(user, '+12025550141');

  expect((await signInWithPhone('+12025550141')).profile).toMatchObject({
    id: user.id,
    email: user.profile.email,
  });
});

test('stops signing in with a replaced number', async () => {
  const user = await createTestUser(backend, { phone: '+12025550142' });

  await addPhone(user, '+12025550143');

  expect((await signInWithPhone('+12025550142')).profile).toBeNull();
});

test("refuses another member's number", async () => {
  await createTestUser(backend, { phone: '+12025550144' });

  const { body } = await addPhone(
    await createTestUser(backend),
    '+12025550144',
  );

  expect(body.code).toBe('address_taken');
});

test('does not reveal that a number is in use without its code', async () => {
  await createTestUser(backend, { phone: '+12025550145' });
  const user = await createTestUser(backend);

  const { body } = await user.post('/account/addresses', {
    phone: '+12025550145',
    code: '123456',
  });

  expect(body.code).toBe('code_expired');
});

test('takes the number of a sign-up that was never finished', async () => {
  await signInWithPhone('+12025550146');

  const { body } = await addPhone(
    await createTestUser(backend),
    '+12025550146',
  );

  expect(body.phone).toBe('+12025550146');
});
