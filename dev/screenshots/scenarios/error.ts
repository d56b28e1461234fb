import { captureLists } from '../captureLists';
import type { ScenarioContext } from '../scenario';
import { failRequests } from '../screenStability';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa', failRequests);
  await captureLists(phone, async (_phone, screenName) => {
    await phone.app.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(phone, screenName);
  });
}
