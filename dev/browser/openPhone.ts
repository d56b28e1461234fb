import type { Page } from '@playwright/test';

import {
  type PaletteName,
  SCREEN_SIZES,
  type ScreenSizeName,
  type TextSizeName,
} from '../preview/displayOptions';
import type { SeedUserKey } from '../seed/seedUsers';

// The first load waits for Vite to bundle the dependencies.
const LAUNCH_TIMEOUT_MS = 120_000;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Opens the preview in page, signed in as a seeded user, or signed out. */
export async function openPhone(page: Page, userKey?: SeedUserKey) {
  const app = page.frameLocator('#phone');
  const panel = page.getByRole('complementary', { name: 'Control panel' });

  async function launchApp(path: string) {
    await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
    await panel
      .getByRole('heading', { level: 1 })
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  await launchApp(userKey ? `/?user=${userKey}` : '/');
  return {
    page,
    /** Locates elements in the app. */
    app,
    /** Locates the controls of the panel. */
    panel,
    pressButton: (name: string | RegExp) =>
      app.getByRole('button', { name, exact: true }).click(),
    pressTab: (name: string | RegExp) => app.getByRole('tab', { name }).click(),
    fillField: (name: string | RegExp, text: string) =>
      app.getByRole('textbox', { name, exact: true }).fill(text),
    /** A cold start that keeps the keychain, the key-value store and the files. */
    restartApp: () => launchApp('/'),
    setOnline: (isOnline: boolean) =>
      Promise.all([
        page.waitForResponse(/\/control\/connection/),
        panel.getByLabel('Offline').setChecked(!isOnline),
      ]),
    setCameraFile: (path: string) =>
      panel.getByLabel('Photo file').setInputFiles(path),
    setPalette: (name: PaletteName) =>
      panel.getByLabel('Palette').selectOption(name),
    async setScreenSize(name: ScreenSizeName) {
      await panel.getByLabel('Size').selectOption(name);
      await page
        .locator(`#phone[width="${SCREEN_SIZES[name].width}"]`)
        .waitFor();
    },
    setTextSize: (name: TextSizeName) =>
      panel.getByLabel('Text', { exact: true }).selectOption(name),
  };
}
