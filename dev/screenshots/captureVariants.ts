import type { Phone } from '../browser/openPhone';
import type { ScreenshotOptions } from './options';
import { waitForRequests, waitForStableLayout } from './screenStability';

async function saveScreenshot(phone: Phone, path: string): Promise<void> {
  await waitForStableLayout(phone);
  const clip = await phone.page.locator('#phone').boundingBox();
  await phone.page.screenshot({
    path,
    clip: clip ?? undefined,
    quality: 90,
    caret: 'initial',
  });
}

/** Writes `PATH_PREFIX.PALETTE.SIZE.TEXT.jpg` for each selected variant, then restores the default display. */
export async function captureVariants(
  phone: Phone,
  pathPrefix: string,
  { paletteNames, sizeNames, textSizeNames }: ScreenshotOptions,
): Promise<void> {
  // The second pass waits for the photos that the first responses refer to.
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    await waitForStableLayout(phone);
    await waitForRequests(phone);
  }
  for (const textSizeName of textSizeNames) {
    await phone.setTextSize(textSizeName);
    // The palette has no effect on layout, so large text needs only one.
    const variantPaletteNames =
      textSizeName === 'text100' ? paletteNames : paletteNames.slice(0, 1);
    for (const sizeName of sizeNames) {
      await phone.setScreenSize(sizeName);
      for (const paletteName of variantPaletteNames) {
        await phone.setPalette(paletteName);
        await saveScreenshot(
          phone,
          `${pathPrefix}.${paletteName}.${sizeName}.${textSizeName}.jpg`,
        );
      }
    }
  }
  await phone.setTextSize('text100');
  await phone.setScreenSize('390x844');
  await waitForStableLayout(phone);
}
