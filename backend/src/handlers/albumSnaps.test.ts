import { ALBUM_SNAP_PAGE_SIZE } from '@sameroll/contracts/albums';
import {
  addTestSnap,
  listAlbumSnapIds,
  setUpAlbum,
} from '@sameroll/dev/testing/testAlbums';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function getMediaStatus(viewer, snap) {
  return (await viewer.get(`/media/${snap.mediaKey}`)).status;
}

test("shows a member's snap, with its author, to the others", async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);

  const snap = await addTestSnap(member, album.id);

  expect((await owner.get(`${albumUrl}/snaps`)).body.items).toMatchObject([
    { snap, addedBy: { displayName: 'Maya' } },
  ]);
  expect((await owner.get(albumUrl)).body).toMatchObject({
    snapCount: 1,
    coverSnaps: [snap],
  });
});

test('adds a snap once when the request is repeated', async () => {
  const { member, album, albumUrl } = await setUpAlbum(backend);
  const snap = await addTestSnap(member, album.id);

  const response = await member.put(`${albumUrl}/snaps/${snap.id}`);

  expect(response.status).toBe(200);
  expect(await listAlbumSnapIds(member, album.id)).toEqual([snap.id]);
});

test("refuses to add another user's snap", async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);
  const snap = await createTestSnap(owner);

  const response = await member.put(`${albumUrl}/snaps/${snap.id}`);

  expect(response.body.code).toBe('media_not_found');
});

test('grants the image of a private post but not the post', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);
  const post = await createTestPost(owner, { visibility: 'private' });

  await owner.put(`${albumUrl}/snaps/${post.snapId}`);

  expect(await getMediaStatus(member, post.snap)).toBe(200);
  expect((await member.get(`/posts/${post.id}`)).status).toBe(404);
  expect((await member.get(`/posts/${post.id}/comments`)).status).toBe(404);
});

test.each(['member', 'owner'])(
  "lets the %s remove the member's snap",
  async role => {
    const context = await setUpAlbum(backend);
    const snap = await addTestSnap(context.member, context.album.id);

    await context[role].delete(`${context.albumUrl}/snaps/${snap.id}`);

    expect(await listAlbumSnapIds(context.owner, context.album.id)).toEqual([]);
  },
);

test("refuses to let a member remove another member's snap", async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const snap = await addTestSnap(owner, album.id);

  const response = await member.delete(`${albumUrl}/snaps/${snap.id}`);

  expect(response.body.code).toBe('owner_required');
});

test.each(['member', 'owner'])(
  "removes the member's snaps when the %s ends the membership",
  async role => {
    const context = await setUpAlbum(backend);
    const { owner, member, album, albumUrl } = context;
    const snap = await addTestSnap(member, album.id);

    await context[role].delete(`${albumUrl}/members/${member.id}`);

    expect(await listAlbumSnapIds(owner, album.id)).toEqual([]);
    expect(await getMediaStatus(owner, snap)).toBe(404);
  },
);

test("denies the album's images to a removed member", async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const snap = await addTestSnap(owner, album.id);

  await owner.delete(`${albumUrl}/members/${member.id}`);

  expect(await getMediaStatus(member, snap)).toBe(404);
});

test.each([
  ['owner', 'member'],
  ['member', 'owner'],
])(
  'hides the member and their snaps from the owner when the %s blocks the %s',
  async (blockerRole, blockedRole) => {
    const context = await setUpAlbum(backend);
    const { owner, member, album, albumUrl } = context;
    const snap = await addTestSnap(member, album.id);

    await context[blockerRole].put(`/blocks/${context[blockedRole].id}`);

    expect((await owner.get(albumUrl)).body).toMatchObject({
      members: [{ id: owner.id }],
      memberIds: [owner.id],
      snapCount: 0,
      coverSnaps: [],
    });
    expect(await listAlbumSnapIds(owner, album.id)).toEqual([]);
    expect(await getMediaStatus(owner, snap)).toBe(404);
  },
);

test('removes the snap of a deleted post and tells the members', async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const post = await createTestPost(owner);
  await owner.put(`${albumUrl}/snaps/${post.snapId}`);
  const socket = await openTestSocket(backend, member);

  await owner.delete(`/posts/${post.id}`);

  expect(await listAlbumSnapIds(member, album.id)).toEqual([]);
  expect(await socket.drainEvents('album.changed')).not.toEqual([]);
});

test('pages snaps that share a timestamp without repeats or gaps', async () => {
  const { owner, album, albumUrl } = await setUpAlbum(backend);
  const snaps = await Promise.all(
    Array.from({ length: ALBUM_SNAP_PAGE_SIZE + 2 }, () =>
      addTestSnap(owner, album.id),
    ),
  );
  await backend
    .db('album_snaps')
    .where({ album_id: album.id })
    .update({ added_at: new Date() });

  const firstPage = (await owner.get(`${albumUrl}/snaps`)).body;
  const secondPage = (
    await owner.get(`${albumUrl}/snaps?cursor=${firstPage.nextCursor}`)
  ).body;

  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.snapId).sort(),
  ).toEqual(snaps.map(snap => snap.id).sort());
});
