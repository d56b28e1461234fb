import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Chats');
  await phone.pressButton(/^Lake crew/);
  await phone.app.getByText('Your turn', { exact: true }).waitFor();
  await captureScreen(phone, 'pollAndTicTacToe');
  await phone.pressButton('See who voted for Back to the lake');
  await captureScreen(phone, 'voters');
  await phone.pressButton('Close');
  await phone.app.getByText('Where next Saturday?').hover();
  await phone.page.mouse.wheel(0, -600);
  await captureScreen(phone, 'guessing');
  await phone.app.getByRole('radio', { name: 'Kenji', exact: true }).click();
  await phone.app.getByText(/^It was/).waitFor();
  await captureScreen(phone, 'revealed');
  await phone.pressButton('Back');

  await phone.pressButton(/^Sunday dinner/);
  await phone.pressButton('New poll');
  await phone.fillField('Question', 'What are we having for dessert?');
  await phone.fillField('Option 1', 'Peach crumble with too much cream');
  await phone.fillField('Option 2', 'Tiramisu');
  await phone.pressButton('Add an option');
  await phone.pressButton('1 day');
  await captureScreen(phone, 'newPoll');
  await phone.pressButton('Send poll');
  await phone.app.getByRole('radio', { name: /^Tiramisu/ }).click();
  await captureScreen(phone, 'ownPoll');

  await phone.pressButton('Start a game');
  await captureScreen(phone, 'menu');
  await phone.pressButton(/^Tic-tac-toe/);
  await phone.app.getByRole('radio', { name: /^Theo/ }).click();
  await captureScreen(phone, 'newTicTacToe');
  await phone.pressButton('Close');

  await phone.pressButton('Start a game');
  await phone.pressButton(/^Guess the snap/);
  await captureScreen(phone, 'newGuessGame');
}
