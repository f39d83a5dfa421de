import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Android grants these at install time, with no prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function resolveConfig(apiUrl) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, TIERLINE_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not on disk. */
function readLibraryManifests() {
  const { packages } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(packages)
    .filter((directory) => directory !== '')
    .flatMap((directory) =>
      ['android', 'ReactAndroid'].map((name) =>
        path.join(PROJECT_DIRECTORY, directory, name, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

let config;
let infoPlist;
let entitlements;
let manifest;

beforeAll(() => {
  config = resolveConfig('https://tierline.example');
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

describe('iOS', () => {
  test('includes AsyncStorage in the system backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('describes the use of the camera and of nothing else', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test('has the entitlement for share links, and none for remote push', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:tierline.example'],
    });
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('allows no cleartext request to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('has an icon without an alpha channel', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;

    expect(readFileSync(path.join(PROJECT_DIRECTORY, config.icon))[colorTypeOffset]).toBe(
      rgbColorType,
    );
  });
});

describe('Android', () => {
  test('allows the system backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('has no rule that excludes files from the backup', () => {
    const manifestTexts = [JSON.stringify(manifest), ...readLibraryManifests()];

    expect(
      manifestTexts.filter((text) =>
        /fullBackupContent|dataExtractionRules|backupAgent/.test(text),
      ),
    ).toEqual([]);
  });

  test('asks for the camera and notifications, and no other runtime permission', () => {
    const appEntries = manifest['uses-permission'].map((entry) => entry.$);
    const libraryNames = readLibraryManifests().flatMap((text) =>
      [...text.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map((match) => match[1]),
    );
    const names = new Set([...appEntries.map((entry) => entry['android:name']), ...libraryNames]);
    const removedNames = appEntries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    [...removedNames, ...INSTALL_TIME_PERMISSIONS].forEach((name) => names.delete(name));

    expect([...names].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  test('opens share links through a verified intent filter', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.find((filter) => filter.$?.['android:autoVerify'] === 'true').data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'tierline.example',
          'android:pathPrefix': '/s/',
        },
      },
    ]);
  });
});

describe('the API address', () => {
  test('is embedded in the app', () => {
    expect(config.extra.apiUrl).toBe('https://tierline.example');
  });

  test.each(['http://tierline.example', ''])('is rejected if it is "%s"', (apiUrl) => {
    expect(() => resolveConfig(apiUrl)).toThrow('TIERLINE_API_URL must be an https origin');
  });
});
