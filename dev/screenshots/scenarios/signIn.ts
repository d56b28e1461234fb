import { enterSignInCode } from '../../browser/signInSteps';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone();
  await phone.app.getByText('Continue with phone').waitFor();
  await captureScreen(phone, 'welcome');

  await phone.pressButton('Continue with e-mail');
  await phone.fillField('E-mail address', 'ana@');
  await phone.pressButton('Send code');
  await captureScreen(phone, 'invalidAddress');
  await phone.fillField('E-mail address', 'ana@example.com');
  await captureScreen(phone, 'address');

  await phone.pressButton('Send code');
  await phone.app.getByText('Enter the code').waitFor();
  await captureScreen(phone, 'code');

  await enterSignInCode(phone, 'ana@example.com');
  await phone.fillField('Username', 'ana.r');
  await phone.fillField('Display name', 'Ana Ribeiro');
  await phone.fillField('Birth year', '1998');
  await captureScreen(phone, 'firstRun');
}
