import { COMMENT_PAGE_SIZE } from '@sameroll/contracts/comments';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressTab,
} from '../../dev/testing/app/interactions';
import {
  renderFeed,
  renderFriendPost,
  renderOwnPost,
  setUpPost,
} from '../../dev/testing/app/postDetailSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp } from '../../dev/testing/renderApp';
import { listIds } from '../../dev/testing/testClient';
import { createTestComment } from '../../dev/testing/testReactions';

const backend = setUpTestBackend();

async function sendComment(body) {
  await fillField('Add a comment', body);
  await pressButton('Send comment');
}

function findPublishedComment(body) {
  return screen.findByRole('button', { name: new RegExp(`: ${body}$`) });
}

test('counts a new comment on the feed card', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);

  await sendComment('So warm');
  await findPublishedComment('So warm');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: '1 comment' }),
  ).toBeOnTheScreen();
});

test('opens a post offline, and publishes its waiting comment once online', async () => {
  const device = await renderFeed(backend, (await setUpPost(backend)).friend);
  device.setOnline(false);
  await pressButton('No comments yet');
  await sendComment('So warm');
  await screen.findByText('Waiting');

  device.setOnline(true);

  expect(await findPublishedComment('So warm')).toBeOnTheScreen();
});

test('publishes a waiting comment after a restart', async () => {
  const device = await renderFriendPost(
    backend,
    (await setUpPost(backend)).friend,
  );
  device.setOnline(false);
  await sendComment('So warm');
  await screen.findByText('Waiting');

  launchApp(device);
  device.setOnline(true);
  await pressTab('Feed');
  await pressButton('Photo by Maya');

  expect(await findPublishedComment('So warm')).toBeOnTheScreen();
});

test('publishes one comment when the first response is lost', async () => {
  const { friend, post } = await setUpPost(backend);
  const device = await renderFriendPost(backend, friend);
  device.networkProxy.dropNextResponse(/^POST .*comments/);

  await sendComment('First');
  await sendComment('Second');
  await findPublishedComment('Second');

  expect(await listIds(friend, `/posts/${post.id}/comments`)).toHaveLength(2);
});

test('shows a waiting comment as failed when its post is deleted', async () => {
  const { author, friend, post } = await setUpPost(backend);
  const device = await renderFriendPost(backend, friend);
  device.setOnline(false);
  await sendComment('So warm');
  await author.delete(`/posts/${post.id}`);

  device.setOnline(true);
  await screen.findByText("This post isn't available");
  await pressButton('Go back');

  await screen.findByText("Your comment wasn't posted");
  expect(screen.getByText('So warm')).toBeOnTheScreen();
});

test('refuses a comment of 501 characters', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);

  await fillField('Add a comment', 'a'.repeat(501));

  expect(screen.getByText('Use 1 to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('asks before leaving a typed comment', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);
  await fillField('Add a comment', 'Half a thought');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('loads earlier comments on request', async () => {
  const { author, friend, post } = await setUpPost(backend);
  for (let index = 0; index <= COMMENT_PAGE_SIZE; index += 1) {
    await createTestComment(author, post.id, `Number ${index}`);
  }
  await renderFriendPost(backend, friend);

  await pressButton('Show earlier comments');

  expect(await screen.findByText('Number 0')).toBeOnTheScreen();
});

test("lets the author delete a friend's comment", async () => {
  const { author, friend, post } = await setUpPost(backend);
  await createTestComment(friend, post.id, 'So warm');
  await renderOwnPost(backend, author);

  await pressButton(/So warm$/);
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});
