// What the config plugins would write into the native projects.
import { execFileSync } from 'node:child_process';
import { version } from '../../../package.json';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  GOOGLE_MAPS_ANDROID_KEY: 'maps',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  TERMS_URL: 'https://example.com/terms',
};

const config = JSON.parse(
  execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('takes its version from package.json and its settings from the environment', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  expect(config.extra).toEqual({
    firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
    hasMapsKey: true,
    policies: { privacy: SETTINGS.PRIVACY_POLICY_URL, terms: SETTINGS.TERMS_URL },
  });
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps' },
  });
});

test('adds no Android permission beyond those that docs/releasing.md lists', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('has our own words for each iOS permission, and no library’s default', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  expect(texts.filter(([, text]) => text.includes('PRODUCT_NAME'))).toEqual([]);
});

test('gives AsyncStorage room on Android and a place in backups on iOS', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('keeps the screens left to right on a phone set to Arabic or Hebrew', () => {
  const setting = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
  expect([setting._, ios.infoPlist.ExpoLocalization_supportsRTL]).toEqual(['false', false]);
});
