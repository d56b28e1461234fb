import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');

  // The narrow screen merges the poll and game buttons, so every step starts on the wide one.
  async function captureStep(screenName: string) {
    await captureScreen(phone, screenName);
    await phone.setScreenSize('390x844');
  }

  await phone.pressTab('Chats');
  await phone.pressButton(/^Lake crew/);
  await phone.app.getByText('Your turn', { exact: true }).waitFor();
  await captureStep('pollAndTicTacToe');
  await phone.app.getByText('Where next Saturday?').hover();
  await phone.page.mouse.wheel(0, -600);
  await captureStep('guessing');
  await phone.app.getByRole('radio', { name: 'Kenji', exact: true }).click();
  await phone.app.getByText(/^It was/).waitFor();
  await captureStep('revealed');
  await phone.pressButton('Back');

  await phone.pressButton(/^Sunday dinner/);
  await phone.pressButton('New poll');
  await phone.fillField('Question', 'What are we having for dessert?');
  await phone.fillField('Option 1', 'Peach crumble with too much cream');
  await phone.fillField('Option 2', 'Tiramisu');
  await phone.pressButton('Add an option');
  await phone.pressButton('1 day');
  await captureStep('newPoll');
  await phone.pressButton('Send poll');
  await phone.app.getByRole('radio', { name: /^Tiramisu/ }).click();
  await captureStep('ownPoll');

  await phone.pressButton('Start a game');
  await phone.pressButton(/^Tic-tac-toe/);
  await phone.app.getByRole('radio', { name: /^Theo/ }).click();
  await captureStep('newTicTacToe');
  await phone.pressButton('Close');

  await phone.pressButton('Start a game');
  await phone.pressButton(/^Guess the snap/);
  await captureStep('newGuessGame');
}
