import { metresBetween, WALK_RING_M, walkMinutes } from './geo.js';
import { fitsThisEvening, isOpenAt } from './hours.js';
import { plural } from './text.js';

export const NO_FILTERS = {
  categoryIds: [],
  interestIds: [],
  openNow: false,
  evening: false,
  walkable: false,
};

const inRing = (place, position) => Boolean(position) && metresBetween(position, place) <= WALK_RING_M;

const TIMED_FILTERS = {
  openNow: (place, wall) => isOpenAt(place.hours, wall),
  evening: fitsThisEvening,
  walkable: (place, wall, position) =>
    inRing(place, position) && isOpenAt(place.hours, wall + walkMinutes(metresBetween(position, place))),
};
const TIMED = Object.keys(TIMED_FILTERS);

export const hasFilters = (filters) =>
  filters.categoryIds.length + filters.interestIds.length > 0 || TIMED.some((name) => filters[name]);

export const describeUnknownHours = (count) =>
  count ? `${plural(count, 'place')} left out for unknown hours.` : null;

/** The places that pass each filter that depends on the clock. Worked out once a minute, not once a tap. */
export const timedPasses = (places, wall, position) =>
  Object.fromEntries(
    TIMED.map((name) => [
      name,
      new Set(places.filter((place) => TIMED_FILTERS[name](place, wall, position))),
    ]),
  );

/**
 * Gives the places `shown`, what each chip `counts` given the other filters, and how many places
 * were left out only because their hours are unknown.
 */
export function applyFilters(places, filters, passes, position) {
  const timed = TIMED.filter((name) => filters[name]);
  const counts = { categories: {}, interests: {}, openNow: 0, evening: 0, walkable: 0 };
  const count = (table, id) => (table[id] = (table[id] ?? 0) + 1);
  const shown = new Set();
  let unknownHours = 0;
  for (const place of places) {
    const byCategory = !filters.categoryIds.length || filters.categoryIds.includes(place.categoryId);
    const byInterest =
      !filters.interestIds.length || place.interestIds.some((id) => filters.interestIds.includes(id));
    const byTime = timed.every((name) => passes[name].has(place));
    if (byTime && byInterest) count(counts.categories, place.categoryId);
    if (byTime && byCategory) place.interestIds.forEach((id) => count(counts.interests, id));
    if (!byCategory || !byInterest) continue;
    if (byTime) {
      shown.add(place);
      for (const name of TIMED) if (passes[name].has(place)) count(counts, name);
    } else if (!place.hours.length && (!filters.walkable || inRing(place, position))) {
      unknownHours += 1;
    }
  }
  return { shown, counts, unknownHours };
}
