import Constants from 'expo-constants';

const SETTINGS = { apiKey: 'FIREBASE_API_KEY', projectId: 'FIREBASE_PROJECT_ID', appId: 'FIREBASE_APP_ID' };

/** The Firebase `options` that app.config.js took from the environment, and the names of those `missing`. */
export function firebaseSettings() {
  const options = Constants.expoConfig?.extra?.firebase ?? {};
  return {
    options,
    missing: Object.keys(SETTINGS)
      .filter((key) => !options[key])
      .map((key) => SETTINGS[key]),
  };
}
