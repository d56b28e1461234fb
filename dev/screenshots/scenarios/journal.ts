import type { Phone } from '../../browser/openPhone';
import type { ScenarioContext } from '../scenario';
import { failRequests } from '../screenStability';

async function postSnap(phone: Phone) {
  await phone.pressTab('Camera');
  await phone.pressButton('Take photo');
  await phone.pressButton('Post');
  await phone.pressButton(/^Post to/);
}

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Journal');
  await captureScreen(phone, 'month');

  // Two more posts make today a day with several.
  for (let postIndex = 0; postIndex < 2; postIndex++) {
    await postSnap(phone);
  }
  await phone.app
    .getByRole('button', { name: /, \d posts$/ })
    .last()
    .click();
  await captureScreen(phone, 'day');
  await phone.pressButton('Close');

  await phone.setOnline(false);
  await postSnap(phone);
  await phone.app.getByText('Waiting').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'waitingPost');

  await failRequests(phone.page);
  await phone.setOnline(true);
  await phone.app.getByText("Couldn't post – tap to retry").waitFor();
  await captureScreen(phone, 'failedPost');
}
