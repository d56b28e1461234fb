import { listIds } from '@sameroll/dev/testing/testClient';
import {
  createFriendPair,
  createFriendship,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

function createUnrelatedUsers() {
  return Promise.all([createTestUser(backend), createTestUser(backend)]);
}

async function createPendingRequest() {
  const [sender, recipient] = await createUnrelatedUsers();
  await sender.post('/friend-requests', { userId: recipient.id });
  return { sender, recipient };
}

test('lists a request as outgoing for its sender and incoming for its recipient', async () => {
  const { sender, recipient } = await createPendingRequest();

  expect((await sender.get('/friend-requests')).body.items).toMatchObject([
    { direction: 'outgoing', user: { id: recipient.id } },
  ]);
  expect((await recipient.get('/friend-requests')).body.items).toMatchObject([
    { direction: 'incoming', user: { id: sender.id } },
  ]);
});

test('makes both users friends when the request is accepted', async () => {
  const { sender, recipient } = await createPendingRequest();

  await recipient.post(`/friend-requests/${sender.id}/accept`);

  expect(await listIds(sender, '/friends')).toEqual([recipient.id]);
  expect(await listIds(recipient, '/friends')).toEqual([sender.id]);
});

test('returns 404 when a sender accepts their own request', async () => {
  const { sender, recipient } = await createPendingRequest();

  expect(
    (await sender.post(`/friend-requests/${recipient.id}/accept`)).status,
  ).toBe(404);
});

test('returns 404 when a declined request is accepted', async () => {
  const { sender, recipient } = await createPendingRequest();

  await recipient.delete(`/friend-requests/${sender.id}`);

  expect(
    (await recipient.post(`/friend-requests/${sender.id}/accept`)).status,
  ).toBe(404);
});

test('accepts requests that cross concurrently', async () => {
  const [user, otherUser] = await createUnrelatedUsers();

  await Promise.all([
    user.post('/friend-requests', { userId: otherUser.id }),
    otherUser.post('/friend-requests', { userId: user.id }),
  ]);

  expect(await listIds(user, '/friends')).toEqual([otherUser.id]);
});

test('sends a request for an invite code typed in lowercase with a dash', async () => {
  const [user, otherUser] = await createUnrelatedUsers();
  const inviteCode = otherUser.profile.inviteCode
    .toLowerCase()
    .replace(/^.{4}/, ' $&-');

  const { body } = await user.post('/friend-requests', { inviteCode });

  expect(body).toMatchObject({ status: 'pending', user: { id: otherUser.id } });
});

test("refuses the user's own invite code", async () => {
  const user = await createTestUser(backend);

  const { body } = await user.post('/friend-requests', {
    inviteCode: user.profile.inviteCode,
  });

  expect(body.code).toBe('self_not_allowed');
});

test('shows a Best Friend entry only to its owner', async () => {
  const [user, friend] = await createFriendPair(backend);

  await user.put(`/best-friends/${friend.id}`);

  expect((await user.get('/friends')).body.items[0].isBestFriend).toBe(true);
  expect((await friend.get('/friends')).body.items[0].isBestFriend).toBe(false);
});

test('refuses a Best Friend who is not a friend', async () => {
  const [user, otherUser] = await createUnrelatedUsers();

  expect((await user.put(`/best-friends/${otherUser.id}`)).status).toBe(404);
});

test('does not restore a Best Friend entry when the users become friends again', async () => {
  const [user, friend] = await createFriendPair(backend);
  await user.put(`/best-friends/${friend.id}`);

  await friend.delete(`/friends/${user.id}`);
  await createFriendship(user, friend);

  expect((await user.get('/friends')).body.items[0].isBestFriend).toBe(false);
});

test('does not restore the friendship after a block is removed', async () => {
  const [user, friend] = await createFriendPair(backend);

  await user.put(`/blocks/${friend.id}`);
  await user.delete(`/blocks/${friend.id}`);

  expect(await listIds(friend, '/friends')).toEqual([]);
});

test('returns 404 for a request in either direction of a block', async () => {
  const [blocker, blockedUser] = await createUnrelatedUsers();

  await blocker.put(`/blocks/${blockedUser.id}`);

  expect(
    (await blockedUser.post('/friend-requests', { userId: blocker.id })).status,
  ).toBe(404);
  expect(
    (await blocker.post('/friend-requests', { userId: blockedUser.id })).status,
  ).toBe(404);
});

test('lets only the blocker remove a block', async () => {
  const [blocker, blockedUser] = await createUnrelatedUsers();
  await blocker.put(`/blocks/${blockedUser.id}`);

  await blockedUser.delete(`/blocks/${blocker.id}`);

  expect(await listIds(blocker, '/blocks')).toEqual([blockedUser.id]);
});

test('leaves no friendship when an accept races a block', async () => {
  const { sender, recipient } = await createPendingRequest();

  await Promise.all([
    recipient.post(`/friend-requests/${sender.id}/accept`),
    sender.put(`/blocks/${recipient.id}`),
  ]);

  expect(await backend.db('friendships').where({ user_id: sender.id })).toEqual(
    [],
  );
});
