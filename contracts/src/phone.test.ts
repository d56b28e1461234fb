import { expect, test } from 'vitest';

import { createPhoneSchema, normalizePhoneNumber } from './phone';

test.each([
  '07400 123456',
  '0044 7400 123456',
  '+44 (0)7400-123456',
  '\u202a+44 7400\u00a0123456\u202c',
  'tel:+447400123456',
  '＋４４７４００１２３４５６',
])('normalizes %j in region GB', text => {
  expect(normalizePhoneNumber(text, 'GB')).toBe('+447400123456');
});

test.each(['112', '', 'Mum'])('returns null for %j', text => {
  expect(normalizePhoneNumber(text, 'GB')).toBeNull();
});

test('reads a leading 00 as the international prefix when there is no region', () => {
  expect(createPhoneSchema().parse('0044 7400 123456')).toBe('+447400123456');
});

test('rejects a national number when there is no region', () => {
  const { error } = createPhoneSchema().safeParse('07400 123456');

  expect(error.issues[0].message).toContain('country calling code');
});
