import {
  createTestFamily,
  lockTeen,
  reportUsage,
  setLimits,
} from '@sameroll/dev/testing/testParents';
import { countQueries } from '@sameroll/dev/testing/testQueries';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

const NIGHT = { quietStart: '21:30', quietEnd: '07:00' };

function createFamilyAt(time, limits) {
  backend.clock.setTime(time);
  return createTestFamily(backend, limits);
}

test.each([
  ['21:29:59', 200],
  ['21:30:00', 403],
  ['23:59:59', 403],
  ['00:00:00', 403],
  ['06:59:59', 403],
  ['07:00:00', 200],
])(
  'answers at %s with %i when quiet hours cross midnight',
  async (time, status) => {
    const { teen } = await createFamilyAt(`2027-05-10T${time}Z`, NIGHT);

    expect((await teen.get('/feed')).status).toBe(status);
  },
);

test('returns quiet_hours_active with the end of the quiet hours', async () => {
  const { teen } = await createFamilyAt('2027-05-10T22:00:00Z', NIGHT);

  expect((await teen.get('/feed')).body).toMatchObject({
    code: 'quiet_hours_active',
    unlockAt: '2027-05-11T07:00:00.000Z',
  });
});

test('ends quiet hours on the same day when they do not cross midnight', async () => {
  const { teen } = await createFamilyAt('2027-05-10T09:00:00Z', {
    quietStart: '08:00',
    quietEnd: '15:00',
  });

  expect((await teen.get('/feed')).body.unlockAt).toBe(
    '2027-05-10T15:00:00.000Z',
  );
});

test.each([
  ['forward', '2027-03-14T03:00:00Z', '2027-03-14T11:00:00.000Z'],
  ['back', '2027-11-07T02:00:00Z', '2027-11-07T12:00:00.000Z'],
])(
  'ends quiet hours at 07:00 local time when clocks go %s',
  async (_direction, time, unlockAt) => {
    const { teen } = await createFamilyAt(time, {
      ...NIGHT,
      timeZone: 'America/New_York',
    });

    expect((await teen.get('/feed')).body.unlockAt).toBe(unlockAt);
  },
);

test('keeps the lock when the teen changes their own time zone', async () => {
  const { teen } = await createFamilyAt('2027-05-10T22:00:00Z', NIGHT);

  const response = await teen.patch('/profile', { timeZone: 'America/Denver' });

  expect(response.status).toBe(200);
  expect((await teen.get('/feed')).body.code).toBe('quiet_hours_active');
});

test("moves quiet hours when the parent changes the link's time zone", async () => {
  const family = await createFamilyAt('2027-05-10T22:00:00Z', NIGHT);

  await setLimits(family, { timeZone: 'America/Denver' });

  expect((await family.teen.get('/feed')).status).toBe(200);
});

test("returns daily_limit_reached until midnight in the link's time zone", async () => {
  const { teen } = await createFamilyAt('2027-05-10T08:00:00Z', {
    dailyLimitMin: 15,
    timeZone: 'Asia/Kathmandu',
  });

  await reportUsage(backend, teen, 15);

  expect((await teen.get('/feed')).body).toMatchObject({
    code: 'daily_limit_reached',
    unlockAt: '2027-05-10T18:15:00.000Z',
  });
});

test('allows the last minute of the daily limit in full', async () => {
  const { teen } = await createFamilyAt('2027-05-10T12:14:59Z', {
    dailyLimitMin: 15,
  });

  const { link } = await reportUsage(backend, teen, 15, '2027-05-10T12:15Z');

  expect(link).toMatchObject({ minutesToday: 15, lock: null });
});

test('unlocks when the next day starts', async () => {
  const { teen } = await createFamilyAt('2027-05-10T23:00:00Z', {
    dailyLimitMin: 15,
  });
  await reportUsage(backend, teen, 15);

  backend.clock.setTime('2027-05-11T00:00:00Z');

  expect((await teen.get('/feed')).status).toBe(200);
});

test('unlocks when the parent raises the limit', async () => {
  const family = await createFamilyAt('2027-05-10T12:00:00Z', {
    dailyLimitMin: 15,
  });
  await reportUsage(backend, family.teen, 15);

  await setLimits(family, { dailyLimitMin: 30 });

  expect((await family.teen.get('/feed')).status).toBe(200);
});

test.each([
  ['21:30', '07:00', '2027-05-11T07:00:00.000Z'],
  ['00:00', '06:00', '2027-05-11T06:00:00.000Z'],
  ['00:01', '06:00', '2027-05-11T00:00:00.000Z'],
  ['18:00', '19:00', '2027-05-11T00:00:00.000Z'],
])(
  'combines a reached limit and quiet hours from %s to %s into unlockAt %s',
  async (quietStart, quietEnd, unlockAt) => {
    const { teen } = await createFamilyAt('2027-05-10T18:00:00Z', {
      dailyLimitMin: 15,
      quietStart,
      quietEnd,
    });

    await reportUsage(backend, teen, 15);

    expect((await teen.get('/feed')).body.unlockAt).toBe(unlockAt);
  },
);

test('sends the coming quiet hours in UTC across a clock change', async () => {
  const { teen } = await createFamilyAt('2027-03-12T17:00:00Z', {
    ...NIGHT,
    timeZone: 'America/New_York',
  });

  const { schedule } = (await teen.get('/limits')).body;

  expect(schedule.quietIntervals.slice(1, 4)).toEqual([
    { startAt: '2027-03-13T02:30:00.000Z', endAt: '2027-03-13T12:00:00.000Z' },
    { startAt: '2027-03-14T02:30:00.000Z', endAt: '2027-03-14T11:00:00.000Z' },
    { startAt: '2027-03-15T01:30:00.000Z', endAt: '2027-03-15T11:00:00.000Z' },
  ]);
});

test('returns feature_disabled without unlockAt for a disabled feature', async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['contacts'] });

  const response = await teen.post('/contacts/matches', { phoneHashes: [] });

  expect(response.status).toBe(403);
  expect(response.body).toEqual({
    code: 'feature_disabled',
    message: expect.any(String),
  });
});

test('keeps other routes open when every feature is disabled', async () => {
  const { teen } = await createTestFamily(backend, {
    disabled: ['instants', 'dms', 'groups', 'workouts', 'contacts'],
  });

  expect((await teen.get('/feed')).status).toBe(200);
});

test("does not lock the parent during the teen's quiet hours", async () => {
  const family = await createTestFamily(backend);

  await lockTeen(backend, family);

  expect((await family.parent.get('/feed')).status).toBe(200);
});

test('runs no limits query for a user without a parent', async () => {
  const { teen, parent } = await createTestFamily(backend);

  expect(await countQueries(backend, parent, '/time-zones')).toBe(1);
  expect(await countQueries(backend, teen, '/time-zones')).toBe(2);
});
