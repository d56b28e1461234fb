import { expect, test } from 'vitest';

import {
  createLineSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  normalizeCode,
} from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('accepts maxLength multi-code-point graphemes', () => {
  expect(
    createOptionalTextSchema(300).safeParse(FAMILY_EMOJI.repeat(300)).success,
  ).toBe(true);
});

test('rejects one grapheme more than maxLength', () => {
  const { error } = createOptionalTextSchema(300).safeParse(
    FAMILY_EMOJI.repeat(301),
  );

  expect(error.issues[0].message).toBe('must be at most 300 graphemes');
});

test('rejects a single grapheme that exceeds the byte ceiling', () => {
  const { error } = createOptionalTextSchema(10).safeParse(
    `a${'\u0301'.repeat(500)}`,
  );

  expect(error.issues[0].message).toContain('400 bytes');
});

test.each(['a\0b', 'a\ud83d'])('rejects the unstorable text %j', text => {
  expect(createOptionalTextSchema(10).safeParse(text).success).toBe(false);
});

test.each(['', ' \n', '\u200b', '\u3164'])(
  'rejects the blank text %j when required',
  text => {
    expect(createRequiredTextSchema(10).safeParse(text).success).toBe(false);
  },
);

test('normalizes composition, line endings and outer spaces', () => {
  expect(createRequiredTextSchema(20).parse(' cafe\u0301\r\nbar ')).toBe(
    'café\nbar',
  );
});

test('collapses whitespace inside a line', () => {
  expect(createLineSchema(9).parse('Ana \n\u00a0 Silva')).toBe('Ana Silva');
});

test.each([
  ' 123 456 ',
  '123-456',
  '123–456',
  '１２３４５６',
  '١٢٣٤٥٦',
  '۱۲۳۴۵۶',
  '\u202a123456\u202c',
])('normalizes the code %j', code => {
  expect(normalizeCode(code)).toBe('123456');
});
