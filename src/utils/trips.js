import { dayOfDate } from './clock.js';
import { dateText } from './dates.js';

const IDLE_DAYS = 30;

export const coversDate = (trip, date) => trip.startDate <= date && (!trip.endDate || date <= trip.endDate);

/** Under way today. A trip that was never given an end is over once nothing has happened in it for a month. */
export function isLive(trip, records, today) {
  const lastUsed = Math.max(...[trip.startDate, ...records.map(({ date }) => date)].map(dayOfDate));
  return coversDate(trip, today) && (Boolean(trip.endDate) || dayOfDate(today) - lastUsed <= IDLE_DAYS);
}

/**
 * The stored trips, newest first, plus one for each set of records whose trip is gone. Those were
 * written on one phone while another deleted the trip, and must stay in sight.
 */
export function listTrips(tripsById, recordGroups, homeCurrency) {
  const lostIds = new Set(
    recordGroups.flatMap((byTrip) => [...byTrip.keys()]).filter((id) => !tripsById[id]),
  );
  const recovered = [...lostIds].map((id) => {
    const records = recordGroups.flatMap((byTrip) => byTrip.get(id) ?? []);
    const dates = records.map((record) => record.date).sort();
    const currency = records.find((record) => record.homeCurrency)?.homeCurrency ?? homeCurrency;
    return {
      id,
      name: 'Recovered trip',
      cityIds: [],
      startDate: dates[0],
      endDate: dates.at(-1),
      dailyLimit: null,
      currency,
    };
  });
  return [...Object.values(tripsById), ...recovered].sort(
    (a, b) => b.startDate.localeCompare(a.startDate) || a.id.localeCompare(b.id),
  );
}

/** Of trips sorted newest first: the one under way, or else the next to start, or else the last one. */
export const currentTrip = (trips, today) =>
  trips.find((trip) => coversDate(trip, today)) ??
  trips.findLast((trip) => trip.startDate > today) ??
  trips[0];

export const readyMadeTrip = (city, today, currency) => ({
  name: `${city?.name ?? 'My trip'}, ${dateText(today, 'MMMM yyyy')}`,
  cityIds: city ? [city.id] : [],
  startDate: today,
  endDate: null,
  dailyLimit: null,
  currency,
});

export const describeTripDates = ({ startDate, endDate }) =>
  endDate ? `${dateText(startDate)} – ${dateText(endDate)}` : `From ${dateText(startDate)}`;

export const tripOption = (trip) => ({ key: trip.id, title: trip.name, detail: describeTripDates(trip) });
