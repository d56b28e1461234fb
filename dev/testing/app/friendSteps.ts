import { pressButton, pressTab } from './interactions';

/** Starts on any tab. */
export async function openFriendsTab(name: string | RegExp): Promise<void> {
  await pressTab('Feed');
  await pressButton(/^Friends/);
  await pressTab(name);
}
