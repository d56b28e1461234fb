import { expect, type Page, type Request } from '@playwright/test';

import type { Phone } from '../browser/openPhone';

const API_URL_PATTERN = /\/api\//;
const REQUEST_TIMEOUT_MS = 30_000;

// A screen that never stops changing is captured after maxFrameCount frames.
const FRAME_COUNTS = { stableFrameCount: 4, maxFrameCount: 120 };

const pendingRequests = new WeakMap<Page, Set<Request>>();

/** Records the API requests of page for waitForRequests. */
export function trackRequests(page: Page): void {
  const requests = new Set<Request>();
  pendingRequests.set(page, requests);
  page.on('request', request => {
    if (API_URL_PATTERN.test(request.url())) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  page.on('framedetached', () => requests.clear());
}

/** Leaves each later API request of page unanswered, so that its screens keep loading. */
export async function stallRequests(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, route => {
    pendingRequests.get(page)?.delete(route.request());
  });
}

/** Answers each later API request of page with status 500. */
export async function failRequests(page: Page): Promise<void> {
  const json = { code: 'internal_error', message: 'Injected fault' };
  await page.route(API_URL_PATTERN, route =>
    route.fulfill({ status: 500, json }),
  );
}

export async function waitForRequests({ page }: Phone): Promise<void> {
  await expect
    .poll(() => pendingRequests.get(page)?.size, {
      intervals: [50],
      timeout: REQUEST_TIMEOUT_MS,
    })
    .toBe(0);
}

/** Waits until the app's images are decoded and its DOM has stopped changing. */
export function waitForStableLayout({ app }: Phone): Promise<void> {
  return app
    .locator('body')
    .evaluate(async (body, { stableFrameCount, maxFrameCount }) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (
        let frameIndex = 0;
        frameIndex < maxFrameCount && unchangedFrameCount < stableFrameCount;
        frameIndex++
      ) {
        unchangedFrameCount++;
        await new Promise(requestAnimationFrame);
        await Promise.allSettled(
          Array.from(document.images)
            .filter(image => !image.complete)
            .map(image => image.decode()),
        );
      }
      observer.disconnect();
    }, FRAME_COUNTS);
}
