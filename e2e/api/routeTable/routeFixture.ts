import { addTestSnap, createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import { createTestGroup, sendText } from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import {
  requestGuessGame,
  requestTicTacToe,
} from '@sameroll/dev/testing/testGames';
import { sendTestInstant } from '@sameroll/dev/testing/testInstants';
import { createTestFamily } from '@sameroll/dev/testing/testParents';
import { requestPoll } from '@sameroll/dev/testing/testPolls';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestComment } from '@sameroll/dev/testing/testReactions';
import {
  createTestFriend,
  type TestUser,
} from '@sameroll/dev/testing/testUser';
import { createTestWorkoutPost } from '@sameroll/dev/testing/testWorkouts';

/** Every caption, comment, message and name in the content. */
export const PRIVATE_TEXT = 'private-to-friends';

/** contentIds has the id of each kind of content, by the name of its route parameter. */
export async function createContent(backend: TestBackend, user: TestUser) {
  const friend = await createTestFriend(backend, user, {
    displayName: PRIVATE_TEXT,
  });
  const post = await createTestPost(user, { caption: PRIVATE_TEXT });
  await createTestPost(friend, { caption: PRIVATE_TEXT });
  const album = await createTestAlbum(user, [friend], PRIVATE_TEXT);
  const chat = await createTestGroup(user, [friend], PRIVATE_TEXT);
  const poll = await requireSuccess(
    requestPoll(user, chat.id, { question: PRIVATE_TEXT }),
  );
  const contentIds = {
    postId: post.id,
    mediaKey: String(post.snap?.mediaKey),
    commentId: (await createTestComment(friend, post.id, PRIVATE_TEXT)).id,
    workoutId: String((await createTestWorkoutPost(user)).workoutId),
    albumId: album.id,
    snapId: (await addTestSnap(user, album.id)).id,
    chatId: chat.id,
    messageId: (await sendText(user, chat.id, PRIVATE_TEXT)).id,
    instantId: (await sendTestInstant(friend, user)).id,
    pollId: poll.id,
    gameId: (await requireSuccess(requestGuessGame(user, chat.id))).id,
    ticTacToeId: (
      await requireSuccess(requestTicTacToe(friend, chat.id, user.id))
    ).id,
  };
  return { friend, contentIds };
}

/** A teen without limits who has content of every kind, their friend and their parent. */
export async function createRouteFixture(backend: TestBackend) {
  const { teen, parent } = await createTestFamily(backend);
  return { teen, parent, ...(await createContent(backend, teen)) };
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;
