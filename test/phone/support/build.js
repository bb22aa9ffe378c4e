import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Gives the app the `extra` that app.config.js would put in a build. */
export function builtWith(extra) {
  Constants.expoConfig = { version: '1.2.3', extra };
}

/** `test`, on one platform only. */
export const testOn = (platform) => (Platform.OS === platform ? test : () => {});
