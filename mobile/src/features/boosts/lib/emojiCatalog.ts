import emojiGroups from 'unicode-emoji-json/data-by-group.json';

// Phones that the app supports draw newer emoji as empty boxes.
const MAX_EMOJI_VERSION = 14;
const SELECTORS_AND_SKIN_TONES = /\uFE0F|\p{Emoji_Modifier}/gu;
// In "people holding hands", the handshake between the two people takes no skin tone.
const SKIN_TONE_BASES = /(?!🤝\u200D)(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export const SKIN_TONES = [
  { name: 'Default skin tone', modifier: '' },
  { name: 'Light skin tone', modifier: '\u{1F3FB}' },
  { name: 'Medium-light skin tone', modifier: '\u{1F3FC}' },
  { name: 'Medium skin tone', modifier: '\u{1F3FD}' },
  { name: 'Medium-dark skin tone', modifier: '\u{1F3FE}' },
  { name: 'Dark skin tone', modifier: '\u{1F3FF}' },
];

export const EMOJI_GROUP_NAMES = emojiGroups.map(group => group.name);

const ENTRIES = emojiGroups.flatMap(group =>
  group.emojis.map(entry => ({ ...entry, groupName: group.name })),
);

function getBaseEmoji(emoji: string): string {
  return emoji.replace(SELECTORS_AND_SKIN_TONES, '');
}

const NAME_BY_BASE_EMOJI = new Map(
  ENTRIES.map(({ emoji, name }) => [getBaseEmoji(emoji), name]),
).set('\u2764', 'heart');

export function getEmojiName(emoji: string): string {
  return NAME_BY_BASE_EMOJI.get(getBaseEmoji(emoji)) ?? emoji;
}

export function applySkinTone(emoji: string, modifier: string): string {
  return modifier ? emoji.replace(SKIN_TONE_BASES, `$1${modifier}`) : emoji;
}

interface EmojiFilter {
  /** Words of a name, or an emoji itself. It searches every group. */
  searchText: string;
  groupName?: string;
  skinToneModifier: string;
}

export function listEmojis({
  searchText,
  groupName,
  skinToneModifier,
}: EmojiFilter): string[] {
  const term = searchText.trim();
  const words = term.toLowerCase().split(/\s+/);
  const typedEntry = ENTRIES.find(
    ({ emoji }) => getBaseEmoji(emoji) === getBaseEmoji(term),
  );
  if (typedEntry) {
    return [/\p{Emoji_Modifier}/u.test(term) ? term : typedEntry.emoji];
  }
  return ENTRIES.filter(
    entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION,
  )
    .filter(entry =>
      term
        ? words.every(word => entry.name.toLowerCase().includes(word))
        : entry.groupName === groupName,
    )
    .map(({ emoji, skin_tone_support: hasSkinTones }) =>
      hasSkinTones ? applySkinTone(emoji, skinToneModifier) : emoji,
    );
}
