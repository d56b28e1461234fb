import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.app.getByLabel('Viewfinder').waitFor();
  await captureScreen(phone, 'viewfinder');

  await phone.pressButton('Take photo');
  await phone.app.getByLabel('Your developed photo').waitFor();
  await phone.app
    .getByLabel(/caption idea/)
    .first()
    .click();
  await captureScreen(phone, 'developed');

  await phone.pressButton('Post');
  await phone.fillField('Caption', 'Nobody wanted to paddle home.');
  await phone.app.getByRole('radio', { name: /^Best Friends/ }).click();
  await captureScreen(phone, 'compose');

  await phone.app.getByRole('radio', { name: /^Only these friends/ }).click();
  await phone.app.getByRole('checkbox', { name: 'Maya' }).click();
  await captureScreen(phone, 'audiencePicker');
  await phone.pressButton('Done');
  await phone.pressButton('Add to album');
  await captureScreen(phone, 'albumPicker');
  await phone.pressButton('Close');

  await phone.pressButton('Back');
  await phone.pressButton('Discard snap');
  await captureScreen(phone, 'discard');

  await phone.pressButton('Discard');
  await phone.panel.getByLabel('Break the embedded camera').check();
  await phone.app.getByText('Use phone camera').waitFor();
  await captureScreen(phone, 'systemCamera');

  await phone.panel.getByLabel('Deny camera').check();
  await phone.restartApp();
  await phone.app.getByText('Camera access is off').waitFor();
  await captureScreen(phone, 'denied');
}
