import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '../../src/services/storage.js';
import { INDEX_KEY } from '../../src/store/catalogue.js';
import { PREFERENCES_KEY } from '../../src/store/preferences.js';
import { switches } from '../switches.js';

async function browserPermission(ask) {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state;
  if (!ask) return 'undetermined';
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
  });
}

async function nearOpenCity() {
  const [preferences, index] = await createStorage(AsyncStorage).read([PREFERENCES_KEY, INDEX_KEY]);
  const city = index?.cities.find(({ id }) => id === preferences?.cityId);
  return city && { lat: city.lat + 0.001, lon: city.lon - 0.001 };
}

export const location = {
  async permission({ ask }) {
    const mode = switches().location;
    if (mode === 'browser') return browserPermission(ask);
    return mode === 'denied' ? 'denied' : 'granted';
  },

  async watch(onPosition) {
    const mode = switches().location;
    if (mode === 'browser') {
      const id = navigator.geolocation.watchPosition(({ coords }) =>
        onPosition({ lat: coords.latitude, lon: coords.longitude }),
      );
      return () => navigator.geolocation.clearWatch(id);
    }
    const point = { city: await nearOpenCity(), far: { lat: 0, lon: -30 } }[mode];
    if (point) onPosition(point);
    return () => {};
  },
};
