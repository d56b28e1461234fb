import { randomUUID } from 'node:crypto';

import { addTestSnap, createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import { createTestGroup, sendText } from '@sameroll/dev/testing/testChats';
import { listIds, requireSuccess } from '@sameroll/dev/testing/testClient';
import { sendTestInstant } from '@sameroll/dev/testing/testInstants';
import { createTestFamily } from '@sameroll/dev/testing/testParents';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestComment } from '@sameroll/dev/testing/testReactions';
import { fillRouteParams, listRoutes } from '@sameroll/dev/testing/testRoutes';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendship,
  createTestFriend,
} from '@sameroll/dev/testing/testUser';
import { createTestWorkoutPost } from '@sameroll/dev/testing/testWorkouts';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

/** Every caption, comment, message and name around the teen. */
const PRIVATE_TEXT = 'private-to-the-teen';

// They return no body, and would end the session or hide the teen for the remaining tests.
const SKIPPED_ROUTES = [
  'DELETE /account',
  'DELETE /parent-links/:userId',
  'POST /auth/logout',
  'POST /auth/logout-all',
  'PUT /blocks/:userId',
];

/** Returns the id of each kind of content, by the name of its route parameter. */
async function createContent(teen) {
  const friend = await createTestFriend(backend, teen, {
    displayName: PRIVATE_TEXT,
  });
  const post = await createTestPost(teen, { caption: PRIVATE_TEXT });
  await createTestPost(friend, { caption: PRIVATE_TEXT });
  const album = await createTestAlbum(teen, [friend], PRIVATE_TEXT);
  const chat = await createTestGroup(teen, [friend], PRIVATE_TEXT);
  const [pollId, gameId] = [randomUUID(), randomUUID()];
  await requireSuccess(
    teen.post(`/chats/${chat.id}/polls`, {
      id: pollId,
      question: PRIVATE_TEXT,
      options: ['Yes', 'No'],
    }),
  );
  await requireSuccess(
    teen.post(`/chats/${chat.id}/games`, { id: gameId, type: 'guess' }),
  );
  return {
    postId: post.id,
    mediaKey: post.snap.mediaKey,
    commentId: (await createTestComment(friend, post.id, PRIVATE_TEXT)).id,
    workoutId: (await createTestWorkoutPost(teen)).workout.id,
    albumId: album.id,
    snapId: (await addTestSnap(teen, album.id)).id,
    chatId: chat.id,
    messageId: (await sendText(teen, chat.id, PRIVATE_TEXT)).id,
    instantId: (await sendTestInstant(friend, teen)).id,
    pollId,
    gameId,
  };
}

const { teen, parent } = await createTestFamily(backend);
const contentIds = await createContent(teen);
const routes = (await listRoutes(backend)).filter(
  route => !SKIPPED_ROUTES.includes(route.name),
);
const contentRoutes = routes.filter(({ url }) =>
  Object.keys(contentIds).some(paramName => url.includes(`:${paramName}`)),
);

/** Valid bodies, so that each request reaches its access check. */
const BODY_BY_ROUTE = {
  'PATCH /albums/:albumId': { name: 'Renamed' },
  'PATCH /chats/:chatId': { name: 'Renamed' },
  'PATCH /posts/:postId': { visibility: 'all' },
  'POST /albums/:albumId/members': { memberIds: [parent.id] },
  'POST /chats/:chatId/games': { id: randomUUID(), type: 'guess' },
  'POST /chats/:chatId/members': { memberIds: [parent.id] },
  'POST /chats/:chatId/messages': {
    id: contentIds.messageId,
    kind: 'text',
    body: { text: 'Hello' },
  },
  'POST /chats/:chatId/polls': {
    id: contentIds.pollId,
    question: 'Dinner?',
    options: ['Yes', 'No'],
  },
  'POST /games/:gameId/moves': { moveIndex: 0, cellIndex: 0 },
  'POST /instants/:instantId/open': { attemptId: randomUUID() },
  'POST /posts/:postId/comments': { id: contentIds.commentId, body: 'Hello' },
  'PUT /chats/:chatId/read-marker': { sequenceNumber: 1 },
  'PUT /games/:gameId/guess': { guessedUserId: teen.id },
  'PUT /polls/:pollId/vote': { optionIndex: 0 },
  // A repeated id returns the stored result, which must happen for its creator only.
  'POST /albums': { id: contentIds.albumId, name: 'Copy', memberIds: [] },
  'POST /chats': {
    id: contentIds.chatId,
    kind: 'group',
    name: 'Copy',
    memberIds: [teen.id],
  },
  'POST /posts': {
    id: contentIds.postId,
    snapId: contentIds.snapId,
    visibility: 'all',
  },
};

const QUERY_BY_ROUTE = {
  'GET /chats/:chatId/changes': '?afterRevision=0',
  'GET /users': `?username=${teen.profile.username}`,
};

function callRoute(user, { name, method, url }) {
  const params = { ...contentIds, userId: teen.id, emoji: '🔥' };
  const path = fillRouteParams(url, params) + (QUERY_BY_ROUTE[name] ?? '');
  return user[method](path, BODY_BY_ROUTE[name]);
}

test.each(contentRoutes.filter(route => route.method === 'get'))(
  'serves the content to the teen from $name',
  async route => {
    expect((await callRoute(teen, route)).status).toBe(200);
  },
);

test.each(contentRoutes.filter(route => route.method !== 'delete'))(
  "answers 404 to the parent for the teen's content at $name",
  async route => {
    expect((await callRoute(parent, route)).status).toBe(404);
  },
);

test.each(routes.filter(route => !contentRoutes.includes(route)))(
  "gives the parent none of the teen's texts or ids from $name",
  async route => {
    const { status, body } = await callRoute(parent, route);

    // An error message can repeat an id from the request.
    const secrets = [
      PRIVATE_TEXT,
      ...(status < 300 ? Object.values(contentIds) : []),
    ];
    expect(JSON.stringify(body)).not.toMatch(new RegExp(secrets.join('|')));
  },
);

test("leaves the teen's content unchanged by the parent's DELETE requests", async () => {
  const readAsTeen = () =>
    Promise.all(
      contentRoutes
        .filter(route => route.method === 'get')
        .map(async route => (await callRoute(teen, route)).body),
    );
  const expectedContent = await readAsTeen();

  for (const route of contentRoutes.filter(
    ({ method }) => method === 'delete',
  )) {
    await callRoute(parent, route);
  }

  expect(await readAsTeen()).toEqual(expectedContent);
});

test("puts none of the teen's content in the parent's data export", async () => {
  const files = unzipSync(await requireSuccess(parent.get('/account/export')));

  expect(Object.keys(files).filter(name => name.endsWith('.jpg'))).toEqual([]);
  expect(
    Object.values(files)
      .map(bytes => strFromU8(bytes))
      .join(),
  ).not.toContain(PRIVATE_TEXT);
});

test("sends no event of the teen's activity to the parent's socket", async () => {
  const family = await createTestFamily(backend);
  const socket = await openTestSocket(backend, family.parent);

  await createContent(family.teen);

  expect(await socket.drainEvents()).toEqual([]);
});

test('shows a parent who is also a friend only what any friend sees', async () => {
  const family = await createTestFamily(backend);
  await createFriendship(family.parent, family.teen);
  const sharedPost = await createTestPost(family.teen);
  await createTestPost(family.teen, { visibility: 'best' });

  expect(await listIds(family.parent, '/feed')).toEqual([sharedPost.id]);
});
