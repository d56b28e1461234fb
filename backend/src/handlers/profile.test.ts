import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const currentYear = new Date().getUTCFullYear();

test('normalizes a typed username', async () => {
  const { profile } = await createTestUser(backend, {
    username: ' @Maya.L ',
    email: 'maya@example.com',
  });

  expect(profile.username).toBe('maya.l');
});

test('refuses a username that differs from a taken one only by case', async () => {
  await createTestUser(backend, { username: 'theo' });

  await expect(createTestUser(backend, { username: 'Theo' })).rejects.toThrow(
    'username_taken',
  );
});

test('refuses a user under 13', async () => {
  await expect(
    createTestUser(backend, { birthYear: currentYear - 12 }),
  ).rejects.toThrow('below_minimum_age');
});

test.each([
  [18, { isTeen: true, isDiscoverableByPhone: false }],
  [19, { isTeen: false, isDiscoverableByPhone: true }],
])('gives a user aged %i the defaults %j', async (age, expectedFields) => {
  const { profile } = await createTestUser(backend, {
    birthYear: currentYear - age,
  });

  expect(profile).toMatchObject(expectedFields);
});

test('refuses isParent for a teen', async () => {
  const teen = await createTestUser(backend, { birthYear: currentYear - 15 });

  expect((await teen.patch('/profile', { isParent: true })).body.code).toBe(
    'adult_required',
  );
});

test('updates only the fields that are sent', async () => {
  const user = await createTestUser(backend);

  const { body } = await user.patch('/profile', {
    swapTab: 'workouts',
    timeZone: 'asia/tokyo',
  });

  expect(body).toEqual({
    ...user.profile,
    swapTab: 'workouts',
    timeZone: 'Asia/Tokyo',
  });
});

test.each([
  { birthYear: 1980 },
  { timeZone: 'Mars/Olympus' },
  { timeZone: 'constructor' },
  { timeZone: '__proto__' },
  { defaultVisibility: 'custom' },
  { displayName: ' ' },
])('returns 400 for the update %j', async changes => {
  const user = await createTestUser(backend);

  expect((await user.patch('/profile', changes)).status).toBe(400);
});

test('invalidates the previous invite code when a new one is generated', async () => {
  const [user, otherUser] = [
    await createTestUser(backend),
    await createTestUser(backend),
  ];

  await user.post('/profile/invite-code');

  const { body } = await otherUser.post('/friend-requests', {
    inviteCode: user.profile.inviteCode,
  });
  expect(body.code).toBe('invite_code_unknown');
});
