import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const sender = await openPhone('amara');
  await sender.pressButton('Take photo');
  await sender.pressButton('Send as Instant');
  await sender.app.getByRole('radio', { name: /^Kenji/ }).click();
  await captureScreen(sender, 'sendInstant');

  await sender.pressButton(/^Send to Kenji/);
  await sender.app.getByText('Before your first Instant').waitFor();
  await captureScreen(sender, 'notice');
  await sender.pressButton('Got it, send');

  const recipient = await openPhone('kenji');
  await recipient.pressTab('Chats');
  await recipient.pressButton(/^Amara.*New Instant/);
  await recipient.app.getByText('Tap to view').waitFor();
  await recipient.setOnline(false);
  await recipient.pressButton(/^Tap to view/);
  await recipient.app.getByText("Couldn't load this Instant").waitFor();
  await captureScreen(recipient, 'failedDownload');

  await recipient.setOnline(true);
  // Stops the countdown, so that the viewer stays open for every palette and size.
  await recipient.app
    .locator('body')
    .evaluate('void (window.setInterval = () => 0)');
  await recipient.pressButton('Try again');
  await recipient.app.getByRole('timer').waitFor();
  await captureScreen(recipient, 'viewer');

  await recipient.panel
    .getByRole('button', { name: 'Report a screenshot' })
    .click();
  await sender.app.getByRole('button', { name: /^Screenshotted/ }).waitFor();
  await captureScreen(sender, 'screenshotted');
}
