import { readdir } from 'node:fs/promises';

import { createActiveUser } from '@sameroll/dev/testing/testActiveUser';
import { createTestAlbum, setUpAlbum } from '@sameroll/dev/testing/testAlbums';
import { fetchChat, setUpGroup } from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createAdditionalSession,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { purgeAccount } from '../services/accounts';

const backend = await setUpTestBackend();

/** The tables in which any column of any row contains text. */
async function findTablesContaining(text) {
  const tables = await backend
    .db('pg_tables')
    .whereIn('schemaname', ['public', 'graphile_worker']);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const rows = await backend
      .db({ entry: `${schemaname}.${tablename}` })
      .whereRaw('strpos(entry::text, ?) > 0', [text]);
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

/** Every list that viewer's app can show, as one text. */
async function readAllLists(viewer) {
  const urls = [
    ...['/feed', '/journal', '/friends', '/notifications', '/chats', '/albums'],
    ...(await listIds(viewer, '/journal')).map(id => `/posts/${id}/comments`),
    ...(await listIds(viewer, '/chats')).map(id => `/chats/${id}/messages`),
    ...(await listIds(viewer, '/albums')).map(id => `/albums/${id}/snaps`),
  ];
  const responses = await Promise.all(urls.map(url => viewer.get(url)));
  return JSON.stringify(responses.map(response => response.body));
}

async function deleteAndPurge(user) {
  await user.delete('/account');
  await runQueuedJobs(backend);
}

test('revokes every session at once', async () => {
  const user = await createTestUser(backend);
  const otherDevice = await createAdditionalSession(backend, user);

  await user.delete('/account');

  expect((await otherDevice.get('/profile')).status).toBe(401);
});

test('hides the account and its content before the purge runs', async () => {
  const { user, friend } = await createActiveUser(backend);
  expect(await readAllLists(friend)).toContain(user.profile.username);

  await user.delete('/account');

  expect(await readAllLists(friend)).not.toContain(user.profile.username);
});

test('frees the address before the purge runs', async () => {
  const user = await createTestUser(backend);
  await user.delete('/account');

  const newUser = await createTestUser(backend, user.address);
  await runQueuedJobs(backend);

  expect(newUser.id).not.toBe(user.id);
  expect((await newUser.get('/profile')).status).toBe(200);
});

test('tells a group member who is not a friend to reload', async () => {
  const { member, otherMember } = await setUpGroup(backend);
  const socket = await openTestSocket(backend, otherMember);

  await member.delete('/account');

  expect(await socket.drainEvents('friends.changed')).toHaveLength(1);
});

test('leaves no row that refers to an account that used every feature', async () => {
  const { user } = await createActiveUser(backend);
  expect((await findTablesContaining(user.id)).length).toBeGreaterThan(25);

  await deleteAndPurge(user);

  expect(await findTablesContaining(user.id)).toEqual([]);
  expect(await findTablesContaining(user.profile.username)).toEqual([]);
});

test('leaves no file of an account that used every feature', async () => {
  const { user } = await createActiveUser(backend);
  const mediaKeys = await backend
    .db('media')
    .where({ owner_id: user.id })
    .pluck('key');

  await deleteAndPurge(user);

  const paths = await readdir(backend.config.MEDIA_DIRECTORY, {
    recursive: true,
  });
  expect(mediaKeys).not.toEqual([]);
  expect(
    paths.filter(path => mediaKeys.some(key => path.includes(key))),
  ).toEqual([]);
});

test("keeps a friend's posts", async () => {
  const { user, friend } = await createActiveUser(backend);
  const postIds = await listIds(friend, '/journal');

  await deleteAndPurge(user);

  expect(await listIds(friend, '/journal')).toEqual(postIds);
});

test('passes an album to its longest-standing member', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);
  const newMember = await createTestFriend(backend, owner);
  backend.clock.advanceTime({ minutes: 1 });
  await owner.put(`${albumUrl}/members/${newMember.id}`);

  await deleteAndPurge(owner);

  expect((await newMember.get(albumUrl)).body.ownerId).toBe(member.id);
});

test('deletes an album that has no other member', async () => {
  const owner = await createTestUser(backend);
  const { id } = await createTestAlbum(owner);

  await deleteAndPurge(owner);

  expect(await findTablesContaining(id)).toEqual([]);
});

test('passes a group to a remaining member', async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);
  await otherMember.delete('/account');

  await deleteAndPurge(owner);

  expect((await fetchChat(member, chat.id)).ownerId).toBe(member.id);
});

test('does nothing when the purge runs a second time', async () => {
  const user = await createTestUser(backend);
  await deleteAndPurge(user);

  await expect(purgeAccount(backend, user.id)).resolves.toBeUndefined();
});
