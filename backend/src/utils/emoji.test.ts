import { expect, test } from 'vitest';

import { parseEmoji } from './emoji';

test.each([
  ['a heart without its selector', '\u2764', '\u2764\uFE0F'],
  ['a heart in text style', '\u2764\uFE0E', '\u2764\uFE0F'],
  ['a redundant selector', '🔥\uFE0F', '🔥'],
  ['a keycap without its selector', '1\u20E3', '1\uFE0F\u20E3'],
  ['a joined sequence', '\u{1F3F3}\u200D🌈', '\u{1F3F3}\uFE0F\u200D🌈'],
  ['a selector before a skin tone', '\u270C\uFE0F🏽', '\u270C🏽'],
  ['a flag between spaces', ' 🇯🇵 ', '🇯🇵'],
])('normalizes %s', (_description, text, expected) => {
  expect(parseEmoji(text)).toBe(expected);
});

test.each(['', 'abc', '1', '🔥🔥', '🔥a', '🇯', '🔥\u200D🔥', '\0'])(
  'rejects %j',
  text => {
    expect(() => parseEmoji(text)).toThrow('exactly one emoji');
  },
);
