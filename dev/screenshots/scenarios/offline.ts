import { captureLists } from '../captureLists';
import type { ScenarioContext } from '../scenario';
import { waitForRequests } from '../screenStability';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Feed');
  await phone.app.getByText('Up at five, and worth it.').waitFor();
  await waitForRequests(phone);
  await phone.setOnline(false);
  await captureLists(phone, captureScreen);
  await phone.pressTab('Camera');
  await captureScreen(phone, 'camera');
}
