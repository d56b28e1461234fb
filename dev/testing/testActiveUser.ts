import { hashPhoneNumber } from '@sameroll/contracts/phone';

import { addTestSnap, createTestAlbum } from './testAlbums';
import type { InjectableBackend } from './testBackend';
import { createTestGroup, openDm, sendSnap, sendText } from './testChats';
import { requireSuccess } from './testClient';
import {
  requestGuess,
  requestGuessGame,
  requestMove,
  requestTicTacToe,
} from './testGames';
import { sendTestInstant } from './testInstants';
import { uploadTestImage } from './testMedia';
import { createTestFamily, reportUsage } from './testParents';
import { requestPoll, requestVote } from './testPolls';
import { createTestPost } from './testPosts';
import { createTestBoost, createTestComment } from './testReactions';
import { createTestReport } from './testReports';
import { createTestFriend, createTestUser, type TestUser } from './testUser';
import { createTestWorkoutPost } from './testWorkouts';

async function playGroupGames(
  starter: TestUser,
  friend: TestUser,
  chatId: string,
) {
  const question = starter.profile.username;
  const poll = await requireSuccess(requestPoll(starter, chatId, { question }));
  await requireSuccess(requestVote(friend, poll.id, 0));
  const ticTacToe = await requireSuccess(
    requestTicTacToe(starter, chatId, friend.id),
  );
  await requireSuccess(requestMove(friend, ticTacToe.id, 0, 4));
  await createTestPost(starter);
  await createTestPost(friend);
  const guessGame = await requireSuccess(requestGuessGame(starter, chatId));
  await requireSuccess(requestGuess(starter, guessGame.id, friend.id));
}

/** Does everything that one friend can do to another. Each text is the actor's username. */
async function interactWithFriend(actor: TestUser, friend: TestUser) {
  const text = actor.profile.username;
  await requireSuccess(actor.put(`/best-friends/${friend.id}`));
  await createTestWorkoutPost(actor);
  const post = await createTestPost(actor, {
    caption: text,
    visibility: 'custom',
    audienceIds: [friend.id],
  });
  await createTestBoost(friend, post.id);
  await createTestComment(friend, post.id, friend.profile.username);
  await createTestReport(friend, 'post', post.id);

  const album = await createTestAlbum(actor, [friend]);
  const snap = await addTestSnap(actor, album.id);
  const group = await createTestGroup(actor, [friend]);
  for (const chat of [await openDm(actor, friend), group]) {
    await sendText(actor, chat.id, text);
    await sendSnap(actor, chat.id, snap.id);
  }
  await sendTestInstant(actor, friend);
  await playGroupGames(actor, friend, group.id);
}

/** A teen who has used every feature, and a friend who has done the same in return. */
export async function createActiveUser(backend: InjectableBackend) {
  const { teen: user } = await createTestFamily(backend);
  const friend = await createTestFriend(backend, user);
  await interactWithFriend(user, friend);
  await interactWithFriend(friend, user);

  const { inviteCode } = (await createTestUser(backend)).profile;
  await requireSuccess(user.post('/friend-requests', { inviteCode }));
  const blockedUser = await createTestUser(backend);
  await requireSuccess(user.put(`/blocks/${blockedUser.id}`));
  await requireSuccess(
    user.post('/contacts/matches', {
      phoneHashes: [hashPhoneNumber('+12025550199')],
    }),
  );
  await reportUsage(backend, user, 5);
  await uploadTestImage(user);
  return { user, friend };
}
