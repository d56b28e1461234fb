import { addTestSnap, createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import { openDm, sendSnap, sendText } from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import {
  requestGuessGame,
  requestTicTacToe,
  setUpGroupOfFriends,
} from '@sameroll/dev/testing/testGames';
import { sendTestInstant } from '@sameroll/dev/testing/testInstants';
import { createTestTeen, linkParent } from '@sameroll/dev/testing/testParents';
import { requestPoll } from '@sameroll/dev/testing/testPolls';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { countQueries } from '@sameroll/dev/testing/testQueries';
import {
  createTestBoost,
  createTestComment,
} from '@sameroll/dev/testing/testReactions';
import {
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { createTestWorkoutPost } from '@sameroll/dev/testing/testWorkouts';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const {
  owner: user,
  member: friend,
  chat: group,
} = await setUpGroupOfFriends(backend);
const dm = await openDm(user, friend);
const album = await createTestAlbum(user, [friend]);
const post = await createTestPost(user);

const URL_BY_LIST_NAME = {
  'feed posts': '/feed',
  'journal posts': '/journal',
  comments: `/posts/${post.id}/comments`,
  albums: '/albums',
  'album snaps': `/albums/${album.id}/snaps`,
  chats: '/chats',
  'DM messages': `/chats/${dm.id}/messages`,
  'group messages': `/chats/${group.id}/messages`,
  'message changes': `/chats/${group.id}/changes?afterRevision=0`,
  notifications: '/notifications',
  friends: '/friends',
  streaks: '/streaks',
  'friend requests': '/friend-requests',
  blocks: '/blocks',
  'search results': '/users?username=user_',
  'parent links': '/parent-links',
};

async function addPosts() {
  await createTestPost(user);
  await createTestBoost(user, (await createTestPost(friend)).id);
  await createTestWorkoutPost(friend);
  await createTestComment(friend, post.id);
}

async function addAlbumsAndMessages() {
  await createTestAlbum(friend, [user]);
  await sendSnap(friend, group.id, (await addTestSnap(friend, album.id)).id);
  await sendText(friend, group.id);
  await requireSuccess(requestPoll(friend, group.id));
  await requireSuccess(requestTicTacToe(friend, group.id, user.id));
  await requireSuccess(requestGuessGame(friend, group.id));
  await sendTestInstant(friend, user);
}

async function addRelationships() {
  const newFriend = await createTestFriend(backend, user);
  await sendTestInstant(user, newFriend);
  await sendTestInstant(newFriend, user);
  const teen = await createTestTeen(backend);
  await linkParent({ teen, parent: user });
  await requireSuccess(teen.post('/friend-requests', { userId: user.id }));
  const stranger = await createTestUser(backend);
  await requireSuccess(user.put(`/blocks/${stranger.id}`));
}

/** Adds one item of every kind to every list, then reads them all. */
async function extendAndMeasureLists() {
  await addPosts();
  await addAlbumsAndMessages();
  await addRelationships();
  const countsByListName = new Map();
  for (const [listName, url] of Object.entries(URL_BY_LIST_NAME)) {
    countsByListName.set(listName, {
      itemCount: (await requireSuccess(user.get(url))).items.length,
      queryCount: await countQueries(backend, user, url),
    });
  }
  return countsByListName;
}

const shortLists = await extendAndMeasureLists();
const longLists = await extendAndMeasureLists();

test.each(Object.keys(URL_BY_LIST_NAME))(
  'runs no more queries for a longer page of %s',
  listName => {
    const shortList = shortLists.get(listName);
    const longList = longLists.get(listName);

    expect(longList.itemCount).toBeGreaterThan(shortList.itemCount);
    expect(longList.queryCount).toBe(shortList.queryCount);
  },
);
