import { createHash } from 'node:crypto';

import { hashContacts } from './hashContacts';

test('gives every spelling of a number the SHA-256 of its E.164 form', () => {
  const contact = {
    name: 'Ana',
    phoneNumbers: ['07400 123456', '0044 7400 123456', '+44 (0)7400-123456'],
  };
  const expectedHash = createHash('sha256')
    .update('+447400123456')
    .digest('hex');

  expect([...hashContacts([contact], 'GB')]).toEqual([[expectedHash, 'Ana']]);
});

test('hashes each distinct number of a contact', () => {
  expect(
    hashContacts(
      [{ name: 'Ana', phoneNumbers: ['07400 123456', '+1 202 555 0100'] }],
      'GB',
    ).size,
  ).toBe(2);
});

test('drops a short code', () => {
  expect(
    hashContacts([{ name: 'Emergency', phoneNumbers: ['112'] }], 'GB').size,
  ).toBe(0);
});
