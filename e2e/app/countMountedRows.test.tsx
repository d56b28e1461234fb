import { MESSAGE_PAGE_SIZE } from '@sameroll/contracts/messages';
import { FEED_PAGE_SIZE } from '@sameroll/contracts/posts';
import { screen, waitFor } from '@testing-library/react-native';

import { findSentText, openThread } from '../../dev/testing/app/chatSteps';
import { scrollToRow } from '../../dev/testing/app/interactions';
import { renderFeed } from '../../dev/testing/app/postDetailSteps';
import {
  readStoredText,
  waitForStoredText,
} from '../../dev/testing/app/storedText';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpDm } from '../../dev/testing/testChats';
import {
  insertTestMessages,
  insertTestPosts,
} from '../../dev/testing/testLongLists';
import { createFriendPair } from '../../dev/testing/testUser';
import { QueryList } from '../../mobile/src/components/QueryList';
import { MessageList } from '../../mobile/src/features/messages/components/MessageList';

const backend = setUpTestBackend();

// The window holds 14 rows in Jest, and a list keeps spare rows around it.
const MOUNTED_ROW_MAX_COUNT = 80;
const STORED_MAX_BYTE_COUNT = 150_000;

const getFeed = () => screen.UNSAFE_getByType(QueryList).props.query;
const listMountedRows = () =>
  screen.queryAllByText(/^(Post|Text) \d+$/, { includeHiddenElements: true });

function scrollToText(rowIndex, text) {
  return waitFor(() => {
    scrollToRow(listMountedRows().at(-1), rowIndex);
    expect(screen.queryByText(text)).toBeOnTheScreen();
  });
}

/** Opens a feed of postCount posts, loads every page and scrolls to the last post. */
async function scrollThroughFeed(postCount) {
  const [author, friend] = await createFriendPair(backend);
  await insertTestPosts(backend, author.id, postCount);
  const device = await renderFeed(backend, friend);
  let hasNextPage = true;
  while (hasNextPage) {
    ({ hasNextPage } = await getFeed().fetchNextPage());
  }
  await scrollToText(postCount * 2, `Post ${postCount}`);
  return device;
}

test('keeps the mounted rows and the stored bytes bounded through 1,000 posts', async () => {
  const device = await scrollThroughFeed(1000);
  await waitForStoredText(device, 'Post 100');

  expect(listMountedRows().length).toBeLessThan(MOUNTED_ROW_MAX_COUNT);
  expect(readStoredText(device).length).toBeLessThan(STORED_MAX_BYTE_COUNT);
});

test('keeps five pages of the feed after a scroll back to the top', async () => {
  await scrollThroughFeed(FEED_PAGE_SIZE * 8);

  await scrollToText(0, 'Post 1');

  await waitFor(() => expect(getFeed().data.length).toBe(FEED_PAGE_SIZE * 5));
});

test('keeps the mounted rows and the stored bytes bounded through 10,000 messages', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await insertTestMessages(
    backend,
    { chatId: chat.id, senderId: friend.id },
    10_000,
  );
  const { device } = await renderApp(backend, user);
  await openThread('Maya');
  await findSentText('Maya', 'Text 10000');

  const { olderPage } = screen.UNSAFE_getByType(MessageList).props.thread;
  for (
    let count = MESSAGE_PAGE_SIZE;
    count < 10_000;
    count += MESSAGE_PAGE_SIZE
  ) {
    await olderPage.mutateAsync();
  }
  await scrollToText(0, 'Text 1');

  expect(listMountedRows().length).toBeLessThan(MOUNTED_ROW_MAX_COUNT);
  expect(readStoredText(device).length).toBeLessThan(STORED_MAX_BYTE_COUNT);
});
