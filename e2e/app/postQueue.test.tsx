import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { postToAllFriends } from '../../dev/testing/app/postSteps';
import { signInWithEmail } from '../../dev/testing/app/signInSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { listIds } from '../../dev/testing/testClient';
import { runScheduledTask } from '../../dev/testing/testJobs';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function queuePostOffline() {
  const author = await createTestUser(backend);
  const { device } = await renderApp(backend, author);
  device.setOnline(false);
  await postToAllFriends('Queued');
  await screen.findByText('Waiting');
  return { author, device };
}

function listQueuedPhotos(device) {
  return device.fileStore
    .listFilePaths()
    .filter(path => path.includes('/pending/'));
}

function waitUntilSent(device) {
  return waitFor(() => expect(listQueuedPhotos(device)).toEqual([]));
}

/** The server stores the post, but the app gets no response and uses up its retries. */
async function failStoredPost() {
  const { author, device } = await queuePostOffline();
  const { networkProxy } = device;
  networkProxy.dropNextResponse('POST /posts');
  const stopFailing = networkProxy.failRequests(
    /^(POST \/posts|GET \/journal)/,
  );
  device.setOnline(true);
  await screen.findByText("Couldn't post – tap to retry");
  return { author, device, stopFailing };
}

async function discardFailedPost() {
  await pressButton('Discard');
  await screen.findByText('Discard this?');
  await pressButton('Discard');
}

test('publishes a queued post after a restart', async () => {
  const { author, device } = await queuePostOffline();

  launchApp(device);
  device.setOnline(true);
  await waitUntilSent(device);

  expect(await listIds(author, '/journal')).toHaveLength(1);
});

test('publishes once when the response is lost and the app restarts', async () => {
  const { author, device } = await queuePostOffline();
  device.networkProxy.dropNextResponse('POST /posts');
  device.setOnline(true);
  await waitFor(async () =>
    expect(await listIds(author, '/journal')).toHaveLength(1),
  );

  launchApp(device);
  await waitUntilSent(device);

  expect(await listIds(author, '/journal')).toHaveLength(1);
});

test('uploads the photo again when the server has dropped it', async () => {
  const { author, device } = await queuePostOffline();
  const resumeRequests = device.networkProxy.pauseRequests('POST /posts');
  device.setOnline(true);
  await waitFor(() =>
    expect(device.networkProxy.requests).toContain('POST /posts'),
  );

  backend.clock.advanceTime({ hours: 25 });
  await runScheduledTask(backend, 'deleteUnreferencedMedia');
  resumeRequests();
  await waitUntilSent(device);

  const [post] = (await author.get('/journal')).body.items;
  expect((await author.get(`/media/${post.snap.mediaKey}`)).status).toBe(200);
});

test('publishes a failed post when it is tapped', async () => {
  const { author, device } = await queuePostOffline();
  const stopFailing = device.networkProxy.failRequests(/^PUT \/media/, 500);
  device.setOnline(true);
  await screen.findByText("Couldn't post – tap to retry");

  stopFailing();
  await pressButton("Couldn't post – tap to retry");
  await waitUntilSent(device);

  expect(await listIds(author, '/journal')).toHaveLength(1);
});

test('hides a stored post from friends when it is discarded as failed', async () => {
  const { author } = await failStoredPost();

  await discardFailedPost();

  await waitFor(async () =>
    expect((await author.get('/journal')).body.items).toMatchObject([
      { visibility: 'private' },
    ]),
  );
});

test('warns at sign-out while a discarded post is not yet reverted', async () => {
  const { device } = await failStoredPost();
  device.setOnline(false);
  await discardFailedPost();

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(
    await screen.findByText(/Something you discarded may have got through/),
  ).toBeOnTheScreen();
});

test('removes a failed post from the queue when the Journal lists it', async () => {
  const { device, stopFailing } = await failStoredPost();

  stopFailing();
  launchApp(device);
  await pressTab('Journal');

  await waitFor(() => expect(listQueuedPhotos(device)).toEqual([]));
});

test('neither shows nor sends a queued post to the next account after a 401', async () => {
  const { author, device } = await queuePostOffline();
  const nextUser = await createTestUser(backend);
  await author.post('/auth/logout');
  device.setOnline(true);

  await signInWithEmail(backend, nextUser.address.email);
  await pressTab('Journal');

  expect(
    await screen.findByText('Your Journal starts with one snap'),
  ).toBeOnTheScreen();
  expect(
    await backend.db('media').whereIn('owner_id', [author.id, nextUser.id]),
  ).toEqual([]);
});

test('publishes a queued post when its author signs in again after a 401', async () => {
  const { author, device } = await queuePostOffline();
  await author.post('/auth/logout');
  device.setOnline(true);

  await signInWithEmail(backend, author.address.email);
  await pressTab('Journal');

  expect(
    await screen.findByRole('button', { name: /1 post$/ }),
  ).toBeOnTheScreen();
});
