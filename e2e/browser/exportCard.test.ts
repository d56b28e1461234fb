import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { openSeededExportCard } from '../../dev/browser/exportSteps';
import { openPhone } from '../../dev/browser/openPhone';

const TIME_STAMP_REGION = { left: 54, top: 1560, width: 540, height: 160 };

test('exports a grayscale 1080x1920 card with a visible time stamp', async ({
  page,
}) => {
  const phone = await openPhone(page, 'rosa');
  await openSeededExportCard(phone, 'Nobody wanted to drive home');

  await phone.pressButton('Share card');

  const uri = await phone.panel
    .getByRole('link', { name: 'Share sheet' })
    .getAttribute('href');
  const card = sharp(Buffer.from(uri.split(',')[1], 'base64'));
  const readChannel = channel =>
    card.clone().extractChannel(channel).raw().toBuffer();
  const stampBytes = await card
    .clone()
    .extract(TIME_STAMP_REGION)
    .raw()
    .toBuffer();
  expect(await card.metadata()).toMatchObject({ width: 1080, height: 1920 });
  expect((await readChannel('red')).equals(await readChannel('blue'))).toBe(
    true,
  );
  expect(
    stampBytes.filter(value => value > 200).length / stampBytes.length,
  ).toBeGreaterThan(0.05);
});
