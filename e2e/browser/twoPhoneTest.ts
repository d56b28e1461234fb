import { type Page, test as baseTest } from '@playwright/test';

/** Adds otherPage, in a window of its own: Chromium draws a background tab only once a second. */
export const test = baseTest.extend<{ otherPage: Page }>({
  async otherPage({ browser }, runTest) {
    const page = await browser.newPage();
    await runTest(page);
    await page.close();
  },
});
