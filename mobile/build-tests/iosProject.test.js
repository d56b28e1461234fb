import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse, parseOpenStep } from 'plist';

import { name as appName } from '../app.json';

const IOS_DIRECTORY = path.join(__dirname, '../ios');

function readIosFile(relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = parse(readIosFile('Sameroll/Info.plist'));
const appDelegateSource = readIosFile('Sameroll/AppDelegate.swift');
const { objects } = parseOpenStep(
  readIosFile('Sameroll.xcodeproj/project.pbxproj'),
);

function getTargetSettings(configurationName) {
  return Object.values(objects).find(
    object =>
      object.name === configurationName && object.buildSettings.PRODUCT_NAME,
  ).buildSettings;
}

test.each(['Debug', 'Release'])(
  'uses the bundle identifier app.sameroll in %s',
  name => {
    expect(getTargetSettings(name).PRODUCT_BUNDLE_IDENTIFIER).toBe(
      'app.sameroll',
    );
  },
);

test.each(['Debug', 'Release'])(
  'signs with the HealthKit entitlement in %s',
  name => {
    const entitlements = parse(
      readIosFile(getTargetSettings(name).CODE_SIGN_ENTITLEMENTS),
    );

    expect(entitlements['com.apple.developer.healthkit']).toBe(true);
  },
);

test.each([
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('gives a reason in %s', key => {
  expect(infoPlist[key]).toMatch(/^Sameroll .+\.$/);
});

test('has no empty string in Info.plist', () => {
  expect(Object.values(infoPlist)).not.toContain('');
});

test('may query the Instagram story scheme', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('instagram-stories');
});

test('allows cleartext HTTP on the local network only', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('names a scene delegate class that exists', () => {
  const [configuration] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = configuration.UISceneDelegateClassName.split('.');

  expect(appDelegateSource).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('covers the window for the app switcher snapshot', () => {
  expect(appDelegateSource).toMatch(
    /func sceneDidEnterBackground.*addSubview\(snapshotCover\).*func sceneWillEnterForeground.*snapshotCover\.removeFromSuperview/s,
  );
});

test('starts the component that index.js registers', () => {
  expect(appDelegateSource).toContain(`withModuleName: "${appName}"`);
});

test('copies the privacy manifest into the app', () => {
  const { files } = Object.values(objects).find(
    object => object.isa === 'PBXResourcesBuildPhase',
  );

  expect(files.map(id => objects[objects[id].fileRef].name)).toContain(
    'PrivacyInfo.xcprivacy',
  );
});

test('declares no tracking in the privacy manifest', () => {
  expect(
    parse(readIosFile('Sameroll/PrivacyInfo.xcprivacy')).NSPrivacyTracking,
  ).toBe(false);
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
  'has every image that %s lists',
  assetName => {
    const directory = `Sameroll/Images.xcassets/${assetName}`;
    const { images } = JSON.parse(readIosFile(`${directory}/Contents.json`));

    const missingImages = images.filter(
      image => !existsSync(path.join(IOS_DIRECTORY, directory, image.filename)),
    );

    expect(missingImages).toEqual([]);
  },
);
