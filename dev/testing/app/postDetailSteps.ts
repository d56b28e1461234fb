import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import type { TestBackend } from '../testBackend';
import { createTestPost } from '../testPosts';
import { createTestFriend, createTestUser, type TestUser } from '../testUser';
import { pressButton, pressTab } from './interactions';

/** Maya's post "Sunday light", and her friend Rosa. */
export async function setUpPost(backend: TestBackend) {
  const author = await createTestUser(backend, { displayName: 'Maya' });
  const friend = await createTestFriend(backend, author, {
    displayName: 'Rosa',
  });
  const post = await createTestPost(author, { caption: 'Sunday light' });
  return { author, friend, post };
}

export async function renderFeed(backend: TestBackend, user: TestUser) {
  const { device } = await renderApp(backend, user);
  await pressTab('Feed');
  await screen.findAllByRole('button', { name: /^Photo by/ });
  return device;
}

/** Opens the only post in the user's feed. */
export async function renderFriendPost(backend: TestBackend, user: TestUser) {
  const device = await renderFeed(backend, user);
  await pressButton(/^Photo by/);
  return device;
}

/** Opens the only post in the user's Journal. */
export async function renderOwnPost(backend: TestBackend, user: TestUser) {
  const { device } = await renderApp(backend, user);
  await pressTab('Journal');
  await pressButton(/^Snap from/);
  return device;
}
