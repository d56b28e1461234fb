import { assertReleaseEnvironment, getCacheVersion } from './buildEnvironment';

test('accepts an https API address for a release', () => {
  expect(() =>
    assertReleaseEnvironment({ SAMEROLL_API_URL: 'https://api.example.com' }),
  ).not.toThrow();
});

test.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
])('rejects the API address %p for a release', apiUrl => {
  expect(() => assertReleaseEnvironment({ SAMEROLL_API_URL: apiUrl })).toThrow(
    'SAMEROLL_API_URL',
  );
});

test.each([
  'SAMEROLL_API_URL',
  'SAMEROLL_FACEBOOK_APP_ID',
  'SAMEROLL_GOOGLE_MAPS_API_KEY',
])('changes the cache version when %s changes', name => {
  expect(getCacheVersion({ [name]: 'a' })).not.toBe(
    getCacheVersion({ [name]: 'b' }),
  );
});
