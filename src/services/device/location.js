import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { MINUTE_MS } from '../../constants/time.js';

export const location = {
  /** Gives `granted`, `denied` or `undetermined`. With `ask`, the user is asked if the system still allows it. */
  async permission({ ask }) {
    // On Android an "Only this time" that has run out reads as denied, so the status alone can't tell.
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    return ask && status !== 'granted' && canAskAgain
      ? (await requestForegroundPermissionsAsync()).status
      : status;
  },

  /** Starts from the last known position, since a first fix can take for ever. Gives a way to stop. */
  async watch(onPosition) {
    const report = (fix) => fix && onPosition({ lat: fix.coords.latitude, lon: fix.coords.longitude });
    report(await getLastKnownPositionAsync({ maxAge: 5 * MINUTE_MS }));
    const options = { accuracy: Accuracy.High, distanceInterval: 25, mayShowUserSettingsDialog: false };
    const subscription = await watchPositionAsync(options, report);
    return () => subscription.remove();
  },
};
