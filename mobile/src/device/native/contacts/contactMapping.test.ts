import { mapContacts } from './contactMapping';

const phoneNumbers = [
  { label: 'mobile', number: '07400 123456' },
  { label: 'work', number: '+44 20 7946 0000' },
];

test('keeps every number as typed', () => {
  expect(mapContacts([{ phoneNumbers }])[0].phoneNumbers).toEqual([
    '07400 123456',
    '+44 20 7946 0000',
  ]);
});

test('omits a contact without a number', () => {
  expect(mapContacts([{ givenName: 'Ana', phoneNumbers: [] }])).toEqual([]);
});

test.each([
  [{ displayName: 'Dr Ana Ruiz', givenName: 'Ana' }, 'Dr Ana Ruiz'],
  [{ givenName: 'Ana', familyName: 'Ruiz' }, 'Ana Ruiz'],
  [{ givenName: null, familyName: 'Ruiz' }, 'Ruiz'],
  [{ givenName: '', familyName: '', company: 'Bakery' }, 'Bakery'],
])('names the contact %j as %s', (names, expectedName) => {
  expect(mapContacts([{ ...names, phoneNumbers }])[0].name).toBe(expectedName);
});
