import type { Phone } from '../../browser/openPhone';
import { enterSignInCode } from '../../browser/signInSteps';
import type { ScenarioContext } from '../scenario';

async function signUp(phone: Phone, displayName: string, age: number) {
  const username = displayName.toLowerCase().replace(' ', '.');
  const email = `${username}@example.com`;
  await phone.pressButton('Continue with e-mail');
  await phone.fillField('E-mail address', email);
  await phone.pressButton('Send code');
  await enterSignInCode(phone, email);
  await phone.fillField('Username', username);
  await phone.fillField('Display name', displayName);
  await phone.fillField('Birth year', String(new Date().getFullYear() - age));
  await phone.pressButton('Continue');
}

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const teen = await openPhone();
  await signUp(teen, 'Ines Costa', 14);
  await teen.pressTab('Journal');
  await teen.pressButton('Settings');
  await teen.pressButton(/^Link a parent/);
  await teen.pressButton('Get a code');
  const linkCode = await teen.app.getByLabel(/^Your link code/).innerText();
  await captureScreen(teen, 'teenCode');

  const parent = await openPhone();
  await parent.pressButton("I'm a parent");
  await captureScreen(parent, 'welcome');
  await signUp(parent, 'Paulo Costa', 47);
  await parent.fillField('Link code', linkCode);
  await captureScreen(parent, 'enterCode');
  await parent.pressButton('Link account');
  await parent.app.getByText('Waiting for Ines').waitFor();
  await captureScreen(parent, 'waiting');

  await teen.app.getByText('Is this your parent?').waitFor();
  await captureScreen(teen, 'confirmation');
  await teen.pressButton('Yes, link us');
  await parent.app.getByText("Ines's week").waitFor();
  await captureScreen(parent, 'newLink');
}
