import { formatNameList, getFirstName } from './formatNames';

test('isolates a right-to-left first name', () => {
  expect(getFirstName({ displayName: 'نور حداد' })).toBe(
    '\u200E\u2068نور\u2069',
  );
});

test('leaves a left-to-right first name unchanged', () => {
  expect(getFirstName({ displayName: 'Maya Lindqvist' })).toBe('Maya');
});

test.each([
  [[], ''],
  [['Maya'], 'Maya'],
  [['Maya', 'Theo', 'Amara'], 'Maya, Theo and Amara'],
  [['Maya', 'Theo', 'Amara', 'Kenji'], 'Maya, Theo and 2 others'],
])('formats %j as %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});
