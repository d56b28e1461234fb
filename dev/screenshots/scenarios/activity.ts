import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Feed');
  await phone.pressButton(/^Activity/);
  await phone.app.getByText('wants to be friends').waitFor();
  await captureScreen(phone, 'list');
}
