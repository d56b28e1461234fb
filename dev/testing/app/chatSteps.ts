import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from './interactions';

/** Starts on any tab. */
export async function openThread(title: string): Promise<void> {
  await pressTab(/^Chats/);
  await pressButton(new RegExp(`^${title}, `));
}

export async function sendTypedText(
  fieldLabel: string,
  text: string,
): Promise<void> {
  await fillField(fieldLabel, text);
  await pressButton('Send');
}

/** Waits for a text that the server has confirmed. senderName is a first name, or "You". */
export function findSentText(senderName: string, text: string) {
  return screen.findByRole('button', {
    name: new RegExp(`^${senderName}: ${text}, `),
  });
}
