import { waitFor } from '@testing-library/react-native';

import { openThread } from '../../dev/testing/app/chatSteps';
import {
  findInstantBubble,
  openInstantViewer,
} from '../../dev/testing/app/instantSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpInstant } from '../../dev/testing/testInstants';

const backend = setUpTestBackend();

test('acceptance 6: a screenshot gives the sender "Screenshotted" and a push', async () => {
  const users = await setUpInstant(backend);
  const sender = await renderApp(backend, users.sender);
  await openThread('Maya');
  await findInstantBubble('Sent');
  const recipient = await renderApp(backend, users.recipient);
  await openThread('Rosa');
  await openInstantViewer();

  recipient.device.screenshotDetector.takeScreenshot();

  expect(await sender.app.findByText('Screenshotted')).toBeTruthy();
  await waitFor(() =>
    expect(sender.device.pushGateway.events).toContainEqual(
      expect.objectContaining({
        title: 'Maya',
        body: 'Took a screenshot of your Instant',
      }),
    ),
  );
});
