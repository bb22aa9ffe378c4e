import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export const calendar = {
  /** Opens the system's own event form. Only iOS before 17 needs a permission for that. */
  async add({ title, location, notes, startsAt, endsAt, timeZone }) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      title,
      location,
      notes,
      timeZone,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
  },
};
