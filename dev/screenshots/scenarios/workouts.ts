import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  const { app, panel } = phone;
  await phone.pressTab('Feed');
  await app.getByText('Hills before breakfast').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'feedCard');

  // With reduced motion the flyover starts paused.
  await panel.getByLabel('Reduce motion').check();
  await app.getByRole('button', { name: 'Play flyover' }).first().click();
  await app.getByRole('slider').click({ position: { x: 150, y: 20 } });
  await captureScreen(phone, 'sharedFlyover');
  await phone.pressButton('Close');

  await app.getByRole('tab', { name: 'Albums' }).dblclick();
  await app.getByRole('radio', { name: /^Workouts/ }).waitFor();
  await captureScreen(phone, 'swapPicker');

  await app.getByRole('radio', { name: /^Workouts/ }).click();
  await app.getByText('Allow health access').waitFor();
  await captureScreen(phone, 'permission');

  await phone.pressButton('Allow health access');
  await app
    .getByRole('button', { name: / hike,/ })
    .first()
    .waitFor();
  await captureScreen(phone, 'list');

  await app.getByRole('button', { name: / run,/ }).last().click();
  await app.getByText('No route recorded').waitFor();
  await captureScreen(phone, 'noRoute');

  await phone.pressButton('Back');
  await phone.pressButton(/ hike,/);
  await app.getByRole('img', { name: 'Elevation profile' }).waitFor();
  await captureScreen(phone, 'detail');

  await phone.pressButton('Play flyover');
  await app.getByRole('slider').click({ position: { x: 120, y: 20 } });
  await captureScreen(phone, 'flyover');

  await phone.pressButton('Share');
  await app.getByText('What friends will see').waitFor();
  await captureScreen(phone, 'share');
}
