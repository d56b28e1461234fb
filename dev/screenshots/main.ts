import { mkdir } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../browser/chromiumOptions';
import { startTemporaryPreview } from '../browser/startTemporaryPreview';
import { captureScenario } from './captureScenario';
import { parseOptions } from './options';

try {
  const options = parseOptions();
  await mkdir(options.outputDirectory, { recursive: true });
  const [browser, preview] = await Promise.all([
    chromium.launch(getLaunchOptions()),
    startTemporaryPreview(),
  ]);
  for (const name of options.scenarioNames) {
    await captureScenario(browser, preview.url, name, options).catch(
      (error: Error) => {
        console.error(`Scenario ${name} failed: ${error.stack}`);
        process.exitCode = 1;
      },
    );
  }
  await browser.close();
  await preview.stopPreview();
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
