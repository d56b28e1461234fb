import {
  createTestGroup,
  sendSnap,
  sendText,
  setUpDm,
} from '@sameroll/dev/testing/testChats';
import { sendTestInstant } from '@sameroll/dev/testing/testInstants';
import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  exchangeTexts,
  fetchStreakCount,
  setUpStreak,
} from '@sameroll/dev/testing/testStreaks';
import { createFriendship } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { addDuration } from '../utils/time';

const backend = await setUpTestBackend();

async function setUpZones(
  time: string,
  userTimeZone: string,
  friendTimeZone = userTimeZone,
) {
  backend.clock.setTime(time);
  const dm = await setUpDm(backend);
  await dm.user.patch('/profile', { timeZone: userTimeZone });
  await dm.friend.patch('/profile', { timeZone: friendTimeZone });
  return dm;
}

test('counts nothing while only one friend has sent', async () => {
  const { user, friend, chat } = await setUpDm(backend);

  await sendText(user, chat.id);

  expect(await fetchStreakCount(user, friend)).toBe(0);
});

test('shows both friends 1 on the first date on which both send', async () => {
  const { user, friend } = await setUpStreak(backend, 1);

  expect(await fetchStreakCount(user, friend)).toBe(1);
  expect(await fetchStreakCount(friend, user)).toBe(1);
});

test('counts a date once', async () => {
  const pair = await setUpStreak(backend, 3);

  await exchangeTexts(pair);

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(3);
});

test('counts a DM snap and an Instant', async () => {
  const { user, friend, chat } = await setUpStreak(backend, 1);
  backend.clock.advanceTime({ days: 1 });

  await sendSnap(user, chat.id, (await createTestSnap(user)).id);
  await sendTestInstant(friend, user);

  expect(await fetchStreakCount(user, friend)).toBe(2);
});

test('does not count group messages', async () => {
  const { user, friend } = await setUpDm(backend);
  const chat = await createTestGroup(user, [friend]);

  await exchangeTexts({ user, friend, chat });

  expect(await fetchStreakCount(user, friend)).toBe(0);
});

test.each([
  ['2027-05-11T23:59:59.999Z', 3],
  ['2027-05-12T00:00:00.000Z', 0],
])(
  'reads a streak last extended on 10 May at %s as %i, without the job',
  async (time, expectedCount) => {
    const { user, friend } = await setUpStreak(backend, 3, '2027-05-10T00:10Z');

    backend.clock.setTime(time);

    expect(await fetchStreakCount(user, friend)).toBe(expectedCount);
  },
);

test('restarts at 1 after one friend has missed a date', async () => {
  const pair = await setUpStreak(backend, 3);
  backend.clock.advanceTime({ days: 1 });
  await sendText(pair.user, pair.chat.id);
  backend.clock.advanceTime({ days: 1 });

  await exchangeTexts(pair);

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(1);
});

test('counts consecutive local dates that a clock change puts over 48 hours apart', async () => {
  const pair = await setUpZones('2027-11-03T16:00Z', 'America/New_York');

  for (const time of [
    '2027-11-03T16:00Z',
    '2027-11-04T16:00Z',
    '2027-11-05T16:00Z',
    '2027-11-06T04:10Z',
    '2027-11-08T04:50Z',
  ]) {
    backend.clock.setTime(time);
    await runScheduledTask(backend, 'recalculateStreaks');
    await exchangeTexts(pair);
  }

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(5);
});

test('counts 30 dates between mornings in Tokyo and evenings in Los Angeles', async () => {
  const { user, friend, chat } = await setUpZones(
    '2027-05-31T00:00Z',
    'Asia/Tokyo',
    'America/Los_Angeles',
  );
  const sends = Array.from({ length: 30 }, (_, days) => [
    { sender: user, time: addDuration('2027-06-01T08:00+09:00', { days }) },
    { sender: friend, time: addDuration('2027-06-01T20:00-07:00', { days }) },
  ])
    .flat()
    .sort((first, second) => first.time.getTime() - second.time.getTime());

  for (const { sender, time } of sends) {
    backend.clock.setTime(time);
    await runScheduledTask(backend, 'recalculateStreaks');
    await sendText(sender, chat.id);
  }

  expect(await fetchStreakCount(user, friend)).toBe(30);
});

test('counts the date that a flight across the date line skips', async () => {
  const pair = await setUpZones(
    '2027-06-01T20:00-07:00',
    'America/Los_Angeles',
  );
  await exchangeTexts(pair);
  backend.clock.setTime('2027-06-03T08:00+10:00');
  await pair.user.patch('/profile', { timeZone: 'Australia/Sydney' });
  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(1);

  await exchangeTexts(pair);

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(2);
});

test('counts a missing travel date when the job ran before the new zone was known', async () => {
  const pair = await setUpStreak(backend, 3, '2027-05-10T06:00Z');
  backend.clock.advanceTime({ days: 1 });
  await sendText(pair.friend, pair.chat.id);
  backend.clock.advanceTime({ days: 1 });
  await runScheduledTask(backend, 'recalculateStreaks');

  await pair.user.patch('/profile', { timeZone: 'Asia/Tokyo' });
  await exchangeTexts(pair);

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(5);
});

test('keeps the count when westward travel returns to an earlier date', async () => {
  const { user, friend, chat } = await setUpStreak(
    backend,
    3,
    '2027-05-10T01:00Z',
  );
  await user.patch('/profile', { timeZone: 'Pacific/Honolulu' });

  await sendText(user, chat.id);

  expect(await fetchStreakCount(user, friend)).toBe(3);
});

test("keeps a traveller's streak when the job runs at the midnight of the zone they left", async () => {
  const { user, friend, chat } = await setUpStreak(
    backend,
    3,
    '2027-05-10T12:00Z',
  );
  backend.clock.advanceTime({ days: 1 });
  await sendText(friend, chat.id);
  await user.patch('/profile', { timeZone: 'America/New_York' });
  backend.clock.setTime('2027-05-12T00:00Z');

  await runScheduledTask(backend, 'recalculateStreaks');

  expect(await fetchStreakCount(user, friend)).toBe(3);
});

test('publishes an ended streak in the first run of the job only', async () => {
  const { user } = await setUpStreak(backend, 3);
  const socket = await openTestSocket(backend, user);
  backend.clock.advanceTime({ days: 2 });

  await runScheduledTask(backend, 'recalculateStreaks');
  expect(await socket.drainEvents('streaks.changed')).not.toEqual([]);

  await runScheduledTask(backend, 'recalculateStreaks');
  expect(await socket.drainEvents('streaks.changed')).toEqual([]);
});

test('reads a streak without its sending dates', async () => {
  const { user, friend } = await setUpStreak(backend, 3);

  await backend.db('streak_dates').delete();

  expect(await fetchStreakCount(user, friend)).toBe(3);
});

test('restarts at 1 after unfriending', async () => {
  const pair = await setUpStreak(backend, 3);
  await pair.user.delete(`/friends/${pair.friend.id}`);
  await createFriendship(pair.user, pair.friend);

  await exchangeTexts(pair);

  expect(await fetchStreakCount(pair.user, pair.friend)).toBe(1);
});

test('does not restore a streak when a block is undone', async () => {
  const { user, friend } = await setUpStreak(backend, 3);
  await user.put(`/blocks/${friend.id}`);

  await user.delete(`/blocks/${friend.id}`);

  expect(await fetchStreakCount(user, friend)).toBe(0);
});
