import { randomUUID } from 'node:crypto';

import {
  addTestSnap,
  createTestAlbum,
  setUpAlbum,
} from '@sameroll/dev/testing/testAlbums';
import { listIds } from '@sameroll/dev/testing/testClient';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendPair,
  createTestFriend,
  createTestFriends,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

function buildInput(invitees = []) {
  return {
    id: randomUUID(),
    name: 'Road trip',
    memberIds: invitees.map(invitee => invitee.id),
  };
}

test('lists a new album for its invitee, with the owner first', async () => {
  const { owner, member } = await setUpAlbum(backend);

  expect((await member.get('/albums')).body.items).toMatchObject([
    {
      name: 'Road trip',
      ownerId: owner.id,
      memberIds: [owner.id, member.id],
      snapCount: 0,
    },
  ]);
});

test('returns the stored album when creation is repeated', async () => {
  const [owner, friend] = await createFriendPair(backend);
  const input = buildInput([friend]);

  const [first, second] = await Promise.all([
    owner.post('/albums', input),
    owner.post('/albums', input),
  ]);

  expect(second.body).toEqual(first.body);
  expect(await listIds(owner, '/albums')).toEqual([input.id]);
});

test("refuses the id of another user's album", async () => {
  const { member, album } = await setUpAlbum(backend);

  const response = await member.post('/albums', {
    ...buildInput(),
    id: album.id,
  });

  expect(response.body.code).toBe('id_conflict');
});

test('counts a repeated invitee and the owner once', async () => {
  const [owner, friend] = await createFriendPair(backend);

  const album = await createTestAlbum(owner, [friend, friend, owner]);

  expect(album.memberIds).toEqual([owner.id, friend.id]);
});

test.each([
  ['blank', '  '],
  ['61 characters', 'x'.repeat(61)],
  ['NUL', 'a\0'],
])('refuses a name that is %s', async (_description, name) => {
  const owner = await createTestUser(backend);

  const response = await owner.post('/albums', { ...buildInput(), name });

  expect(response.body.code).toBe('validation_failed');
});

test('creates no album with seven invitees', async () => {
  const owner = await createTestUser(backend);
  const friends = await createTestFriends(backend, owner, 7);

  const response = await owner.post('/albums', buildInput(friends));

  expect(response.body.code).toBe('album_full');
  expect(await listIds(owner, '/albums')).toEqual([]);
});

test('accepts six of ten concurrent invitations', async () => {
  const owner = await createTestUser(backend);
  const friends = await createTestFriends(backend, owner, 10);
  const { id } = await createTestAlbum(owner);

  const responses = await Promise.all(
    friends.map(friend => owner.put(`/albums/${id}/members/${friend.id}`)),
  );

  expect(
    responses.filter(({ body }) => body.code === 'album_full'),
  ).toHaveLength(4);
  expect((await owner.get(`/albums/${id}`)).body.members).toHaveLength(7);
});

test('adds nobody when several invitees do not all fit', async () => {
  const { owner, albumUrl } = await setUpAlbum(backend);
  const { memberIds } = buildInput(await createTestFriends(backend, owner, 6));

  const response = await owner.post(`${albumUrl}/members`, { memberIds });

  expect(response.body.code).toBe('album_full');
  expect((await owner.get(albumUrl)).body.members).toHaveLength(2);
});

test('accepts a repeated invitation to a full album', async () => {
  const owner = await createTestUser(backend);
  const friends = await createTestFriends(backend, owner, 6);
  const { id } = await createTestAlbum(owner, friends);

  const response = await owner.put(`/albums/${id}/members/${friends[0].id}`);

  expect(response.status).toBe(204);
});

test('refuses to invite a user who is not a friend', async () => {
  const { owner, albumUrl } = await setUpAlbum(backend);
  const otherUser = await createTestUser(backend);

  const response = await owner.put(`${albumUrl}/members/${otherUser.id}`);

  expect(response.body.code).toBe('not_friends');
});

const OWNER_REQUESTS = [
  ['put', `/members/${randomUUID()}`],
  ['delete', `/members/${randomUUID()}`],
  ['patch', ''],
  ['delete', ''],
];

test.each(OWNER_REQUESTS)(
  'refuses owner request %# (%s) from a member',
  async (method, path) => {
    const { member, albumUrl } = await setUpAlbum(backend);

    const response = await member[method](albumUrl + path, { name: 'Mine' });

    expect(response.body.code).toBe('owner_required');
  },
);

test.each([
  ...OWNER_REQUESTS,
  ['get', ''],
  ['get', '/snaps'],
  ['put', `/snaps/${randomUUID()}`],
  ['delete', `/snaps/${randomUUID()}`],
])(
  'answers request %# (%s) from a non-member with not_found',
  async (method, path) => {
    const { owner, albumUrl } = await setUpAlbum(backend);
    const friend = await createTestFriend(backend, owner);

    const response = await friend[method](albumUrl + path, { name: 'Mine' });

    expect(response.body.code).toBe('not_found');
  },
);

test('renames the album for every member', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);

  await owner.patch(albumUrl, { name: ' The  long way ' });

  expect((await member.get(albumUrl)).body.name).toBe('The long way');
});

test('deletes the album for every member', async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  await addTestSnap(member, album.id);

  await owner.delete(albumUrl);

  expect(await listIds(member, '/albums')).toEqual([]);
});

test('passes the album to the longest-standing member when the owner leaves', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);
  const newMember = await createTestFriend(backend, owner);
  await owner.put(`${albumUrl}/members/${newMember.id}`);

  await owner.delete(`${albumUrl}/members/${owner.id}`);

  expect((await newMember.get(albumUrl)).body.ownerId).toBe(member.id);
});

test('deletes the album when its last member leaves', async () => {
  const owner = await createTestUser(backend);
  const { id } = await createTestAlbum(owner);

  await owner.delete(`/albums/${id}/members/${owner.id}`);

  expect(await backend.db('albums').where({ id })).toEqual([]);
});

test('sends album.changed to a member who is removed', async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const socket = await openTestSocket(backend, member);

  await owner.delete(`${albumUrl}/members/${member.id}`);

  expect((await socket.waitForEvent('album.changed')).payload).toEqual({
    albumId: album.id,
  });
});

test('lists the album with the newest snap first', async () => {
  const { owner, album } = await setUpAlbum(backend);
  const newerAlbum = await createTestAlbum(owner);

  await addTestSnap(owner, album.id);

  expect(await listIds(owner, '/albums')).toEqual([album.id, newerAlbum.id]);
});
