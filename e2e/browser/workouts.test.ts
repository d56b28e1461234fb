import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { openPhone } from '../../dev/browser/openPhone';

/** Counts the bright orange pixels in the lower half of the flyover, which is below the horizon. */
async function countGlowingPixels(flyover) {
  const pixels = await sharp(await flyover.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  let pixelCount = 0;
  for (let index = pixels.length - 3; index > pixels.length / 2; index -= 3) {
    pixelCount += Number(pixels[index] > 220 && pixels[index + 2] < 120);
  }
  return pixelCount;
}

test('does not open the Swap picker for quick presses of two tabs', async ({
  page,
}) => {
  const { app } = await openPhone(page, 'jonas');
  const feedTab = await app.getByRole('tab', { name: 'Feed' }).boundingBox();
  const journalTab = await app
    .getByRole('tab', { name: 'Journal' })
    .boundingBox();

  await page.mouse.click(feedTab.x + 30, feedTab.y + 30);
  await page.mouse.click(journalTab.x + 30, journalTab.y + 30);

  await expect(
    app.getByRole('heading', { name: 'Journal', exact: true }),
  ).toBeVisible();
  await expect(app.getByText('Choose your fifth tab')).toBeHidden();
});

test('highlights the travelled route when the flyover is scrubbed', async ({
  page,
}) => {
  const phone = await openPhone(page, 'noor');
  const { app, panel } = phone;
  await panel.getByLabel('Reduce motion').check();
  await app.getByRole('tab', { name: 'Albums' }).dblclick();
  await app.getByRole('radio', { name: /^Workouts/ }).click();
  await phone.pressButton('Allow health access');
  await phone.pressButton(/ hike,/);
  await phone.pressButton('Play flyover');
  const flyover = app.getByRole('img', { name: '3D flyover of the route' });
  expect(await countGlowingPixels(flyover)).toBeLessThan(400);

  await app.getByRole('slider').click();

  await expect.poll(() => countGlowingPixels(flyover)).toBeGreaterThan(600);
});
