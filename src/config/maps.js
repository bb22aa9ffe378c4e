import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Without a Google Maps key, react-native-maps crashes on Android. */
export const canShowStreets = () => Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasMapsKey);
