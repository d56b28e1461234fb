import { renderApp } from '../renderApp';
import type { TestBackend } from '../testBackend';
import type { TestUser } from '../testUser';
import { pressButton, pressTab } from './interactions';

/** Starts on any tab. */
export async function openSettings(): Promise<void> {
  await pressTab('Journal');
  await pressButton('Settings');
}

export async function renderSettings(backend: TestBackend, user: TestUser) {
  const { device } = await renderApp(backend, user);
  await openSettings();
  return device;
}
