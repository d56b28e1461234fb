import { waitFor } from '@testing-library/react-native';

import { inspectImage } from '../../dev/fakes/jpegImages';
import { openExportCard } from '../../dev/testing/app/exportSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 10: exporting a post opens a grayscale, time-stamped card in the share sheet', async () => {
  const user = await createTestUser(backend);
  await createTestPost(user, { takenAt: '2026-01-31T21:08:00-08:00' });
  const { device } = await renderApp(backend, user);
  await openExportCard();

  await pressButton('Share card');

  await waitFor(() => expect(device.shareSheet.shares).toHaveLength(1));
  const card = inspectImage(device.shareSheet.shares[0].base64);
  expect(card).toMatchObject({
    width: 1080,
    height: 1920,
    green: card.red,
    blue: card.red,
  });
  expect(card.red).toBeGreaterThan(0);
  expect(device.viewCapture.captures[0].labels).toContain(
    'Black-and-white card, stamped 21:08, Sat 31 Jan 2026',
  );
});
