import { screen, waitFor } from '@testing-library/react-native';

import { pressTab } from '../../dev/testing/app/interactions';
import { requestEmailCode } from '../../dev/testing/app/signInSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

function expectAnnouncements(device, expectedTexts) {
  return waitFor(() =>
    expect(device.systemSettings.announcements).toEqual(expectedTexts),
  );
}

test("announces a field's error", async () => {
  const { device } = await renderApp(backend);

  await requestEmailCode('ana@');

  await expectAnnouncements(device, ['Enter an address like you@example.com.']);
});

test('announces a list that fails to load', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  device.networkProxy.failRequests('GET /albums', 404, 'not_found');

  await pressTab('Albums');

  await expectAnnouncements(device, [
    expect.stringContaining("Couldn't load this"),
  ]);
});

test('announces a lost connection once when several screens are mounted', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  await pressTab('Albums');
  await screen.findByText('No albums yet');

  device.setOnline(false);

  await expectAnnouncements(device, ["You're offline"]);
});
