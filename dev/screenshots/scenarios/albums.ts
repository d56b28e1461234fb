import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Albums');
  await phone.app.getByText('City nights').waitFor();
  await captureScreen(phone, 'list');

  await phone.pressButton(/^The long way/);
  await phone.app
    .getByLabel(/^Snap by You/)
    .first()
    .waitFor();
  await captureScreen(phone, 'detail');

  await phone.pressButton('Album options');
  await phone.app.getByText('Delete album').waitFor();
  await captureScreen(phone, 'options');

  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('New album');
  await phone.fillField('Album name', 'Lisbon in May');
  await phone.pressButton(/^Invite friends/);
  await phone.app.getByRole('checkbox', { name: 'Maya' }).click();
  await phone.app.getByRole('checkbox', { name: 'Amara' }).click();
  await phone.pressButton('Done');
  await captureScreen(phone, 'new');
}
