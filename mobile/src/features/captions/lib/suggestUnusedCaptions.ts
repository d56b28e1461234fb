import type { AccountStorage } from '../../../offline/AccountStorage';
import { type CaptionContext, suggestCaptions } from './suggestCaptions';

const HISTORY_KEY = 'recentCaptions';
const HISTORY_MAX_LENGTH = 150;

/** Suggests captions that this account has not seen lately. They are optional, so a storage failure gives none. */
export async function suggestUnusedCaptions(
  storage: AccountStorage,
  context: CaptionContext,
): Promise<string[]> {
  try {
    const recentCaptions =
      (await storage.readValue<string[]>(HISTORY_KEY)) ?? [];
    const captions = suggestCaptions({ ...context, recentCaptions });
    await storage.writeValue(
      HISTORY_KEY,
      [...recentCaptions, ...captions].slice(-HISTORY_MAX_LENGTH),
    );
    return captions;
  } catch {
    return [];
  }
}
