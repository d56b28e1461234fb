import { createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import { createTestGroup } from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import { requestGuessGame } from '@sameroll/dev/testing/testGames';
import { sendTestInstant } from '@sameroll/dev/testing/testInstants';
import { uploadTestImage } from '@sameroll/dev/testing/testMedia';
import {
  createLinkCode,
  createTestFamily,
  createTestTeen,
  reportUsage,
} from '@sameroll/dev/testing/testParents';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import { setUpStreak } from '@sameroll/dev/testing/testStreaks';
import {
  createFriendship,
  createTestUser,
  type TestUser,
} from '@sameroll/dev/testing/testUser';
import { createWorkoutInput } from '@sameroll/dev/testing/testWorkouts';

const USER_COUNT = 16;
const GROUP_SIZE = 4;
// Spreads the expiry of the Instants and the games over the first part of a run.
const DUE_INTERVAL_SECONDS = 2;

/** Users in a ring. Each has a group, an album and DMs with the next three, and Instants and a game that are about to expire. */
export async function createCommunity(backend: TestBackend) {
  const users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createTestUser(backend)),
  );
  const listNextUsers = (index: number): TestUser[] =>
    [...users, ...users].slice(index + 1, index + GROUP_SIZE);

  for (const [index, user] of users.entries()) {
    for (const friend of listNextUsers(index)) {
      await createFriendship(user, friend);
    }
  }
  const posts = await Promise.all(users.map(user => createTestPost(user)));
  for (const [index, user] of users.entries()) {
    const friends = listNextUsers(index);
    const seconds = index * DUE_INTERVAL_SECONDS;
    await createTestAlbum(user, friends);
    const group = await createTestGroup(user, friends);
    backend.clock.advanceTime({ days: -1, seconds });
    await requireSuccess(requestGuessGame(user, group.id));
    backend.clock.advanceTime({ days: -6 });
    await Promise.all(friends.map(friend => sendTestInstant(user, friend)));
    backend.clock.resetTime();
  }
  return { users, posts };
}

/** Rows of other users, old enough that each of the remaining scheduled tasks has to remove one. */
export async function createOverdueRows(backend: TestBackend): Promise<void> {
  backend.clock.advanceTime({ days: -100 });
  const { user } = await setUpStreak(
    backend,
    3,
    backend.clock.getCurrentTime(),
  );
  await createTestSnap(user);
  await uploadTestImage(user, { purpose: 'instant' });
  await requireSuccess(user.post('/workouts', createWorkoutInput()));
  await createLinkCode(await createTestTeen(backend));
  await reportUsage(backend, (await createTestFamily(backend)).teen, 5);
  backend.clock.advanceTime({ years: -5 });
  await createTestFamily(backend);
  backend.clock.resetTime();
}
