import type { Phone } from './openPhone';

/** Opens the export card of the recent Journal post with this caption. */
export async function openSeededExportCard(
  phone: Phone,
  caption: string,
): Promise<void> {
  await phone.pressTab('Journal');
  await phone.pressButton(new RegExp(`^Snap from .*${caption}`));
  await phone.pressButton('Post options');
  await phone.pressButton('Export card');
  await phone.app
    .getByRole('button', { name: 'Save to photos', disabled: false })
    .waitFor();
}
