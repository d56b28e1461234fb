import { screen, waitFor } from '@testing-library/react-native';

import {
  findCaptionChips,
  findDevelopedPhoto,
  readDevelopedPhoto,
} from '../../dev/testing/app/cameraSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { createTestUser } from '../../dev/testing/testUser';
import { DevelopingProgress } from '../../mobile/src/features/camera/components/DevelopingProgress';

const backend = setUpTestBackend();

async function startDeveloping(adjustDevice = _device => {}) {
  const { device } = await renderApp(backend, await createTestUser(backend));
  adjustDevice(device);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Discard snap' });
  return device;
}

function stallFirstCompression(device) {
  jest
    .spyOn(device.imageCompressor, 'compressImage')
    .mockReturnValueOnce(new Promise(() => {}));
}

async function listChipLabels() {
  return (await findCaptionChips()).map(chip => chip.props.accessibilityLabel);
}

test('disables Post and Send as Instant until the photo has developed', async () => {
  await startDeveloping(stallFirstCompression);

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Send as Instant' }),
  ).toBeDisabled();
});

test('starts the filter at capture, before the countdown ends', async () => {
  const device = await startDeveloping(stallFirstCompression);

  await waitFor(() =>
    expect(device.imageCompressor.compressImage).toHaveBeenCalled(),
  );

  expect(
    screen.UNSAFE_getByType(DevelopingProgress).props.remainingSeconds,
  ).toBeGreaterThan(0);
});

test('announces the developed photo to the screen reader', async () => {
  const device = await startDeveloping();

  await waitFor(() =>
    expect(device.systemSettings.announcements).toEqual(['Your snap is ready']),
  );
});

test.each([
  { isReducedMotion: false, wipeCount: 1 },
  { isReducedMotion: true, wipeCount: 0 },
])(
  'shows $wipeCount moving wipes when isReducedMotion is $isReducedMotion',
  async ({ isReducedMotion, wipeCount }) => {
    await startDeveloping(device =>
      device.systemSettings.setDisplayPreferences({ isReducedMotion }),
    );

    expect(screen.queryAllByTestId('gradient-wipe')).toHaveLength(wipeCount);
  },
);

test('shows the same developed photo after a restart', async () => {
  const device = await startDeveloping();
  const photo = await readDevelopedPhoto(device);

  device.fileStore.evictCache();
  launchApp(device);

  expect(await readDevelopedPhoto(device)).toBe(photo);
});

test('finishes developing after the app was killed during the filter', async () => {
  const device = await startDeveloping(stallFirstCompression);

  launchApp(device);

  expect(await findDevelopedPhoto()).toBeOnTheScreen();
});

test('develops the photo on a retry after a failure', async () => {
  await startDeveloping(device =>
    jest
      .spyOn(device.imageCompressor, 'compressImage')
      .mockRejectedValueOnce(new Error('ENOSPC')),
  );
  await screen.findByText("Couldn't develop this snap");

  await pressButton('Try again');

  expect(await findDevelopedPhoto()).toBeOnTheScreen();
});

test('deletes the photo and returns to the camera after a confirmed discard', async () => {
  const device = await startDeveloping();

  await pressButton('Discard snap');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  expect(device.fileStore.listFilePaths()).toEqual([]);
});

test("asks before Android's Back discards the photo", async () => {
  const device = await startDeveloping();

  device.backButton.pressBack();
  await pressButton('Keep it');

  expect(await findDevelopedPhoto()).toBeOnTheScreen();
});

test('suggests other captions for the next photo', async () => {
  await startDeveloping();
  const firstLabels = await listChipLabels();
  await pressButton('Discard snap');
  await pressButton('Discard');

  await pressButton('Take photo');

  expect(new Set([...firstLabels, ...(await listChipLabels())]).size).toBe(6);
});
