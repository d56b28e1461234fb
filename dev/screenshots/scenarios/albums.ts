import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Albums');
  await captureScreen(phone, 'list');

  await phone.pressButton(/^The long way/);
  await captureScreen(phone, 'detail');
  await phone.pressButton('Maya, member options');
  await captureScreen(phone, 'memberMenu');
  await phone.pressButton('Close');
  await phone.app
    .getByLabel(/snap options$/)
    .first()
    .click();
  await captureScreen(phone, 'snapMenu');
  await phone.pressButton('Close');

  await phone.pressButton('Add snaps');
  await captureScreen(phone, 'addMenu');
  await phone.pressButton('From your Journal');
  await phone.app.getByRole('checkbox').nth(1).click();
  await captureScreen(phone, 'journalPicker');
  await phone.pressButton('Close');
  await phone.pressButton('Add snaps');
  await phone.pressButton('Take a snap');
  await captureScreen(phone, 'camera');
  await phone.pressButton('Close');

  await phone.pressButton('Album options');
  await captureScreen(phone, 'options');
  await phone.pressButton('Invite friends');
  await captureScreen(phone, 'invite');
  await phone.pressButton('Close');
  await phone.pressButton('Album options');
  await phone.pressButton('Rename album');
  await captureScreen(phone, 'rename');
  await phone.pressButton('Back');

  await phone.pressButton('Back');
  await phone.pressButton('New album');
  await phone.fillField('Album name', 'Lisbon in May');
  await phone.pressButton(/^Invite friends/);
  await phone.app.getByRole('checkbox', { name: 'Maya' }).click();
  await phone.app.getByRole('checkbox', { name: 'Amara' }).click();
  await phone.pressButton('Done');
  await captureScreen(phone, 'new');
  await phone.pressButton('Create album');
  await phone.app.getByText('A fresh roll').waitFor();
  await captureScreen(phone, 'emptyAlbum');
}
