import { screen, waitFor } from '@testing-library/react-native';

import { openExportCard } from '../../dev/testing/app/exportSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createSignedInDevice, launchApp } from '../../dev/testing/renderApp';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openCard(adjustDevice = _device => {}) {
  const user = await createTestUser(backend);
  await createTestPost(user);
  const device = await createSignedInDevice(backend, user);
  adjustDevice(device);
  launchApp(device);
  await openExportCard();
  return device;
}

function waitForShare(device, kind) {
  return waitFor(() =>
    expect(device.shareSheet.shares).toMatchObject([{ kind }]),
  );
}

test('shares the card to an Instagram story', async () => {
  const device = await openCard();

  await pressButton('Share to Instagram story');

  await waitForShare(device, 'instagramStory');
});

test('offers only the share sheet without Instagram', async () => {
  const device = await openCard(({ shareSheet }) => {
    shareSheet.isInstagramInstalled = false;
  });

  await pressButton('Share card');

  await waitForShare(device, 'file');
  expect(screen.queryByText('Share to Instagram story')).toBeNull();
});

test('shows a message when sharing fails', async () => {
  const device = await openCard();
  device.shareSheet.shareError = new Error('No activity found');

  await pressButton('Share card');

  expect(
    await screen.findByText("Couldn't share the card. Try again."),
  ).toBeOnTheScreen();
});

test('saves the card to the photo library', async () => {
  const device = await openCard();

  await pressButton('Save to photos');

  await screen.findByText('Saved to your photos');
  expect(device.photoLibrary.savedPhotos).toHaveLength(1);
});

test('offers the system settings when the photo permission is denied', async () => {
  const device = await openCard();
  device.photoLibrary.permission.promptResult = 'denied';

  await pressButton('Save to photos');
  await pressButton('Open Settings');

  expect(device.systemSettings.openSettingsCount).toBe(1);
});

test('does not save twice when the photo library rejects after saving', async () => {
  const device = await openCard();
  device.photoLibrary.errorAfterSave = new Error('Unknown error');

  await pressButton('Save to photos');

  await screen.findByText(/may not have been saved/);
  expect(device.photoLibrary.savedPhotos).toHaveLength(1);
});

test('uses a cached size when the full photo cannot be downloaded', async () => {
  const device = await openCard(({ fileStore }) => {
    const { downloadFile } = fileStore;
    fileStore.downloadFile = request =>
      request.url.endsWith('size=full')
        ? Promise.reject(new Error('Connection lost'))
        : downloadFile(request);
  });

  await pressButton('Share card');

  await waitForShare(device, 'file');
});

test('loads the photo on a retry after its download failed', async () => {
  let restoreDownloads;
  const device = await openCard(({ networkProxy }) => {
    restoreDownloads = networkProxy.failRequests(/^GET \/media/, 500);
  });
  await screen.findByText("Couldn't load this");

  restoreDownloads();
  await pressButton('Try again');
  await pressButton('Share card');

  await waitForShare(device, 'file');
});
