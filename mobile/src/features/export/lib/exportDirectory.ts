import type { AccountStorage } from '../../../offline/AccountStorage';

/**
 * Holds the files of the latest export. The next export or a sign-out empties it, and nothing
 * sooner, because the receiving app can read a shared file after the share sheet has closed.
 */
export function getExportDirectory(storage: AccountStorage): string {
  return `${storage.cacheDirectory}/export`;
}
