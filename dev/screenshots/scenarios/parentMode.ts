import moment from 'moment';

import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const parent = await openPhone('elena');
  const quietHoursSwitch = parent.app.getByRole('switch', {
    name: 'Quiet hours',
  });
  await quietHoursSwitch.click();
  await captureScreen(parent, 'home');

  await parent.pressButton(/^Time zone/);
  await parent.app.getByRole('radio').first().waitFor();
  await captureScreen(parent, 'timeZone');
  await parent.pressButton('Close');

  await parent.pressButton('Options');
  await captureScreen(parent, 'options');
  await parent.pressButton('Link another teen');
  await captureScreen(parent, 'linkTeen');
  await parent.pressButton('Back');

  const formatHour = (offsetHours: number) =>
    moment().add(offsetHours, 'hours').format('HH:15');
  await parent.fillField('Quiet hours start', formatHour(-1));
  await parent.fillField('Quiet hours end', formatHour(2));
  const teen = await openPhone('sam');
  await teen.app.getByText("It's quiet hours").waitFor();
  await captureScreen(teen, 'locked');

  await teen.pressButton('Read chats');
  await captureScreen(teen, 'readOnlyChats');
  await teen.pressButton('Back');

  await teen.pressButton('Settings');
  await teen.pressButton(/^Restrictions/);
  await captureScreen(teen, 'restrictions');

  await quietHoursSwitch.click();
  await teen.app.getByLabel('Quiet hours: Off').waitFor();
}
