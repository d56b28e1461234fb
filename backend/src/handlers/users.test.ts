import { hashPhoneNumber } from '@sameroll/contracts/phone';
import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const viewer = await createTestUser(backend);
const TEEN_BIRTH_YEAR = new Date().getUTCFullYear() - 15;

async function listContactMatchIds(phone) {
  const { body } = await viewer.post('/contacts/matches', {
    phoneHashes: [hashPhoneNumber(phone)],
  });
  return body.items.map(match => match.user.id);
}

test('finds an adult by a typed username prefix', async () => {
  const adult = await createTestUser(backend, { username: 'amara.o' });

  expect(await listIds(viewer, '/users?username=%20%40AMA')).toEqual([
    adult.id,
  ]);
});

test('finds a teen only by the exact username', async () => {
  const teen = await createTestUser(backend, {
    username: 'sam_teen',
    birthYear: TEEN_BIRTH_YEAR,
  });

  expect(await listIds(viewer, '/users?username=sam_tee')).toEqual([]);
  expect(await listIds(viewer, '/users?username=sam_teen')).toEqual([teen.id]);
});

test('treats an underscore as a literal character', async () => {
  await createTestUser(backend, { username: 'kenji' });

  expect(await listIds(viewer, '/users?username=k_n')).toEqual([]);
});

test('returns 400 for a prefix under 3 characters', async () => {
  expect((await viewer.get('/users?username=am')).status).toBe(400);
});

test('hides a user who has blocked the viewer from search and contacts', async () => {
  const blocker = await createTestUser(backend, {
    username: 'blocker',
    phone: '+447400000001',
  });

  await blocker.put(`/blocks/${viewer.id}`);

  expect(await listIds(viewer, '/users?username=blocker')).toEqual([]);
  expect(await listContactMatchIds('+447400000001')).toEqual([]);
});

test('matches a contact by the hash of the E.164 number', async () => {
  const contact = await createTestUser(backend, { phone: '+447400000002' });

  expect(await listContactMatchIds('+447400000002')).toEqual([contact.id]);
});

test('does not match a user who is not discoverable by phone', async () => {
  await createTestUser(backend, {
    phone: '+447400000003',
    birthYear: TEEN_BIRTH_YEAR,
  });

  expect(await listContactMatchIds('+447400000003')).toEqual([]);
});

test('refuses more than 25,000 contact hashes a day', async () => {
  const user = await createTestUser(backend);
  const phoneHashes = Array(2500).fill(hashPhoneNumber('+447400000004'));
  const statuses = [];

  for (let index = 0; index < 11; index++) {
    statuses.push(
      (await user.post('/contacts/matches', { phoneHashes })).status,
    );
  }

  expect(statuses).toEqual([...Array(10).fill(200), 429]);
});
