import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { findCaptionChips, takePhoto } from '../../dev/testing/app/cameraSteps';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { setUpAlbum } from '../../dev/testing/testAlbums';
import { createFriendPair } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function developPhoto() {
  const [user, friend] = await createFriendPair(backend);
  const { device } = await renderApp(backend, user);
  await takePhoto();
  return { device, user, friend };
}

async function openCompose() {
  const context = await developPhoto();
  await pressButton('Post');
  await screen.findByLabelText('Caption');
  return context;
}

async function openComposeWithAlbum() {
  const { owner } = await setUpAlbum(backend);
  const { device } = await renderApp(backend, owner);
  await takePhoto();
  await pressButton('Post');
  await pressButton('Add to album');
  await pressByRole('radio', /^Road trip/);
  return device;
}

async function listFeedCaptions(user) {
  const { body } = await user.get('/feed');
  return body.items.map(post => post.caption);
}

test("publishes the photo to a friend's feed and opens the Journal", async () => {
  const { friend } = await openCompose();

  await fillField('Caption', 'Nobody wanted to drive home');
  await pressButton('Post to all friends');

  await screen.findByRole('heading', { name: 'Journal' });
  await waitFor(async () =>
    expect(await listFeedCaptions(friend)).toEqual([
      'Nobody wanted to drive home',
    ]),
  );
});

test('starts with the caption idea chosen while developing', async () => {
  await developPhoto();
  const [chip] = await findCaptionChips();
  const suggestion = chip.props.accessibilityLabel.replace(
    ', caption idea',
    '',
  );

  await userEvent.press(chip);
  await pressButton('Post');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    suggestion,
  );
});

test('asks before a caption idea replaces typed text', async () => {
  await openCompose();
  await fillField('Caption', 'My own words');

  await userEvent.press((await findCaptionChips())[0]);
  await pressButton('Keep mine');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    'My own words',
  );
});

test('keeps the caption and the audience across a restart', async () => {
  const { device } = await openCompose();
  await fillField('Caption', 'Half a thought');
  await pressByRole('radio', /^Only me/);

  launchApp(device);
  await pressButton('Post');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    'Half a thought',
  );
  expect(screen.getByRole('radio', { name: /^Only me/ })).toBeChecked();
});

test('keeps the album across a restart', async () => {
  const device = await openComposeWithAlbum();

  launchApp(device);
  await pressButton('Post');

  expect(await screen.findByText(/^Road trip ·/)).toBeOnTheScreen();
});

test('names the album on the button of an "Only me" post', async () => {
  await openComposeWithAlbum();

  await pressByRole('radio', /^Only me/);

  expect(
    await screen.findByText('Post to my Journal and the album'),
  ).toBeOnTheScreen();
});

test('stays open with an error for a caption of 301 characters', async () => {
  await openCompose();

  await fillField('Caption', 'a'.repeat(301));
  await pressButton('Post to all friends');

  expect(
    await screen.findByText('Use up to 300 characters.'),
  ).toBeOnTheScreen();
});

test('can post again after the device failed to store the post', async () => {
  const { device, friend } = await openCompose();
  device.fileStore.writeError = new Error('ENOSPC');
  await pressButton('Post to all friends');
  await screen.findByText('Something went wrong. Try again.');

  device.fileStore.writeError = null;
  await pressButton('Post to all friends');

  await waitFor(async () =>
    expect(await listFeedCaptions(friend)).toHaveLength(1),
  );
});

test('does not offer a posted photo again after a restart', async () => {
  const { device } = await openCompose();
  await pressButton('Post to all friends');
  await screen.findByRole('heading', { name: 'Journal' });

  launchApp(device);

  expect(
    await screen.findByRole('button', { name: 'Take photo', disabled: false }),
  ).toBeOnTheScreen();
});
