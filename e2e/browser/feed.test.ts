import { expect, type Page, test } from '@playwright/test';

import { openPhone } from '../../dev/browser/openPhone';

async function openFeed(page: Page) {
  const phone = await openPhone(page, 'rosa');
  await phone.pressTab('Feed');
  return {
    phone,
    photos: phone.app.getByRole('button', { name: /^Photo by/ }),
  };
}

test('downloads photos before their cards are mounted', async ({ page }) => {
  const photoUrls = new Set<string>();
  page.on('request', request => {
    if (request.url().endsWith('size=feed')) {
      photoUrls.add(request.url());
    }
  });

  const { photos } = await openFeed(page);
  await photos.first().waitFor();

  await expect
    .poll(async () => photoUrls.size - (await photos.count()))
    .toBeGreaterThan(0);
});

for (const tabName of ['Feed', 'Journal', 'Albums']) {
  test(`moves nothing in the ${tabName} tab when its photos arrive`, async ({
    page,
  }) => {
    const pausedRoutes = [];
    await page.route(/\/media\/.*size=/, route => pausedRoutes.push(route));
    const phone = await openPhone(page, 'rosa');
    await phone.pressTab(tabName);
    await expect.poll(() => pausedRoutes.length).toBeGreaterThan(0);
    const button = phone.app
      .getByRole('button', { name: /^(Photo by|Snap from)|snaps/ })
      .first();
    // Hovering waits until the element has stopped moving.
    await button.hover();
    const expectedBox = await button.boundingBox();

    await Promise.all(pausedRoutes.map(route => route.continue()));
    await button.locator('img[src^="blob:"]').first().waitFor();

    expect(await button.boundingBox()).toEqual(expectedBox);
  });
}

test('scrolls to the top when the Feed tab is pressed again', async ({
  page,
}) => {
  const { phone, photos } = await openFeed(page);
  const caption = phone.app.getByText('Up at five, and worth it.');
  await photos.first().hover();
  await page.mouse.wheel(0, 2500);
  await expect(caption).not.toBeInViewport();

  await phone.pressTab('Feed');

  await expect(caption).toBeInViewport();
});

test('zooms the full-screen photo with a pinch', async ({ page }) => {
  const { phone, photos } = await openFeed(page);
  await photos.first().click();
  await phone.app.getByLabel('Post options').waitFor();
  await photos.first().click();
  const photo = phone.app.getByRole('img', { name: /^Photo taken on/ });
  await photo.hover();
  const box = await photo.boundingBox();
  const session = await page.context().newCDPSession(page);
  const moveFingers = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map(direction => ({
        x: box.x + box.width / 2 + direction * distance,
        y: box.y + box.height / 2,
      })),
    });

  await moveFingers('touchStart', 30);
  for (let distance = 40; distance <= 150; distance += 10) {
    await moveFingers('touchMove', distance);
  }

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(box.width * 1.5);
});
