import type { ScenarioContext } from '../scenario';

export async function runScenario({
  openPhone,
  captureScreen,
}: ScenarioContext) {
  const phone = await openPhone('rosa');
  await phone.pressTab('Chats');
  await phone.app.getByText('Lake crew').waitFor();
  await captureScreen(phone, 'list');

  await phone.pressButton(/^Lake crew/);
  await phone.app.getByRole('button', { name: 'Group details' }).waitFor();
  await captureScreen(phone, 'groupThread');
  await phone.pressButton('Group details');
  await captureScreen(phone, 'groupDetails');
  await phone.pressButton('Options for Theo Baptiste');
  await captureScreen(phone, 'memberMenu');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton('New chat');
  await captureScreen(phone, 'newChatMenu');
  await phone.pressButton('New group');
  await phone.app.getByRole('checkbox', { name: /Maya/ }).click();
  await captureScreen(phone, 'newGroupMembers');
  await phone.pressButton('Next');
  await phone.fillField('Group name', 'Film club');
  await captureScreen(phone, 'newGroupName');

  await phone.restartApp();
  await phone.pressTab('Chats');
  await phone.pressButton(/^Maya Lindqvist/);
  await phone.app.getByText('This is why it took so long').waitFor();
  await captureScreen(phone, 'directThread');
  await phone.pressButton(/^Maya: This is why/);
  await captureScreen(phone, 'messageMenu');
  await phone.pressButton('Select text');
  await captureScreen(phone, 'selectText');
  await phone.pressButton('Close');
  await phone.pressButton('Chat options');
  await captureScreen(phone, 'chatMenu');
  await phone.pressButton('Close');
  await phone.pressButton('Send a snap');
  await captureScreen(phone, 'snapMenu');
  await phone.pressButton('Close');

  await phone.setOnline(false);
  await phone.fillField('Message Maya', 'In the tunnel, hold that thought');
  await phone.pressButton('Send');
  await phone.app.getByText('Waiting', { exact: true }).waitFor();
  await captureScreen(phone, 'waitingMessage');
}
