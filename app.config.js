import { withGradleProperties } from 'expo/config-plugins.js';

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

export default withRoomyStorage({
  name: 'Onefarer',
  slug: 'onefarer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // A guest's records exist nowhere else, so they belong in the phone's backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    // The system's own pickers and calendar form need none of these.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NIGHT }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'See which places are within walking distance. Your position never leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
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
  },
});
