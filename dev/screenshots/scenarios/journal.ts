import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Journal');
  await phone.app.getByRole('button', { name: 'Previous month' }).waitFor();
  await captureScreen(phone, 'month');

  const newPhone = await openPhone('jonas');
  await newPhone.pressTab('Journal');
  await newPhone.app.getByText('Open Camera').waitFor();
  await captureScreen(newPhone, 'empty');
}
