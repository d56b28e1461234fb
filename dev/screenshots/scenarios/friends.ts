import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Feed');
  await phone.pressButton(/^Friends/);
  await phone.app.getByText('@amara.o').waitFor();
  await captureScreen(phone, 'list');

  await phone.pressButton('Options for Kenji Mori');
  await phone.app.getByText('Remove friend').waitFor();
  await captureScreen(phone, 'menu');
  await phone.pressButton('Block Kenji');
  await phone.app.getByText('Block Kenji Mori?').waitFor();
  await captureScreen(phone, 'blockConfirmation');
  await phone.pressButton('Cancel');

  await phone.pressTab('Requests');
  await phone.app.getByText('@noor.h').waitFor();
  await captureScreen(phone, 'requests');

  await phone.pressTab('Best Friends');
  await captureScreen(phone, 'bestFriends');

  await phone.pressTab('Find');
  await phone.fillField('Search by username', 'jon');
  await phone.app.getByText('@jonasw').waitFor();
  await captureScreen(phone, 'find');

  await phone.fillField('Search by username', '');
  await phone.pressButton('From contacts');
  await phone.app.getByText('in your contacts').first().waitFor();
  await captureScreen(phone, 'contacts');

  await phone.pressTab(/^Friends/);
  await phone.pressButton('Options for Kenji Mori');
  await phone.pressButton('Block Kenji');
  await phone.pressButton('Block');
  await phone.pressButton('Back');
  await phone.pressTab('Journal');
  await phone.pressButton('Settings');
  await phone.pressButton('Blocked users');
  await captureScreen(phone, 'blocked');
}
