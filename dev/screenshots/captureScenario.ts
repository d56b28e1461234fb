import path from 'node:path';

import type { Browser } from '@playwright/test';
import axios from 'axios';

import { VIEWPORT } from '../browser/chromiumOptions';
import { openPhone } from '../browser/openPhone';
import type { PreviewTemplate } from '../browser/previewTemplate';
import { captureVariants } from './captureVariants';
import type { ScreenshotOptions } from './options';
import type { ScenarioContext } from './scenario';
import { trackRequests } from './screenStability';

const ACTION_TIMEOUT_MS = 30_000;
const FRAMELESS_STYLE =
  '#phone, .phone-frame { border-radius: 0 !important; box-shadow: none }';

/** Runs scenarios/SCENARIO_NAME.ts. When it fails, each of its pages is saved as `*.failure.jpg`. */
export async function captureScenario(
  browser: Browser,
  template: PreviewTemplate,
  scenarioName: string,
  options: ScreenshotOptions,
): Promise<void> {
  const pathPrefix = path.join(options.outputDirectory, scenarioName);
  const { url, backend, stopPreview } = await template.startPreview();
  const browserContext = await browser.newContext({
    baseURL: url,
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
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
    async captureScreen(phone, screenName) {
      await phone.page.addStyleTag({ content: FRAMELESS_STYLE });
      await captureVariants(phone, `${pathPrefix}-${screenName}`, options);
    },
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
