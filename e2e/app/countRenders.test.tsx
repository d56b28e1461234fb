import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressTab,
} from '../../dev/testing/app/interactions';
import {
  renderFeed,
  renderFriendPost,
  setUpPost,
} from '../../dev/testing/app/postDetailSteps';
import { waitForIdleQueries } from '../../dev/testing/app/queryCache';
import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createTestGroup,
  sendText,
  setUpGroup,
} from '../../dev/testing/testChats';
import { createTestPost } from '../../dev/testing/testPosts';
import {
  createTestBoost,
  createTestComment,
} from '../../dev/testing/testReactions';
import * as userLineModule from '../../mobile/src/components/UserLine';
import * as boostBarModule from '../../mobile/src/features/boosts/components/BoostBar';
import * as chatAvatarModule from '../../mobile/src/features/chats/components/ChatAvatar';
import * as commentMenuModule from '../../mobile/src/features/comments/hooks/useCommentMenu';

const backend = setUpTestBackend();

afterEach(() => jest.restoreAllMocks());

/**
 * Spies on a component or a hook that each render of a row calls. The result waits for
 * the app's queries, then lists the rows that were rendered since its previous call.
 */
function trackRenderedRows(module, exportName, getRowName) {
  const { mock } = jest.spyOn(module, exportName);
  return async () => {
    await waitForIdleQueries();
    return [
      ...new Set(mock.calls.splice(0).map(([input]) => getRowName(input))),
    ];
  };
}

const trackRenderedPosts = () =>
  trackRenderedRows(boostBarModule, 'BoostBar', ({ post }) => post.caption);
const trackRenderedComments = () =>
  trackRenderedRows(commentMenuModule, 'useCommentMenu', ({ body }) => body);

test("renders one feed card for a friend's boost", async () => {
  const takeRenderedPosts = trackRenderedPosts();
  const { author, friend, post } = await setUpPost(backend);
  await createTestPost(author, { caption: 'Other post' });
  await renderFeed(backend, friend);
  await takeRenderedPosts();

  await createTestBoost(author, post.id, '🌵');
  await screen.findByLabelText(/cactus from Maya/);

  expect(await takeRenderedPosts()).toEqual(['Sunday light']);
});

test("renders one feed card for the user's own boost", async () => {
  const takeRenderedPosts = trackRenderedPosts();
  const { author, friend, post } = await setUpPost(backend);
  await createTestBoost(author, post.id, '🌵');
  await createTestPost(author, { caption: 'Other post' });
  await renderFeed(backend, friend);
  await takeRenderedPosts();

  await pressButton('Boost with cactus');
  await waitFor(async () =>
    expect((await friend.get(`/posts/${post.id}`)).body.boosts).toHaveLength(2),
  );

  expect(await takeRenderedPosts()).toEqual(['Sunday light']);
});

test('renders one row for an incoming comment', async () => {
  const takeRenderedComments = trackRenderedComments();
  const { author, friend, post } = await setUpPost(backend);
  await createTestComment(author, post.id, 'Earlier');
  await renderFriendPost(backend, friend);
  await screen.findByText('Earlier');
  await takeRenderedComments();

  await createTestComment(author, post.id, 'Later');
  await screen.findByText('Later');

  expect(await takeRenderedComments()).toEqual(['Later']);
});

test('renders no comment while typing', async () => {
  const takeRenderedComments = trackRenderedComments();
  const { author, friend, post } = await setUpPost(backend);
  await createTestComment(author, post.id, 'Earlier');
  await renderFriendPost(backend, friend);
  await screen.findByText('Earlier');
  await takeRenderedComments();

  await fillField('Add a comment', 'Typing');
  await screen.findByDisplayValue('Typing');

  expect(await takeRenderedComments()).toEqual([]);
});

test('renders one row of the chat list for an incoming message', async () => {
  const takeRenderedChats = trackRenderedRows(
    chatAvatarModule,
    'ChatAvatar',
    ({ chat }) => chat.name,
  );
  const { owner, member, chat } = await setUpGroup(backend);
  await createTestGroup(owner, [member], 'Other group');
  await renderApp(backend, owner);
  await pressTab(/^Chats/);
  await screen.findByText('Lake crew');
  await takeRenderedChats();

  await sendText(member, chat.id, 'Later');
  await screen.findByText(/Later$/);

  expect(await takeRenderedChats()).toEqual(['Lake crew']);
});

test('renders one row of the friend list for a Best Friend star', async () => {
  const takeRenderedFriends = trackRenderedRows(
    userLineModule,
    'UserLine',
    ({ user }) => user.displayName,
  );
  const { owner, member } = await setUpGroup(backend);
  await renderApp(backend, owner);
  await openFriendsTab('Friends');
  await screen.findByText('Theo');
  await takeRenderedFriends();

  await owner.put(`/best-friends/${member.id}`);
  await screen.findByRole('checkbox', { checked: true });

  expect(await takeRenderedFriends()).toEqual(['Maya']);
});
