import { captureLists } from '../captureLists';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('jonas');
  await captureLists(phone, captureScreen);

  await phone.pressTab('Feed');
  await phone.pressButton('Friends');
  await phone.pressTab('Requests');
  await captureScreen(phone, 'requests');
  await phone.pressTab('Best Friends');
  await captureScreen(phone, 'bestFriends');
}
