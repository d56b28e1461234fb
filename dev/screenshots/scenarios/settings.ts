import type { ScenarioContext } from '../scenario';

const BUTTON_NAME_BY_SCREEN = {
  displayName: 'Edit display name',
  address: /^Phone/,
  blockedUsers: 'Blocked users',
  privacyNotice: 'Privacy notice',
  notifications: 'Notifications',
  deleteAccount: 'Delete account',
};

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Journal');
  await phone.pressButton('Settings');
  await captureScreen(phone, 'home');

  for (const [screenName, buttonName] of Object.entries(
    BUTTON_NAME_BY_SCREEN,
  )) {
    await phone.pressButton(buttonName);
    await captureScreen(phone, screenName);
    await phone.pressButton('Back');
  }

  await phone.pressButton(/^Default visibility/);
  await captureScreen(phone, 'defaultVisibility');
  await phone.pressButton('Close');

  await phone.app.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'account');
  await phone.pressButton('Sign out');
  await phone.app.getByText('Sign out?').waitFor();
  await captureScreen(phone, 'signOut');
}
