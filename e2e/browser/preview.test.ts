import { expect, test } from '@playwright/test';

import { openPhone } from '../../dev/browser/openPhone';

// The preview's file store serves each cached photo as an object URL.
const CACHED_PHOTO_SELECTOR = 'img[src^="blob:"]';

/** Reads the preview's key-value store, which is an IndexedDB database. */
function readStoredText(page) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const { name } = (await indexedDB.databases()).find(database =>
      database.name.endsWith('/keyValues'),
    );
    const database = await waitForResult(indexedDB.open(name));
    const store = database.transaction('entries').objectStore('entries');
    return (await waitForResult(store.getAll())).join();
  });
}

test('shows the seeded feed with its photos after an offline restart', async ({
  page,
}) => {
  const phone = await openPhone(page, 'rosa');
  const photo = phone.app.locator(CACHED_PHOTO_SELECTOR).first();
  await phone.pressTab('Feed');
  await expect(photo).toBeVisible();
  // The app stores its queries at most once a second.
  await expect
    .poll(() => readStoredText(page))
    .toContain('Up at five, and worth it.');

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.pressTab('Feed');

  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
