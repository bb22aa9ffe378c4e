import { withGradleProperties, withXcodeProject } from 'expo/config-plugins.js';

const APP_ID = 'com.onefarer.app';
const NIGHT = '#0F1115';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Android's AsyncStorage holds only 6 MB by default, which a year of journal and cities would pass.
const withRoomyStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradle;
  });

// With a source map, Hermes leaves its debug tables out of the bytecode. Android's build makes one by default.
const withSourceMap = (config) =>
  withXcodeProject(config, (xcode) => {
    xcode.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return xcode;
  });

// `config` arrives with the slug and version of package.json.
export default ({ config }) => ({
  ...config,
  name: 'Onefarer',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A guest's records exist nowhere else, so they belong in the phone's backups.
      RCTAsyncStorageExcludeFromBackup: false,
      LSApplicationQueriesSchemes: ['tel'],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    // Libraries ask for these, for parts that we don't use. Up to Android 9 the camera needs WRITE_EXTERNAL_STORAGE.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    withRoomyStorage,
    withSourceMap,
    // Otherwise a phone set to Arabic or Hebrew mirrors the English screens, and the Nearby view's buttons leave their pins.
    ['expo-localization', { supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NIGHT }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'See which places are within walking distance. Your position never leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links Core Motion, and the App Store refuses an upload without this text.
        motionUsagePermission: 'Onefarer doesn’t read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo for your journal.',
        photosPermission: 'Choose a photo for your journal.',
        microphonePermission: false,
      },
    ],
    ['expo-calendar', { calendarPermission: 'Add a meetup to your calendar.', remindersPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
    },
    hasMapsKey: Boolean(mapsKey),
    policies: { privacy: process.env.PRIVACY_POLICY_URL, terms: process.env.TERMS_URL },
  },
});
