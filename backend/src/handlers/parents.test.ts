import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import {
  createTestFamily,
  createTestTeen,
  linkParent,
  reportUsage,
  setLimits,
} from '@sameroll/dev/testing/testParents';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function getOwnLink(teen) {
  return (await teen.get('/limits')).body.link;
}

async function listLinks(parent) {
  return (await parent.get('/parent-links')).body.items;
}

test('keeps separate limits for each teen of a parent', async () => {
  const { teen, parent } = await createTestFamily(backend, {
    dailyLimitMin: 30,
  });
  const sibling = await createTestTeen(backend);
  await linkParent({ teen: sibling, parent });

  await setLimits({ teen: sibling, parent }, { dailyLimitMin: 120 });

  expect(await listLinks(parent)).toMatchObject([
    { teen: { id: teen.id }, dailyLimitMin: 30 },
    { teen: { id: sibling.id }, dailyLimitMin: 120 },
  ]);
});

test('shows the teen exactly what the parent sees', async () => {
  const { teen, parent } = await createTestFamily(backend, {
    dailyLimitMin: 90,
    disabled: ['groups'],
  });
  await reportUsage(backend, teen, 20);

  expect([await getOwnLink(teen)]).toEqual(await listLinks(parent));
});

test('changes only the settings in the request', async () => {
  const limits = { dailyLimitMin: 45, quietStart: '21:30', quietEnd: '07:00' };
  const family = await createTestFamily(backend, limits);

  await setLimits(family, { disabled: ['workouts'] });

  expect(await getOwnLink(family.teen)).toMatchObject({
    ...limits,
    disabled: ['workouts'],
  });
});

test.each([
  { dailyLimitMin: 14 },
  { dailyLimitMin: 241 },
  { dailyLimitMin: 30.5 },
  { quietStart: '21:30' },
  { quietStart: null, quietEnd: '07:00' },
  { quietStart: '07:00', quietEnd: '07:00' },
  { quietStart: '24:00', quietEnd: '07:00' },
  { timeZone: 'Mars/Olympus' },
  { disabled: ['camera'] },
  { minutesToday: 0 },
])('returns 400 for the change %j', async changes => {
  const { teen, parent } = await createTestFamily(backend);

  const response = await parent.patch(`/parent-links/${teen.id}`, changes);

  expect(response.status).toBe(400);
});

test('returns 404 when the teen changes their own limits', async () => {
  const { teen } = await createTestFamily(backend, { dailyLimitMin: 30 });

  const response = await teen.patch(`/parent-links/${teen.id}`, {
    dailyLimitMin: null,
  });

  expect(response.status).toBe(404);
});

test("returns 404 when a parent changes another family's limits", async () => {
  const { teen } = await createTestFamily(backend);
  const { parent: otherParent } = await createTestFamily(backend);

  const response = await otherParent.patch(`/parent-links/${teen.id}`, {
    dailyLimitMin: 15,
  });

  expect(response.status).toBe(404);
});

test("sends limits.changed to the teen's socket", async () => {
  const family = await createTestFamily(backend);
  const socket = await openTestSocket(backend, family.teen);

  await setLimits(family, { disabled: ['instants'] });

  expect(await socket.drainEvents('limits.changed')).toHaveLength(1);
});

test('ends the link when the parent unlinks', async () => {
  const { teen, parent } = await createTestFamily(backend);

  await parent.delete(`/parent-links/${teen.id}`);

  expect(await getOwnLink(teen)).toBeNull();
});

test('does not show the totals of an ended link after linking again', async () => {
  const family = await createTestFamily(backend);
  await reportUsage(backend, family.teen, 20);
  await family.parent.delete(`/parent-links/${family.teen.id}`);

  await linkParent(family);

  expect((await getOwnLink(family.teen)).minutesToday).toBe(0);
});

test('keeps the link when the teen tries to unlink', async () => {
  const { teen, parent } = await createTestFamily(backend);

  await teen.delete(`/parent-links/${teen.id}`);
  await teen.delete(`/parent-links/${parent.id}`);
  await teen.delete(`/link-requests/${parent.id}`);

  expect(await listLinks(parent)).toHaveLength(1);
});

test('keeps the link when the teen blocks the parent', async () => {
  const { teen, parent } = await createTestFamily(backend);

  await teen.put(`/blocks/${parent.id}`);

  expect(await listLinks(parent)).toHaveLength(1);
});

test.each([
  ['2027-12-31T23:00:00Z', 1],
  ['2028-01-01T00:00:00Z', 0],
])('at %s keeps %i links of a teen born in 2009', async (time, linkCount) => {
  backend.clock.setTime('2027-12-30T12:00:00Z');
  const parent = await createTestUser(backend);
  const teen = await createTestTeen(backend, { birthYear: 2009 });
  await linkParent({ teen, parent });
  backend.clock.setTime(time);

  await runScheduledTask(backend, 'endLinksOfFormerTeens');

  expect(await listLinks(parent)).toHaveLength(linkCount);
});

test("ends the link when the parent's account is deleted", async () => {
  const { teen, parent } = await createTestFamily(backend);

  await parent.delete('/account');

  expect(await getOwnLink(teen)).toBeNull();
});

test("ends the link when the teen's account is deleted", async () => {
  const { teen, parent } = await createTestFamily(backend);

  await teen.delete('/account');

  expect(await listLinks(parent)).toEqual([]);
});

test('lists time zones without obsolete aliases', async () => {
  const { parent } = await createTestFamily(backend);

  const { items } = (await parent.get('/time-zones')).body;

  expect(items).toContain('America/New_York');
  expect(items).not.toContain('US/Eastern');
});
