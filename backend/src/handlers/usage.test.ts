import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import {
  createTestFamily,
  createTestTeen,
  listMinutesBefore,
  reportUsage,
  setLimits,
} from '@sameroll/dev/testing/testParents';
import { createAdditionalSession } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { beforeEach, expect, test } from 'vitest';

const backend = await setUpTestBackend();

beforeEach(() => backend.clock.setTime('2027-05-10T12:00:00Z'));

async function getMinutesToday(teen) {
  return (await teen.get('/limits')).body.link.minutesToday;
}

function listStoredMinutes(teen) {
  return backend.db('usage_minutes').where({ teen_id: teen.id });
}

test('counts a minute once when two devices report it', async () => {
  const { teen } = await createTestFamily(backend);
  const secondDevice = await createAdditionalSession(backend, teen);

  await Promise.all([
    reportUsage(backend, teen, 10, '2027-05-10T11:55Z'),
    reportUsage(backend, secondDevice, 10, '2027-05-10T12:00Z'),
  ]);

  expect(await getMinutesToday(teen)).toBe(15);
});

test('locks both devices when their minutes add up to the limit', async () => {
  const { teen } = await createTestFamily(backend, { dailyLimitMin: 20 });
  const secondDevice = await createAdditionalSession(backend, teen);

  await reportUsage(backend, teen, 10, '2027-05-10T09:00Z');
  await reportUsage(backend, secondDevice, 10, '2027-05-10T11:00Z');

  expect((await teen.get('/feed')).status).toBe(403);
  expect((await secondDevice.get('/feed')).status).toBe(403);
});

test('adds offline minutes to the days on which they were used', async () => {
  const { teen } = await createTestFamily(backend);

  const { link } = await reportUsage(backend, teen, 30, '2027-05-09T00:10Z');

  expect(link.dailyUsage).toEqual([
    { date: '2027-05-04', minutes: 0 },
    { date: '2027-05-05', minutes: 0 },
    { date: '2027-05-06', minutes: 0 },
    { date: '2027-05-07', minutes: 0 },
    { date: '2027-05-08', minutes: 20 },
    { date: '2027-05-09', minutes: 10 },
    { date: '2027-05-10', minutes: 0 },
  ]);
});

test("starts the day at midnight in the link's time zone", async () => {
  const { teen } = await createTestFamily(backend, {
    timeZone: 'America/Los_Angeles',
  });

  await reportUsage(backend, teen, 30, '2027-05-10T07:05Z');

  expect(await getMinutesToday(teen)).toBe(5);
});

test('counts the first hour of a 25-hour day until that day ends', async () => {
  backend.clock.setTime('2027-11-08T04:59:00Z');
  const { teen } = await createTestFamily(backend, {
    timeZone: 'America/New_York',
    dailyLimitMin: 15,
  });

  await reportUsage(backend, teen, 15, '2027-11-07T04:15Z');

  expect((await teen.get('/feed')).body.code).toBe('daily_limit_reached');
});

test('does not count minutes in quiet hours', async () => {
  const { teen } = await createTestFamily(backend, {
    quietStart: '13:00',
    quietEnd: '14:00',
  });
  backend.clock.setTime('2027-05-10T13:20:00Z');

  await reportUsage(backend, teen, 30);

  expect(await getMinutesToday(teen)).toBe(10);
});

test('does not count minutes after the daily limit', async () => {
  const { teen } = await createTestFamily(backend, { dailyLimitMin: 15 });
  backend.clock.advanceTime({ hours: 1 });

  await reportUsage(backend, teen, 40);

  expect(await getMinutesToday(teen)).toBe(15);
});

test('counts offline minutes that were used before the limit was lowered', async () => {
  const family = await createTestFamily(backend, { dailyLimitMin: 60 });
  backend.clock.advanceTime({ hours: 1 });
  await setLimits(family, { dailyLimitMin: 15 });

  await reportUsage(backend, family.teen, 40);

  expect(await getMinutesToday(family.teen)).toBe(40);
});

test.each(['2027-05-09T12:00:00Z', '2031-01-01T03:17:00Z'])(
  "counts minutes as today's when the device's clock says %s",
  async sentAt => {
    const { teen } = await createTestFamily(backend);

    await teen.post('/usage', {
      sentAt,
      epochMinutes: listMinutesBefore(sentAt, 10),
    });

    expect(await getMinutesToday(teen)).toBe(10);
  },
);

test('ignores minutes in the future', async () => {
  const { teen } = await createTestFamily(backend);

  await reportUsage(backend, teen, 10, '2027-05-10T15:00Z');

  expect(await getMinutesToday(teen)).toBe(0);
});

test('returns 400 for a report of more than 1,440 minutes', async () => {
  const { teen } = await createTestFamily(backend);
  const sentAt = '2027-05-10T12:00:00Z';

  const response = await teen.post('/usage', {
    sentAt,
    epochMinutes: listMinutesBefore(sentAt, 1441),
  });

  expect(response.status).toBe(400);
});

test('stores no usage for a teen without a parent', async () => {
  const teen = await createTestTeen(backend);

  await reportUsage(backend, teen, 10);

  expect(await listStoredMinutes(teen)).toEqual([]);
});

test('deletes minutes once they have left the 7-day history', async () => {
  const { teen } = await createTestFamily(backend);
  await reportUsage(backend, teen, 10, '2027-05-05T12:00Z');
  await reportUsage(backend, teen, 3);
  backend.clock.advanceTime({ days: 6 });

  await runScheduledTask(backend, 'deleteExpiredUsage');

  expect(await listStoredMinutes(teen)).toHaveLength(3);
});
