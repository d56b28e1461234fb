import { ServiceError } from './serviceError';

const VARIATION_SELECTORS = /\uFE0E|\uFE0F/g;
// Such a character renders as text unless U+FE0F or a skin tone follows it.
const TEXT_DEFAULT_CHARACTERS =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;
const SINGLE_EMOJI = new RegExp('^\\p{RGI_Emoji}$', 'v');

/** Returns the fully qualified form of the emoji, so that all of its spellings compare equal. */
export function parseEmoji(text: string): string {
  const emoji = text
    .trim()
    .replace(VARIATION_SELECTORS, '')
    .replace(TEXT_DEFAULT_CHARACTERS, '$&\uFE0F');
  if (!SINGLE_EMOJI.test(emoji)) {
    throw new ServiceError(
      'validation_failed',
      `emoji must be exactly one emoji, received ${JSON.stringify(text)}`,
    );
  }
  return emoji;
}
