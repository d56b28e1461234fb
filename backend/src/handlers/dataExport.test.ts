import { createActiveUser } from '@sameroll/dev/testing/testActiveUser';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import { createTestFamily, lockTeen } from '@sameroll/dev/testing/testParents';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import {
  createTestRoute,
  createTestWorkoutPost,
} from '@sameroll/dev/testing/testWorkouts';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function downloadFiles(user) {
  return unzipSync(await requireSuccess(user.get('/account/export')));
}

function parseFile(bytes) {
  return JSON.parse(strFromU8(bytes));
}

test("contains a post's full-size photo under its local capture date", async () => {
  const user = await createTestUser(backend);
  const { snap } = await createTestPost(user, {
    takenAt: '2026-01-31T21:08:00-08:00',
  });

  const files = await downloadFiles(user);

  const [{ photo }] = parseFile(files['posts.json']);
  expect(photo).toBe(`photos/2026-01-31_${snap.id}.jpg`);
  expect(Buffer.from(files[photo])).toEqual(
    (await user.get(`/media/${snap.mediaKey}?size=full`)).body,
  );
});

test.each(['posts.json', 'comments.json', 'messages.json'])(
  "contains the user's own text and none of a friend's in %s",
  async fileName => {
    const { user, friend } = await createActiveUser(backend);

    const text = strFromU8((await downloadFiles(user))[fileName]);

    expect(text).toContain(user.profile.username);
    expect(text).not.toContain(friend.profile.username);
  },
);

test("contains the user's snaps, and no Instant or photo of a friend", async () => {
  const { user } = await createActiveUser(backend);
  const snaps = await backend.db('snaps').where({ owner_id: user.id });

  const paths = Object.keys(await downloadFiles(user));

  expect(paths.filter(path => path.endsWith('.jpg'))).toHaveLength(
    snaps.length,
  );
});

test('contains a shared workout with its route', async () => {
  const user = await createTestUser(backend);
  const route = createTestRoute(3);
  const post = await createTestWorkoutPost(user, { workout: { route } });

  const files = await downloadFiles(user);

  expect(parseFile(files[`workouts/${post.workoutId}.json`]).route).toEqual(
    route,
  );
});

test('works for a locked teen', async () => {
  const family = await createTestFamily(backend);
  await lockTeen(backend, family);

  const files = await downloadFiles(family.teen);

  expect(parseFile(files['profile.json']).id).toBe(family.teen.id);
});

test('aborts the download instead of omitting a photo that cannot be read', async () => {
  const user = await createTestUser(backend);
  const { snap } = await createTestPost(user);
  await backend.mediaStore.deleteRenditions(snap.mediaKey);

  const download = fetch(`${backend.url}/account/export`, {
    headers: { authorization: `Bearer ${user.token}` },
  }).then(response => response.arrayBuffer());

  await expect(download).rejects.toThrow();
});
