import { isReadBackError } from './saveError';

test('recognizes the rejection that follows a save with add-only access', () => {
  expect(
    isReadBackError({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' }),
  ).toBe(true);
});

test.each([
  [
    'a Photos failure',
    { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' },
  ],
  [
    'denied access',
    { code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain' },
  ],
  ['an Android failure', { code: 'E_UNABLE_TO_SAVE' }],
])('treats %s as a failed save', (_name, error) => {
  expect(isReadBackError(error)).toBe(false);
});
