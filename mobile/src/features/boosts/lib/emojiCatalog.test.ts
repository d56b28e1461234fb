import {
  EMOJI_GROUP_NAMES,
  getEmojiName,
  listEmojis,
  SKIN_TONES,
} from './emojiCatalog';

function searchEmojis(searchText, skinToneModifier = '') {
  return listEmojis({ searchText, skinToneModifier });
}

test('offers only fully qualified emoji, in every skin tone', () => {
  const singleEmoji = new RegExp('^\\p{RGI_Emoji}$', 'v');
  const emojis = EMOJI_GROUP_NAMES.flatMap(groupName =>
    SKIN_TONES.flatMap(({ modifier }) =>
      listEmojis({ searchText: '', groupName, skinToneModifier: modifier }),
    ),
  );

  expect(new Set(emojis).size).toBeGreaterThan(3000);
  expect(emojis.filter(emoji => !singleEmoji.test(emoji))).toEqual([]);
});

test('matches the words of a name in any order and case', () => {
  expect(searchEmojis(' Japan FLAG ')).toEqual(['🇯🇵']);
});

test('applies the skin tone to search results', () => {
  expect(searchEmojis('thumbs up', '\u{1F3FE}')).toEqual(['👍🏾']);
});

test('finds a typed emoji that lacks its variation selector', () => {
  expect(searchEmojis('\u2764')).toEqual(['\u2764\uFE0F']);
});

test('keeps the skin tone of a typed emoji', () => {
  expect(searchEmojis('👍🏽')).toEqual(['👍🏽']);
});

test('names an emoji that has a skin tone', () => {
  expect(getEmojiName('🙌🏿')).toBe('raising hands');
});
