import type { Phone } from '../browser/openPhone';
import type { ScenarioContext } from './scenario';

/** Captures each top-level list. It starts on any tab and ends on the Feed. */
export async function captureLists(
  phone: Phone,
  captureScreen: ScenarioContext['captureScreen'],
): Promise<void> {
  for (const tabName of ['Albums', 'Chats', 'Journal', 'Feed']) {
    await phone.pressTab(tabName);
    await captureScreen(phone, tabName.toLowerCase());
  }
  for (const buttonName of ['Friends', 'Activity']) {
    await phone.pressButton(new RegExp(`^${buttonName}`));
    await captureScreen(phone, buttonName.toLowerCase());
    await phone.pressButton('Back');
  }
}
