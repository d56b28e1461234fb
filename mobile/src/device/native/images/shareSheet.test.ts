import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({
  Social: { InstagramStories: 'instagramstories' },
  open: jest.fn(),
  shareSingle: jest.fn(),
  isPackageInstalled: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('shares a file by URI without failing on cancellation', async () => {
  await createShareSheet(null).shareFile('/cache/card.jpg', 'image/jpeg');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/card.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('offers no story target when the build has no Facebook app id', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await createShareSheet(null).canShareToInstagramStory()).toBe(false);
});

test.each([true, false])(
  'reports the story target on iOS when isInstalled is %s',
  async isInstalled => {
    Linking.canOpenURL.mockResolvedValue(isInstalled);

    expect(await createShareSheet('123').canShareToInstagramStory()).toBe(
      isInstalled,
    );
  },
);

test.each([true, false])(
  'reports the story target on Android when isInstalled is %s',
  async isInstalled => {
    jest.replaceProperty(Platform, 'OS', 'android');
    // The library sends this message in both cases.
    Share.isPackageInstalled.mockResolvedValue({
      isInstalled,
      message: 'Package is Installed',
    });

    expect(await createShareSheet('123').canShareToInstagramStory()).toBe(
      isInstalled,
    );
  },
);

test('sends the image and the Facebook app id to the story target', async () => {
  await createShareSheet('123').shareToInstagramStory('/cache/card.jpg');

  expect(Share.shareSingle).toHaveBeenCalledWith(
    expect.objectContaining({
      social: 'instagramstories',
      appId: '123',
      backgroundImage: 'file:///cache/card.jpg',
    }),
  );
});
