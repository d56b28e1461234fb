import { convertPathToUri, convertUriToPath } from './fileUri';

test('escapes reserved characters in a path', () => {
  expect(convertPathToUri('/Application Support/#1.jpg')).toBe(
    'file:///Application%20Support/%231.jpg',
  );
});

test.each([
  'file:///cache/a%20b.jpg',
  'file:/cache/a%20b.jpg',
  '/cache/a b.jpg',
])('converts %s to a path', uri => {
  expect(convertUriToPath(uri)).toBe('/cache/a b.jpg');
});
