import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../dev/testing/app/interactions';
import {
  renderFeed,
  renderFriendPost,
  setUpPost,
} from '../../dev/testing/app/postDetailSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createTestBoost } from '../../dev/testing/testReactions';

const backend = setUpTestBackend();

function findFireChip(selected) {
  return screen.findByRole('button', { name: 'Boost with fire', selected });
}

function waitForStoredEmojis({ author, post }, expectedEmojis) {
  return waitFor(async () => {
    const { boosts } = (await author.get(`/posts/${post.id}`)).body;
    expect(boosts.map(boost => boost.emoji)).toEqual(expectedEmojis);
  });
}

test('shows a boost before the server answers', async () => {
  const device = await renderFeed(backend, (await setUpPost(backend)).friend);
  device.networkProxy.pauseRequests(/boosts/);

  await pressButton('Boost with fire');

  expect(await findFireChip(true)).toBeOnTheScreen();
});

test('reverts a boost and shows the cause when its request fails', async () => {
  const device = await renderFeed(backend, (await setUpPost(backend)).friend);
  device.setOnline(false);

  await pressButton('Boost with fire');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(await findFireChip(false)).toBeOnTheScreen();
});

test('applies rapid presses in their order', async () => {
  const fixture = await setUpPost(backend);
  const device = await renderFeed(backend, fixture.friend);
  const resumeRequests = device.networkProxy.pauseRequests(/^PUT .*boosts/);

  await pressButton('Boost with fire');
  await findFireChip(true);
  await pressButton('Boost with fire');
  await pressButton('Boost with heart');
  resumeRequests();

  await waitForStoredEmojis(fixture, ['❤️']);
  expect(await findFireChip(false)).toBeOnTheScreen();
});

test('boosts with an emoji that was found by its name', async () => {
  const fixture = await setUpPost(backend);
  await renderFeed(backend, fixture.friend);

  await pressButton('More emoji');
  await fillField('Search emoji', 'Pizza');
  await pressButton('pizza');

  await waitForStoredEmojis(fixture, ['🍕']);
});

test('labels the boosts with their number and names', async () => {
  const { author, friend, post } = await setUpPost(backend);
  await createTestBoost(author, post.id, '❤️');
  await createTestBoost(author, post.id, '🔥');
  await createTestBoost(friend, post.id, '🔥');

  await renderFeed(backend, friend);

  expect(
    screen.getByLabelText(
      '3 reactions: heart from Maya, fire from You and Maya',
    ),
  ).toBeOnTheScreen();
});

test("shows a friend's boost with their name as it happens", async () => {
  const { author, friend, post } = await setUpPost(backend);
  await renderFriendPost(backend, friend);

  await createTestBoost(author, post.id, '🌊');

  expect(
    await screen.findByRole('button', { name: 'water wave from Maya' }),
  ).toBeOnTheScreen();
});
