import { parseBuildVariables } from './parseBuildVariables';

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
])(
  'defaults to the backend on the host machine on %s',
  (platform, expectedUrl) => {
    expect(parseBuildVariables({}, platform).apiUrl).toBe(expectedUrl);
  },
);

test('removes whitespace and a trailing slash from the API address', () => {
  expect(
    parseBuildVariables({ apiUrl: ' https://example.com/api/ ' }, 'ios').apiUrl,
  ).toBe('https://example.com/api');
});

test('reads the optional variables', () => {
  expect(
    parseBuildVariables(
      { facebookAppId: '123', googleMapsApiKey: 'key' },
      'android',
    ),
  ).toMatchObject({ facebookAppId: '123', hasGoogleMapsApiKey: true });
});

test('treats blank variables as unset', () => {
  expect(
    parseBuildVariables(
      { facebookAppId: '', googleMapsApiKey: ' ' },
      'android',
    ),
  ).toMatchObject({ facebookAppId: null, hasGoogleMapsApiKey: false });
});
