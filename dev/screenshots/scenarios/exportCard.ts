import { openSeededExportCard } from '../../browser/exportSteps';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await openSeededExportCard(phone, 'Nobody wanted to drive home');
  await captureScreen(phone, 'portrait');

  await phone.panel.getByLabel(/^Deny photo/).check();
  await phone.pressButton('Save to photos');
  await phone.app.getByText('Photo access is off').waitFor();
  await captureScreen(phone, 'denied');

  await phone.restartApp();
  await openSeededExportCard(phone, 'End of the road');
  await captureScreen(phone, 'landscape');
}
