import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../browser/chromiumOptions';
import {
  createPreviewTemplate,
  type PreviewTemplate,
} from '../browser/previewTemplate';
import { captureScenario } from './captureScenario';
import { PIXEL_RATIO } from './captureVariants';
import { parseOptions, type ScreenshotOptions } from './options';

// Each worker holds a browser, and a backend with its own PostgreSQL connections.
const MAX_WORKER_COUNT = 4;

/** Takes scenarios from the shared pendingNames until it is empty. */
async function runWorker(
  pendingNames: string[],
  template: PreviewTemplate,
  options: ScreenshotOptions,
): Promise<void> {
  const launchOptions = getLaunchOptions();
  launchOptions.args?.push(`--force-device-scale-factor=${PIXEL_RATIO}`);
  const browser = await chromium.launch(launchOptions);
  for (let name = pendingNames.shift(); name; name = pendingNames.shift()) {
    const startTime = Date.now();
    try {
      await captureScenario(browser, template, name, options);
      console.log(`${name}: ${Math.round((Date.now() - startTime) / 1000)} s`);
    } catch (error) {
      console.error(`Scenario ${name} failed:`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

try {
  const options = parseOptions();
  await mkdir(options.outputDirectory, { recursive: true });
  const template = await createPreviewTemplate();
  const pendingNames = [...options.scenarioNames];
  const workerCount = Math.min(
    pendingNames.length,
    availableParallelism(),
    MAX_WORKER_COUNT,
  );
  await Promise.all(
    Array.from({ length: workerCount }, () =>
      runWorker(pendingNames, template, options),
    ),
  ).finally(template.deleteData);
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
