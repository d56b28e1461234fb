import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { name as appName } from '../app.json';

const ANDROID_DIRECTORY = path.join(__dirname, '../android');

function readAndroidFile(relativePath) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

function parseMainXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readAndroidFile(`app/src/main/${relativePath}`), true);
}

const { manifest } = parseMainXml('AndroidManifest.xml');
const { application, 'uses-permission': permissions } = manifest;
const appGradle = readAndroidFile('app/build.gradle');
const mainActivitySource = readAndroidFile(
  'app/src/main/java/app/sameroll/MainActivity.kt',
);

function findByName(elements, name) {
  return elements.find(element => element.name === name);
}

test('requests exactly the expected permissions', () => {
  const names = permissions
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name);

  expect(names).toEqual([
    'android.permission.INTERNET',
    'android.permission.CAMERA',
    'android.permission.READ_CONTACTS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_EXERCISE_ROUTES',
    'android.permission.health.READ_DISTANCE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('limits the storage permission to Android 9', () => {
  expect(
    findByName(permissions, 'android.permission.WRITE_EXTERNAL_STORAGE'),
  ).toMatchObject({ maxSdkVersion: '28', node: 'replace' });
});

test('may query the Instagram package', () => {
  expect(manifest.queries.package.name).toBe('com.instagram.android');
});

test('disables cloud backups', () => {
  expect(application.allowBackup).toBe('false');
});

test('excludes files and databases from device transfers', () => {
  const rules = parseMainXml(
    `res/${application.dataExtractionRules.replace('@', '')}.xml`,
  );
  const exclusions = rules['data-extraction-rules']['device-transfer'].exclude;

  expect(exclusions.map(exclusion => exclusion.domain)).toEqual(
    expect.arrayContaining(['file', 'database']),
  );
});

test('leaves cleartext HTTP to the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('locks the main activity to portrait', () => {
  expect(
    findByName(application.activity, '.MainActivity').screenOrientation,
  ).toBe('portrait');
});

test('handles the health rationale intent up to Android 13', () => {
  const activity = findByName(application.activity, '.HealthRationaleActivity');

  expect(activity['intent-filter'].action.name).toBe(
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  );
});

test('handles the health rationale intent from Android 14', () => {
  expect(application['activity-alias']).toMatchObject({
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    targetActivity: '.HealthRationaleActivity',
    'intent-filter': {
      action: { name: 'android.intent.action.VIEW_PERMISSION_USAGE' },
      category: { name: 'android.intent.category.HEALTH_PERMISSIONS' },
    },
  });
});

test('has a monochrome layer in the launcher icon', () => {
  expect(
    parseMainXml('res/mipmap-anydpi/ic_launcher.xml')['adaptive-icon'],
  ).toHaveProperty('monochrome');
});

test('has a white notification icon', () => {
  expect(
    parseMainXml('res/drawable/ic_notification.xml').vector.group.path
      .fillColor,
  ).toBe('#FFFFFF');
});

test('starts the component that index.js registers', () => {
  expect(mainActivitySource).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('sets the fragment factory before super.onCreate and the health delegate after it', () => {
  expect(mainActivitySource).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate\(\w+\)\s+HealthConnectPermissionDelegate\.setPermissionDelegate\(this\)/,
  );
});

test('uses the application id app.sameroll', () => {
  expect(appGradle).toContain('applicationId "app.sameroll"');
});

test('sets the minimum API level that Health Connect requires', () => {
  expect(readAndroidFile('build.gradle')).toContain('minSdkVersion = 26');
});

test('draws edge to edge', () => {
  expect(readAndroidFile('gradle.properties')).toContain(
    'edgeToEdgeEnabled=true',
  );
});

test('selects the capture-protection flavor without media permissions', () => {
  expect(appGradle).toContain(
    'missingDimensionStrategy "react-native-capture-protection", "base"',
  );
});

test('signs a release with the release key', () => {
  expect(appGradle).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('includes the Gradle plugin from its installed location', () => {
  const pluginPath = '../../node_modules/@react-native/gradle-plugin';

  expect(readAndroidFile('settings.gradle')).toContain(
    `includeBuild("${pluginPath}")`,
  );
  expect(existsSync(path.join(ANDROID_DIRECTORY, pluginPath))).toBe(true);
});

test.each(['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand'])(
  'points %s at an installed path',
  setting => {
    const [, packagePath] = appGradle.match(
      `${setting} = .*nodeModules/([^"%]+)`,
    );

    expect(
      existsSync(
        path.join(ANDROID_DIRECTORY, '../../node_modules', packagePath),
      ),
    ).toBe(true);
  },
);
