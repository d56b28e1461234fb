import { formatNameList } from './formatNames';

test.each([
  [[], ''],
  [['Maya'], 'Maya'],
  [['Maya', 'Theo', 'Amara'], 'Maya, Theo and Amara'],
  [['Maya', 'Theo', 'Amara', 'Kenji'], 'Maya, Theo and 2 others'],
])('formats %j as %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});
