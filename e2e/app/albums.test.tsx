import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import {
  fillField,
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import {
  addTestSnap,
  listAlbumSnapIds,
  setUpAlbum,
} from '../../dev/testing/testAlbums';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestFriend, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openAlbum(user) {
  const { device } = await renderApp(backend, user);
  await pressTab('Albums');
  await pressButton(/^Road trip/);
  await screen.findByText('2 of 7 seats taken');
  return device;
}

async function addSnapFromCamera() {
  await pressButton('Add snaps');
  await pressButton('Take a snap');
  await takePhoto();
  await pressButton('Add to album');
}

test('creates an album with an invitee and opens it', async () => {
  const user = await createTestUser(backend);
  const friend = await createTestFriend(backend, user, { displayName: 'Maya' });
  await renderApp(backend, user);
  await pressTab('Albums');

  await pressButton('Start an album');
  await fillField('Album name', 'Lisbon');
  await pressButton(/^Invite friends/);
  await pressByRole('checkbox', /^Maya/);
  await pressButton('Done');
  await pressButton('Create album');

  expect(await screen.findByText('2 of 7 seats taken')).toBeOnTheScreen();
  expect((await friend.get('/albums')).body.items[0].name).toBe('Lisbon');
});

test('keeps the typed name when creation fails', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  await pressTab('Albums');
  await pressButton('New album');
  await fillField('Album name', 'Lisbon');
  device.setOnline(false);

  await pressButton('Create album');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Needs a connection',
  );
  expect(screen.getByDisplayValue('Lisbon')).toBeOnTheScreen();
});

test("shows another member's snap without a refresh", async () => {
  const { owner, member, album } = await setUpAlbum(backend);
  await openAlbum(owner);
  await screen.findByText('A fresh roll');

  await addTestSnap(member, album.id);

  expect(await screen.findByLabelText(/^Snap by Maya/)).toBeOnTheScreen();
});

test('adds a snap from the Journal', async () => {
  const { owner, member, album } = await setUpAlbum(backend);
  const post = await createTestPost(owner, { caption: 'Sunday light' });
  await openAlbum(owner);

  await pressButton('Add snaps');
  await pressButton('From your Journal');
  await pressByRole('checkbox', /Sunday light/);
  await pressButton('Add to album');

  await screen.findByLabelText(/^Snap by You/);
  expect(await listAlbumSnapIds(member, album.id)).toEqual([post.snapId]);
});

test('adds a snap taken offline when the connection returns', async () => {
  const { member } = await setUpAlbum(backend);
  const device = await openAlbum(member);
  device.setOnline(false);
  await addSnapFromCamera();
  await screen.findByText('Waiting');

  device.setOnline(true);

  expect(await screen.findByLabelText(/^Snap by You/)).toBeOnTheScreen();
});

test('keeps a photo in the Journal when its album is deleted', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);
  const device = await openAlbum(member);
  device.setOnline(false);
  await addSnapFromCamera();
  await screen.findByText('Waiting');

  await owner.delete(albumUrl);
  device.setOnline(true);

  await waitFor(async () =>
    expect((await member.get('/journal')).body.items).toMatchObject([
      { visibility: 'private' },
    ]),
  );
});

test("adds a new post's snap to an album created from Compose", async () => {
  const user = await createTestUser(backend);
  await renderApp(backend, user);
  await takePhoto();
  await pressButton('Post');

  await pressButton('Add to album');
  await pressButton('New album');
  await fillField('Album name', 'Lisbon');
  await pressButton('Create album');
  await screen.findByText('Lisbon · Just you');
  await pressButton(/^Post to/);

  await waitFor(async () =>
    expect((await user.get('/albums')).body.items).toMatchObject([
      { name: 'Lisbon', snapCount: 1 },
    ]),
  );
});

test('removes a snap after a confirmation', async () => {
  const { member, album } = await setUpAlbum(backend);
  await addTestSnap(member, album.id);
  await openAlbum(member);

  await pressButton(/snap options$/);
  await pressButton('Remove from album');
  await pressButton('Remove');

  expect(await screen.findByText('A fresh roll')).toBeOnTheScreen();
});

test('removes a member together with their snaps', async () => {
  const { owner, member, album } = await setUpAlbum(backend);
  await addTestSnap(member, album.id);
  await openAlbum(owner);
  await screen.findByLabelText(/^Snap by Maya/);

  await pressButton('Maya, member options');
  await pressButton('Remove from album');
  await pressButton('Remove');

  expect(await screen.findByText('A fresh roll')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 7 seats taken')).toBeOnTheScreen();
});

test('renames the album', async () => {
  await openAlbum((await setUpAlbum(backend)).owner);

  await pressButton('Album options');
  await pressButton('Rename album');
  await fillField('Album name', 'The long way');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'The long way' }),
  ).toBeOnTheScreen();
});

test.each([
  ['member', 'Leave'],
  ['owner', 'Delete'],
])('returns to the empty list when the %s chooses %s', async (role, verb) => {
  await openAlbum((await setUpAlbum(backend))[role]);

  await pressButton('Album options');
  await pressButton(`${verb} album`);
  await pressButton(verb);

  expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
});

test('hides an open album and deletes its cached photos when the user is removed', async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const { mediaKey } = await addTestSnap(owner, album.id);
  const { fileStore } = await openAlbum(member);
  const hasCachedPhoto = () =>
    fileStore.listFilePaths().some(path => path.includes(mediaKey));
  await screen.findByLabelText(/^Snap by Rosa/);
  await waitFor(() => expect(hasCachedPhoto()).toBe(true));

  await owner.delete(`${albumUrl}/members/${member.id}`);

  await screen.findByText("This album isn't available");
  await waitFor(() => expect(hasCachedPhoto()).toBe(false));
});
