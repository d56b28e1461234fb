import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { openSettings } from '../../dev/testing/app/settingsSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createSignedInDevice, launchApp } from '../../dev/testing/renderApp';
import { addTestSnap, createTestAlbum } from '../../dev/testing/testAlbums';
import { sendText, setUpDm } from '../../dev/testing/testChats';
import { createTestFamily } from '../../dev/testing/testParents';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestComment } from '../../dev/testing/testReactions';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();
let user;

beforeAll(async () => {
  const { friend, chat, ...context } = await setUpDm(backend);
  user = context.user;
  await sendText(friend, chat.id, 'Hello');
  await createTestPost(user);
  const post = await createTestPost(friend);
  await createTestComment(friend, post.id, 'Lovely light');
  await addTestSnap(friend, (await createTestAlbum(friend, [user])).id);
  const stranger = await createTestUser(backend, { displayName: 'Noor' });
  await user.put(`/blocks/${stranger.id}`);
});

/** Starts the app with an empty cache. The result answers the requests sent so far, and no later one. */
async function launchPausedApp(viewer) {
  const device = await createSignedInDevice(backend, viewer);
  const { networkProxy } = device;
  let resumeRequests = networkProxy.pauseRequests(/./);
  launchApp(device);

  return async function completeRoundTrip(expectedRoute) {
    await waitFor(() =>
      expect(networkProxy.requests).toContainEqual(
        expect.stringMatching(expectedRoute),
      ),
    );
    resumeRequests();
    resumeRequests = networkProxy.pauseRequests(/./);
  };
}

async function openFromFeed(buttonName) {
  await pressTab('Feed');
  await pressButton(buttonName);
}

async function openBlockedUsers() {
  await openSettings();
  await pressButton('Blocked users');
}

test.each([
  ['Feed', () => pressTab('Feed'), '/feed', /^Photo by Maya/],
  ['Journal', () => pressTab('Journal'), '/journal', /^Snap from/],
  ['Chats', () => pressTab(/^Chats/), '/chats', /^Maya, /],
  ['Albums', () => pressTab('Albums'), '/albums', /^Road trip/],
  ['Friends', () => openFromFeed(/^Friends/), '/friends', 'Options for Maya'],
  [
    'Activity',
    () => openFromFeed(/^Activity/),
    '/notifications',
    /added you to/i,
  ],
  ['Blocked users', openBlockedUsers, '/blocks', 'Unblock Noor'],
])(
  'shows %s after one round trip',
  async (_title, openScreen, route, expectedLabel) => {
    const completeRoundTrip = await launchPausedApp(user);
    await openScreen();

    await completeRoundTrip(route);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test.each([
  ['a post', 'Feed', /^Photo by Maya/, '/comments', /Lovely light$/],
  ['a thread', 'Chats', /^Maya, /, '/messages', /^Maya: Hello/],
  ['an album', 'Albums', /^Road trip/, '/snaps', /^Snap .*Maya/],
])(
  'shows %s one round trip after it is opened',
  async (_title, tabName, rowName, route, expectedLabel) => {
    const completeRoundTrip = await launchPausedApp(user);
    await pressTab(new RegExp(`^${tabName}`));
    await completeRoundTrip(`/${tabName.toLowerCase()}`);
    await pressButton(rowName);

    await completeRoundTrip(route);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('shows Parent mode after one round trip', async () => {
  const { parent } = await createTestFamily(backend);
  const completeRoundTrip = await launchPausedApp(parent);

  await completeRoundTrip('/parent-links');

  expect(await screen.findByText("Sam's week")).toBeOnTheScreen();
});
