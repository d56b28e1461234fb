import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import {
  createLinkCode,
  createTestFamily,
  createTestTeen,
  linkParent,
  requestLink,
} from '@sameroll/dev/testing/testParents';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function createUnlinkedFamily() {
  return {
    teen: await createTestTeen(backend),
    parent: await createTestUser(backend),
  };
}

async function createPendingFamily() {
  const family = await createUnlinkedFamily();
  await requestLink(family);
  return family;
}

function enterCode(user, linkCode) {
  return user.post('/link-requests', { linkCode });
}

function confirmUser(user, otherUser) {
  return user.post(`/link-requests/${otherUser.id}/confirm`);
}

test('shows the teen who entered their code', async () => {
  const { teen, parent } = await createPendingFamily();

  expect((await teen.get('/limits')).body).toMatchObject({
    link: null,
    pendingParent: { id: parent.id },
  });
});

test('grants the adult nothing before the teen confirms', async () => {
  const { teen, parent } = await createPendingFamily();

  const response = await parent.patch(`/parent-links/${teen.id}`, {
    dailyLimitMin: 15,
  });

  expect(response.status).toBe(404);
  expect((await parent.get('/parent-links')).body).toMatchObject({
    items: [],
    pendingTeens: [{ id: teen.id }],
  });
});

test('links the two when the teen confirms', async () => {
  const { teen, parent } = await createPendingFamily();

  await confirmUser(teen, parent);

  expect((await parent.get('/parent-links')).body).toMatchObject({
    items: [{ teen: { id: teen.id }, dailyLimitMin: null, disabled: [] }],
    pendingTeens: [],
  });
});

test('accepts a repeated confirmation', async () => {
  const { teen, parent } = await createTestFamily(backend);

  expect((await confirmUser(teen, parent)).status).toBe(204);
});

test("starts the link in the parent's time zone", async () => {
  const teen = await createTestTeen(backend, { timeZone: 'Pacific/Honolulu' });
  const parent = await createTestUser(backend, { timeZone: 'Europe/Madrid' });

  await linkParent({ teen, parent });

  expect((await teen.get('/limits')).body.link.timeZone).toBe('Europe/Madrid');
});

test('returns 404 when the adult confirms their own request', async () => {
  const { teen, parent } = await createPendingFamily();

  expect((await confirmUser(parent, teen)).status).toBe(404);
});

test('returns 404 when the teen confirms an adult who entered no code', async () => {
  const { teen } = await createPendingFamily();
  const otherAdult = await createTestUser(backend);

  expect((await confirmUser(teen, otherAdult)).status).toBe(404);
});

test('returns 404 when the teen confirms after 24 hours', async () => {
  const { teen, parent } = await createPendingFamily();

  backend.clock.advanceTime({ hours: 24 });

  expect((await confirmUser(teen, parent)).status).toBe(404);
});

test('invalidates the code when the teen declines', async () => {
  const { teen, parent } = await createUnlinkedFamily();
  const linkCode = await createLinkCode(teen);
  await enterCode(parent, linkCode);

  await teen.delete(`/link-requests/${parent.id}`);

  expect((await enterCode(parent, linkCode)).status).toBe(404);
});

test('removes the request when the adult cancels it', async () => {
  const { teen, parent } = await createPendingFamily();

  await parent.delete(`/link-requests/${teen.id}`);

  expect((await teen.get('/limits')).body.pendingParent).toBeNull();
});

test('accepts a code typed in lowercase with a dash and spaces', async () => {
  const { teen, parent } = await createUnlinkedFamily();
  const linkCode = (await createLinkCode(teen)).toLowerCase();
  const typedCode = ` ${linkCode.slice(0, 4)}-${linkCode.slice(4)} `;

  expect((await enterCode(parent, typedCode)).status).toBe(201);
});

test('gives a code to one of several adults who enter it at once', async () => {
  const linkCode = await createLinkCode(await createTestTeen(backend));
  const adults = await Promise.all(
    Array.from({ length: 3 }, () => createTestUser(backend)),
  );

  const responses = await Promise.all(
    adults.map(adult => enterCode(adult, linkCode)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 404, 404]);
});

test.each([
  [14, 201],
  [15, 404],
])('answers a code that is %i minutes old with %i', async (minutes, status) => {
  const { teen, parent } = await createUnlinkedFamily();
  const linkCode = await createLinkCode(teen);

  backend.clock.advanceTime({ minutes });

  expect((await enterCode(parent, linkCode)).status).toBe(status);
});

test('invalidates a code when the teen creates another', async () => {
  const { teen, parent } = await createUnlinkedFamily();
  const firstCode = await createLinkCode(teen);

  await createLinkCode(teen);

  expect((await enterCode(parent, firstCode)).body.code).toBe(
    'link_code_unknown',
  );
});

test('refuses the code to an adult whom the teen has blocked', async () => {
  const { teen, parent } = await createUnlinkedFamily();
  await teen.put(`/blocks/${parent.id}`);

  const response = await enterCode(parent, await createLinkCode(teen));

  expect(response.body.code).toBe('link_code_unknown');
});

test('returns adult_required when a teen enters a code', async () => {
  const teen = await createTestTeen(backend);

  const response = await enterCode(teen, await createLinkCode(teen));

  expect(response.body.code).toBe('adult_required');
});

test('returns teen_required when an adult asks for a code', async () => {
  const adult = await createTestUser(backend);

  expect((await adult.post('/link-codes')).body.code).toBe('teen_required');
});

test('returns already_linked when a linked teen asks for a code', async () => {
  const { teen } = await createTestFamily(backend);

  expect((await teen.post('/link-codes')).body.code).toBe('already_linked');
});

test('returns 429 for the eleventh code in an hour', async () => {
  const adult = await createTestUser(backend);
  await Promise.all(
    Array.from({ length: 10 }, () => enterCode(adult, 'AAAAAAAA')),
  );

  expect((await enterCode(adult, 'AAAAAAAA')).status).toBe(429);
});

test('deletes the row of an expired code', async () => {
  const teen = await createTestTeen(backend);
  await createLinkCode(teen);
  backend.clock.advanceTime({ minutes: 15 });

  await runScheduledTask(backend, 'deleteExpiredLinkRequests');

  expect(await backend.db('link_requests').where({ teen_id: teen.id })).toEqual(
    [],
  );
});
