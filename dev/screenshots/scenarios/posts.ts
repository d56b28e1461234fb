import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  const { app } = phone;
  await phone.pressTab('Feed');
  await app.getByText('Up at five, and worth it.').waitFor();
  await captureScreen(phone, 'feed');
  await app
    .getByLabel(/^Options for the post/)
    .first()
    .click();
  await captureScreen(phone, 'friendPostMenu');
  await phone.pressButton('Close');

  await app.getByRole('button', { name: 'More emoji' }).first().click();
  await captureScreen(phone, 'emojiPicker');
  await phone.pressButton('Close');

  await app.getByRole('button', { name: 'Photo by Maya' }).first().click();
  await phone.pressButton('Post options');
  await phone.pressButton('Report post');
  await app.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen(phone, 'report');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.pressTab('Journal');
  await app
    .getByRole('button', { name: /Nobody wanted/ })
    .first()
    .click();
  await app.getByText('Same time next month?').waitFor();
  await captureScreen(phone, 'detail');

  await phone.pressButton('Photo by Rosa Marin');
  await captureScreen(phone, 'photoViewer');
  await phone.pressButton('Close');

  await phone.pressButton('Post options');
  await captureScreen(phone, 'menu');
  await phone.pressButton('Edit visibility');
  await captureScreen(phone, 'editVisibility');
  await phone.pressButton('Close');

  await phone.pressButton('Post options');
  await phone.pressButton('Delete post');
  await captureScreen(phone, 'deleteConfirmation');
  await phone.pressButton('Cancel');
  await phone.pressButton(/Same time next month/);
  await captureScreen(phone, 'commentMenu');
  await phone.pressButton('Close');

  await phone.setOnline(false);
  await phone.fillField('Add a comment', "I'll bring a copy on Sunday.");
  await phone.pressButton('Send comment');
  await app.getByText('Waiting').waitFor();
  await captureScreen(phone, 'waitingComment');
}
