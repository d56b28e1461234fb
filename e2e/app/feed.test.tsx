import { FEED_PAGE_SIZE } from '@sameroll/contracts/posts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { RefreshControl } from 'react-native';

import { renderFeed, setUpPost } from '../../dev/testing/app/postDetailSteps';
import { pressTab, scrollToRow } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestPost } from '../../dev/testing/testPosts';

const backend = setUpTestBackend();

function countFeedRequests({ networkProxy }) {
  return networkProxy.requests.filter(route => route === 'GET /feed').length;
}

test('shows a new post after one request, however many pages were loaded', async () => {
  const { author, friend } = await setUpPost(backend);
  for (let index = 0; index < FEED_PAGE_SIZE; index += 1) {
    await createTestPost(author);
  }
  const device = await renderFeed(backend, friend);
  await waitFor(() => {
    scrollToRow(screen.getAllByText('Maya')[0], FEED_PAGE_SIZE);
    expect(screen.queryByText('Sunday light')).not.toBeNull();
  });
  await createTestPost(author, { caption: 'Just posted' });
  const requestCount = countFeedRequests(device);
  const resumeFirstRequest = device.networkProxy.pauseRequests('GET /feed');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(countFeedRequests(device)).toBe(requestCount + 1));
  device.networkProxy.pauseRequests('GET /feed');
  resumeFirstRequest();
  scrollToRow(screen.getAllByText('Maya')[0], 0);

  expect(await screen.findByText('Just posted')).toBeOnTheScreen();
});

test('removes a post as soon as its author deletes it', async () => {
  const { author, friend, post } = await setUpPost(backend);
  await renderFeed(backend, friend);

  await author.delete(`/posts/${post.id}`);

  expect(await screen.findByText('Nothing on the roll yet')).toBeOnTheScreen();
});

test('downloads a failed photo again on a pull to refresh', async () => {
  const { friend } = await setUpPost(backend);
  const { device } = await renderApp(backend, friend);
  const stopFailing = device.networkProxy.failRequests(/^GET \/media/);
  await pressTab('Feed');
  await waitFor(() => screen.UNSAFE_getByType(ImageOff));
  stopFailing();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() =>
    expect(device.fileStore.listFilePaths()).toEqual([
      expect.stringMatching(/-feed\.jpg$/),
    ]),
  );
});
