import { randomUUID } from 'node:crypto';

import { ROUTE_MAX_POINT_COUNT } from '@sameroll/contracts/workouts';
import { listIds } from '@sameroll/dev/testing/testClient';
import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import { createTestFamily, setLimits } from '@sameroll/dev/testing/testParents';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import {
  createFriendPair,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import {
  createTestRoute,
  createTestWorkoutPost,
  createWorkoutInput,
} from '@sameroll/dev/testing/testWorkouts';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

const POINT = { lat: 38.7, lon: -9.2, alt: 50, t: 10 };

function listStoredIds(owner) {
  return backend.db('workouts').where({ owner_id: owner.id }).pluck('id');
}

test('stores one workout when the same request arrives three times at once', async () => {
  const user = await createTestUser(backend);
  const input = createWorkoutInput();

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.post('/workouts', input)),
  );

  expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
  expect(await listStoredIds(user)).toEqual([input.id]);
});

test("returns 409 for the id of another user's workout", async () => {
  const [owner, friend] = await createFriendPair(backend);
  const input = createWorkoutInput();
  await owner.post('/workouts', input);

  const response = await friend.post('/workouts', input);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'id_conflict' },
  });
});

test("returns 404 for a post with another user's workout", async () => {
  const [owner, friend] = await createFriendPair(backend);
  const { body: workout } = await owner.post('/workouts', createWorkoutInput());

  const response = await friend.post('/posts', {
    id: randomUUID(),
    workoutId: workout.id,
    visibility: 'all',
  });

  expect(response.status).toBe(404);
});

test.each([
  ['latitude 91', { route: [POINT, { ...POINT, lat: 91 }] }, 'route/1/lat'],
  ['longitude 181', { route: [POINT, { ...POINT, lon: 181 }] }, 'route/1/lon'],
  [
    'an absolute time',
    { route: [POINT, { ...POINT, t: 1_778_051_400 }] },
    'route/1/t',
  ],
  [
    'a decreasing time',
    { route: [POINT, { ...POINT, t: 9 }] },
    't must not decrease',
  ],
  ['a single point', { route: [POINT] }, 'at least 2'],
  [
    'too many points',
    { route: createTestRoute(ROUTE_MAX_POINT_COUNT + 1) },
    'at most 1000 points',
  ],
  ['a negative distance', { distanceM: -1 }, 'distanceM'],
  ['the type swim', { type: 'swim' }, 'type'],
  [
    'an end before the start',
    { end: '2026-05-06T07:00:00+01:00' },
    'end must not be before start',
  ],
])(
  'returns 400 that names the cause for %s',
  async (_name, fields, expectedText) => {
    const user = await createTestUser(backend);

    const response = await user.post('/workouts', createWorkoutInput(fields));

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(expectedText);
  },
);

test('returns 413 for a route of 50,000 points', async () => {
  const user = await createTestUser(backend);

  const response = await user.post(
    '/workouts',
    createWorkoutInput({ route: createTestRoute(50_000) }),
  );

  expect(response).toMatchObject({
    status: 413,
    body: { code: 'body_too_large' },
  });
});

test('embeds less than 1 KB of the largest workout in a post', async () => {
  const user = await createTestUser(backend);

  const post = await createTestWorkoutPost(user, {
    workout: { route: createTestRoute(ROUTE_MAX_POINT_COUNT) },
  });

  expect(post.workout.outline).toMatch(/^M\d+ \d+L/);
  expect(JSON.stringify(post.workout).length).toBeLessThan(1024);
});

test('embeds the statistics of a workout without a route', async () => {
  const user = await createTestUser(backend);

  const post = await createTestWorkoutPost(user, { workout: { route: [] } });

  expect(post.workout).toEqual({
    id: post.workoutId,
    type: 'run',
    start: '2026-05-06T08:10:00.000+01:00',
    durationSeconds: 1800,
    distanceM: 5000,
    elevationGainM: 40,
    outline: null,
  });
});

test("serves the route to a friend in the post's audience", async () => {
  const [author, friend] = await createFriendPair(backend);
  const route = createTestRoute(3);
  const post = await createTestWorkoutPost(author, {
    workout: { route },
    visibility: 'custom',
    audienceIds: [friend.id],
  });

  const response = await friend.get(`/workouts/${post.workoutId}`);

  expect(response.body.route).toEqual(route);
});

test("returns 404 to a friend outside the post's audience", async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestWorkoutPost(author, { visibility: 'best' });

  expect((await friend.get(`/workouts/${post.workoutId}`)).status).toBe(404);
});

test('returns 404 after unfriending', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestWorkoutPost(author);

  await author.delete(`/friends/${friend.id}`);

  expect((await friend.get(`/workouts/${post.workoutId}`)).status).toBe(404);
});

test('returns 404 for a workout that has no post', async () => {
  const [owner, friend] = await createFriendPair(backend);
  const { body: workout } = await owner.post('/workouts', createWorkoutInput());

  expect((await friend.get(`/workouts/${workout.id}`)).status).toBe(404);
});

test('deletes the workout with its post', async () => {
  const user = await createTestUser(backend);
  const post = await createTestWorkoutPost(user);

  await user.delete(`/posts/${post.id}`);

  expect(await listStoredIds(user)).toEqual([]);
});

test('deletes only the workouts without a post after 24 hours', async () => {
  const user = await createTestUser(backend);
  const post = await createTestWorkoutPost(user);
  await user.post('/workouts', createWorkoutInput());

  backend.clock.advanceTime({ hours: 25 });
  await runScheduledTask(backend, 'deleteUnreferencedWorkouts');

  expect(await listStoredIds(user)).toEqual([post.workoutId]);
});

test('keeps a workout without a post for 24 hours', async () => {
  const user = await createTestUser(backend);
  const { body: workout } = await user.post('/workouts', createWorkoutInput());

  backend.clock.advanceTime({ hours: 23 });
  await runScheduledTask(backend, 'deleteUnreferencedWorkouts');

  expect(await listStoredIds(user)).toEqual([workout.id]);
});

test('refuses an upload when a parent has disabled workouts', async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['workouts'] });

  const response = await teen.post('/workouts', createWorkoutInput());

  expect(response.body.code).toBe('feature_disabled');
});

test('refuses to post an earlier upload when a parent has disabled workouts', async () => {
  const family = await createTestFamily(backend);
  const { body: workout } = await family.teen.post(
    '/workouts',
    createWorkoutInput(),
  );
  await setLimits(family, { disabled: ['workouts'] });

  const response = await family.teen.post('/posts', {
    id: randomUUID(),
    workoutId: workout.id,
    visibility: 'all',
  });

  expect(response.body.code).toBe('feature_disabled');
});

test("omits friends' workout posts from the feed when a parent has disabled workouts", async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['workouts'] });
  const friend = await createTestFriend(backend, teen);
  const snapPost = await createTestPost(friend);
  await createTestWorkoutPost(friend);

  expect(await listIds(teen, '/feed')).toEqual([snapPost.id]);
});

test("refuses a friend's route when a parent has disabled workouts", async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['workouts'] });
  const post = await createTestWorkoutPost(
    await createTestFriend(backend, teen),
  );

  const response = await teen.get(`/workouts/${post.workoutId}`);

  expect(response.body.code).toBe('feature_disabled');
});

test('lists a workout whose start PostgreSQL rounds past the last accepted year', async () => {
  const [author, friend] = await createFriendPair(backend);
  const time = '2199-12-31T23:59:59.9999Z';

  const post = await createTestWorkoutPost(author, {
    workout: { start: time, end: time },
  });

  expect(await listIds(friend, '/feed')).toEqual([post.id]);
});
