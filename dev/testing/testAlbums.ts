import { randomUUID } from 'node:crypto';

import type { Album, AlbumItem } from '@sameroll/contracts/albums';
import type { Page } from '@sameroll/contracts/common';
import type { Snap } from '@sameroll/contracts/snaps';

import type { InjectableBackend } from './testBackend';
import { requireSuccess, type TestClient } from './testClient';
import { createTestSnap } from './testPosts';
import { createTestFriend, createTestUser, type TestUser } from './testUser';

export function createTestAlbum(
  owner: TestClient,
  invitees: TestUser[] = [],
  name = 'Road trip',
): Promise<Album> {
  const memberIds = invitees.map(invitee => invitee.id);
  return requireSuccess(
    owner.post<Album>('/albums', { id: randomUUID(), name, memberIds }),
  );
}

/** Rosa's album "Road trip" with her friend Maya. */
export async function setUpAlbum(backend: InjectableBackend) {
  const owner = await createTestUser(backend, { displayName: 'Rosa' });
  const member = await createTestFriend(backend, owner, {
    displayName: 'Maya',
  });
  const album = await createTestAlbum(owner, [member]);
  return { owner, member, album, albumUrl: `/albums/${album.id}` };
}

/** Uploads a snap that is in no post, and adds it to the album. */
export async function addTestSnap(
  user: TestClient,
  albumId: string,
  options?: Parameters<typeof createTestSnap>[1],
): Promise<Snap> {
  const snap = await createTestSnap(user, options);
  await requireSuccess(user.put(`/albums/${albumId}/snaps/${snap.id}`));
  return snap;
}

export async function listAlbumSnapIds(
  viewer: TestClient,
  albumId: string,
): Promise<string[]> {
  const { items } = await requireSuccess(
    viewer.get<Page<AlbumItem>>(`/albums/${albumId}/snaps`),
  );
  return items.map(item => item.snapId);
}
