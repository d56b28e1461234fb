import { writeFile } from 'node:fs/promises';

import type { CDPSession } from '@playwright/test';
import sharp from 'sharp';

import type { Phone } from '../browser/openPhone';
import { SCREEN_SIZES, type ScreenSizeName } from '../preview/displayOptions';
import type { ScreenshotOptions } from './options';
import { waitForRequests, waitForStableLayout } from './screenStability';

export const PIXEL_RATIO = 2;
/** The browser's viewport has this size, and scenarios run at it. */
export const DEFAULT_SIZE_NAME = '390x844';

const JPEG_QUALITY = 90;

// Moves the phone's screen to the top left corner of the viewport. The panel wraps below it.
const FRAMELESS_STYLE = `
  body, .phone-frame { padding: 0; justify-content: start; box-shadow: none }
  #phone, .phone-frame { border-radius: 0 !important }`;

/** Copies the whole viewport, because page.screenshot sets a clip, for which Chromium paints the page again. */
async function saveScreenshot(
  session: CDPSession,
  sizeName: ScreenSizeName,
  filePath: string,
): Promise<void> {
  const { data } = await session.send('Page.captureScreenshot', {
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  const image = Buffer.from(data, 'base64');
  if (sizeName === DEFAULT_SIZE_NAME) {
    return writeFile(filePath, image);
  }
  const { width, height } = SCREEN_SIZES[sizeName];
  await sharp(image)
    .extract({
      left: 0,
      top: 0,
      width: width * PIXEL_RATIO,
      height: height * PIXEL_RATIO,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(filePath);
}

/** Writes `PATH_PREFIX.PALETTE.SIZE.TEXT.jpg` for each selected variant, then restores the default sizes. */
export async function captureVariants(
  phone: Phone,
  pathPrefix: string,
  { paletteNames, sizeNames, textSizeNames }: ScreenshotOptions,
): Promise<void> {
  const { page } = phone;
  const session = await page.context().newCDPSession(page);
  await page.addStyleTag({ content: FRAMELESS_STYLE });
  await page.evaluate(() => window.scrollTo(0, 0));
  // The second pass waits for the photos that the first responses refer to.
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    await waitForStableLayout(phone);
    await waitForRequests(phone);
  }
  for (const sizeName of sizeNames) {
    await phone.setScreenSize(sizeName);
    for (const textSizeName of textSizeNames) {
      await phone.setTextSize(textSizeName);
      // The palette has no effect on layout, so large text needs only one.
      const variantPaletteNames =
        textSizeName === 'text100' ? paletteNames : paletteNames.slice(0, 1);
      // Ending on the first palette saves the next variant a render.
      for (const paletteName of variantPaletteNames.toReversed()) {
        await phone.setPalette(paletteName);
        await waitForStableLayout(phone);
        await saveScreenshot(
          session,
          sizeName,
          `${pathPrefix}.${paletteName}.${sizeName}.${textSizeName}.jpg`,
        );
      }
    }
    await phone.setTextSize('text100');
  }
  await phone.setScreenSize(DEFAULT_SIZE_NAME);
  await waitForStableLayout(phone);
  await session.detach();
}
