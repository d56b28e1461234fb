import { expect, test } from '@playwright/test';

import { openPhone } from '../../dev/browser/openPhone';

// The preview's file store serves each cached photo as an object URL.
const CACHED_PHOTO_SELECTOR = 'img[src^="blob:"]';

test('shows the seeded feed with its photos after an offline restart', async ({
  page,
}) => {
  const phone = await openPhone(page, 'rosa');
  const photo = phone.app.locator(CACHED_PHOTO_SELECTOR).first();
  await phone.pressTab('Feed');
  await expect(photo).toBeVisible();

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.pressTab('Feed');

  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
