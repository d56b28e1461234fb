import path from 'node:path';

import type { Browser } from '@playwright/test';
import axios from 'axios';

import { openPhone } from '../browser/openPhone';
import type { PreviewTemplate } from '../browser/previewTemplate';
import { SCREEN_SIZES } from '../preview/displayOptions';
import {
  captureVariants,
  DEFAULT_SIZE_NAME,
  PIXEL_RATIO,
} from './captureVariants';
import type { ScreenshotOptions } from './options';
import type { ScenarioContext } from './scenario';
import { trackRequests } from './screenStability';

const ACTION_TIMEOUT_MS = 60_000;

/** Runs scenarios/SCENARIO_NAME.ts. When it fails, each of its pages is saved as `*.failure.jpg`. */
export async function captureScenario(
  browser: Browser,
  template: PreviewTemplate,
  scenarioName: string,
  options: ScreenshotOptions,
): Promise<void> {
  const pathPrefix = path.join(options.outputDirectory, scenarioName);
  const { url, backend, stopPreview } = await template.startPreview();
  const { width, height } = SCREEN_SIZES[DEFAULT_SIZE_NAME];
  const browserContext = await browser.newContext({
    baseURL: url,
    viewport: { width, height },
    deviceScaleFactor: PIXEL_RATIO,
    // Sheets then open without an animation.
    reducedMotion: 'reduce',
  });
  browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
  browserContext.on('page', trackRequests);
  browserContext.on('weberror', webError => console.error(webError.error()));

  const context: ScenarioContext = {
    async openPhone(userKey, preparePage) {
      const page = await browserContext.newPage();
      await preparePage?.(page);
      return openPhone(page, userKey);
    },
    captureScreen: (phone, screenName) =>
      captureVariants(phone, `${pathPrefix}-${screenName}`, options),
    async createClient(userKey) {
      const { token } = await backend.createSeedUserSession(userKey);
      return axios.create({
        baseURL: backend.url,
        headers: { Authorization: `Bearer ${token}` },
        proxy: false,
      });
    },
  };

  try {
    const { runScenario } = await import(`./scenarios/${scenarioName}.ts`);
    await runScenario(context);
  } catch (error) {
    for (const [index, page] of browserContext.pages().entries()) {
      await page.screenshot({ path: `${pathPrefix}-${index}.failure.jpg` });
    }
    throw error;
  } finally {
    await browserContext.close();
    await stopPreview();
  }
}
