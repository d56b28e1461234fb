import { addTestSnap, createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import { createTestGroup } from '@sameroll/dev/testing/testChats';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendPair,
  createTestFriend,
  createTestFriends,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { describe, expect, test } from 'vitest';

import { setAccountStatus } from '../services/moderation';

const backend = await setUpTestBackend();

describe.each([
  ['albums', createTestAlbum],
  ['chats', createTestGroup],
])('in /%s', (collection, createResource) => {
  async function setUpMembers() {
    const owner = await createTestUser(backend);
    const [member, otherMember] = await createTestFriends(backend, owner, 2);
    const { id } = await createResource(owner, [member, otherMember]);
    return { owner, member, otherMember, url: `/${collection}/${id}` };
  }

  test('counts hidden members for the owner', async () => {
    const { owner, member, url } = await setUpMembers();

    await member.put(`/blocks/${owner.id}`);

    expect((await owner.get(url)).body.hiddenMemberCount).toBe(1);
  });

  test('counts no hidden members for anyone else', async () => {
    const { member, otherMember, url } = await setUpMembers();

    await member.put(`/blocks/${otherMember.id}`);

    expect((await otherMember.get(url)).body.hiddenMemberCount).toBe(0);
  });

  test('omits the id of a hidden owner', async () => {
    const { owner, member, url } = await setUpMembers();

    await owner.put(`/blocks/${member.id}`);

    expect((await member.get(url)).body.ownerId).toBeNull();
  });

  test('removes the hidden members and no others', async () => {
    const { owner, member, otherMember, url } = await setUpMembers();
    await owner.put(`/blocks/${member.id}`);

    await owner.delete(`${url}/hidden-members`);

    expect((await member.get(url)).status).toBe(404);
    expect((await otherMember.get(url)).status).toBe(200);
  });

  test('lets only the owner remove hidden members', async () => {
    const { owner, member, url } = await setUpMembers();
    await member.put(`/blocks/${owner.id}`);

    const response = await member.delete(`${url}/hidden-members`);

    expect(response.body.code).toBe('owner_required');
  });

  test('does not confirm a hidden member through an invitation', async () => {
    const { owner, member, url } = await setUpMembers();
    await member.put(`/blocks/${owner.id}`);

    const response = await owner.post(`${url}/members`, {
      memberIds: [member.id],
    });

    expect(response.body.code).toBe('not_friends');
  });

  test('skips a suspended member when ownership passes', async () => {
    const [owner, member] = await createFriendPair(backend);
    const url = `/${collection}/${(await createResource(owner, [member])).id}`;
    const newMember = await createTestFriend(backend, owner);
    await owner.post(`${url}/members`, { memberIds: [newMember.id] });
    await setAccountStatus(backend, member.profile.username, 'suspended');

    await owner.delete(`${url}/members/${owner.id}`);

    expect((await newMember.get(url)).body.ownerId).toBe(newMember.id);
  });
});

test("sends no album event for a hidden member's snap", async () => {
  const [owner, member] = await createFriendPair(backend);
  const album = await createTestAlbum(owner, [member]);
  await owner.put(`/blocks/${member.id}`);
  const socket = await openTestSocket(backend, member);
  await socket.drainEvents();

  await addTestSnap(owner, album.id);

  expect(await socket.drainEvents()).toEqual([]);
});

test("omits a hidden user from a post's audienceIds", async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [friend.id],
  });

  await friend.put(`/blocks/${author.id}`);

  expect((await author.get(`/posts/${post.id}`)).body.audienceIds).toEqual([]);
});
