import { captureLists } from '../captureLists';
import type { ScenarioContext } from '../scenario';
import { stallRequests } from '../screenStability';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa', stallRequests);
  await captureLists(phone, captureScreen);
}
