import { sendText, setUpGroup } from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import { createTestFamily, lockTeen } from '@sameroll/dev/testing/testParents';
import {
  createPostWithViewers,
  createTestComment,
} from '@sameroll/dev/testing/testReactions';
import { buildReportInput } from '@sameroll/dev/testing/testReports';
import {
  createFriendPair,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function sendReport(reporter, kind, targetId) {
  return (await reporter.post('/reports', buildReportInput(kind, targetId)))
    .status;
}

async function createReportablePost() {
  const { author, friend, post } = await createPostWithViewers(backend);
  const comment = await createTestComment(author, post.id);
  const targetIds = { post: post.id, comment: comment.id, snap: post.snapId };
  return { author, friend, targetIds };
}

test.each(['post', 'comment', 'snap'])(
  'accepts a report of a %s from a viewer',
  async kind => {
    const { friend, targetIds } = await createReportablePost();

    expect(await sendReport(friend, kind, targetIds[kind])).toBe(204);
  },
);

test.each(['post', 'comment', 'snap'])(
  'returns 404 when a stranger reports a %s',
  async kind => {
    const { targetIds } = await createReportablePost();
    const stranger = await createTestUser(backend);

    expect(await sendReport(stranger, kind, targetIds[kind])).toBe(404);
  },
);

test("returns 400 for the reporter's own post", async () => {
  const { author, targetIds } = await createReportablePost();

  expect(await sendReport(author, 'post', targetIds.post)).toBe(400);
});

test('returns 404 for a message from before the reporter joined', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const message = await sendText(owner, chat.id);
  const newMember = await createTestFriend(backend, owner);
  await requireSuccess(
    owner.post(`/chats/${chat.id}/members`, { memberIds: [newMember.id] }),
  );

  expect(await sendReport(member, 'message', message.id)).toBe(204);
  expect(await sendReport(newMember, 'message', message.id)).toBe(404);
});

test('lets the blocker, but not the blocked user, report the other', async () => {
  const [blocker, blocked] = await createFriendPair(backend);
  await blocker.put(`/blocks/${blocked.id}`);

  expect(await sendReport(blocker, 'user', blocked.id)).toBe(204);
  expect(await sendReport(blocked, 'user', blocker.id)).toBe(404);
});

test('stores one report when its request is repeated', async () => {
  const [reporter, friend] = await createFriendPair(backend);
  const input = buildReportInput('user', friend.id);

  const responses = await Promise.all(
    [1, 2].map(() => reporter.post('/reports', input)),
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(
    await backend.db('reports').where({ reporter_id: reporter.id }),
  ).toHaveLength(1);
});

test('accepts a report from a locked teen', async () => {
  const family = await createTestFamily(backend);
  const friend = await createTestFriend(backend, family.teen);
  await lockTeen(backend, family);

  expect(await sendReport(family.teen, 'user', friend.id)).toBe(204);
});
