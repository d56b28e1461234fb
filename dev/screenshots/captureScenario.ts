import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { VIEWPORT } from '../browser/chromiumOptions';
import { openPhone } from '../browser/openPhone';
import type { ScreenshotOptions } from './options';
import type { ScenarioContext } from './scenario';

const ACTION_TIMEOUT_MS = 20_000;
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 6;

/** Captures until two frames are equal. A screen that never stops moving yields its last frame. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let index = 0; index < MAX_FRAME_COUNT; index++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page
      .locator('#phone')
      .screenshot({ style: '#phone { border-radius: 0 !important }' });
    if (frame.equals(previousFrame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}

/** Runs scenarios/SCENARIO_NAME.ts. When it fails, each of its pages is saved as `*.failure.png`. */
export async function captureScenario(
  browser: Browser,
  previewUrl: string,
  scenarioName: string,
  { outputDirectory, paletteNames, sizeNames }: ScreenshotOptions,
): Promise<void> {
  const pathPrefix = path.join(outputDirectory, scenarioName);
  const browserContext = await browser.newContext({
    baseURL: previewUrl,
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
  });
  browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
  browserContext.on('weberror', webError => console.error(webError.error()));

  const context: ScenarioContext = {
    openPhone: async userKey =>
      openPhone(await browserContext.newPage(), userKey),
    async captureScreen(phone, screenName) {
      for (const sizeName of sizeNames) {
        await phone.setScreenSize(sizeName);
        for (const paletteName of paletteNames) {
          await phone.setPalette(paletteName);
          const filePath = `${pathPrefix}-${screenName}.${paletteName}.${sizeName}.png`;
          await writeFile(filePath, await captureStableFrame(phone.page));
          console.log(filePath);
        }
      }
    },
  };

  try {
    const { runScenario } = await import(`./scenarios/${scenarioName}.ts`);
    await runScenario(context);
  } catch (error) {
    for (const [index, page] of browserContext.pages().entries()) {
      await page.screenshot({ path: `${pathPrefix}-${index}.failure.png` });
    }
    throw error;
  } finally {
    await browserContext.close();
  }
}
