import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { MINUTE_MS } from '../../constants/time.js';

export const location = {
  /** Gives `granted`, `denied` or `undetermined`. With `ask`, a user who was never asked is asked. */
  async permission({ ask }) {
    const { status } = await getForegroundPermissionsAsync();
    return ask && status === 'undetermined' ? (await requestForegroundPermissionsAsync()).status : status;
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
