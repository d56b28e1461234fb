import { pressButton, pressTab } from './interactions';

/** Opens the export card of the only post in the Journal. */
export async function openExportCard(): Promise<void> {
  await pressTab('Journal');
  await pressButton(/^Snap from/);
  await pressButton('Post options');
  await pressButton('Export card');
}
