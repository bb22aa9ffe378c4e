// Faults that only show between fields or records. Like a malformed field, each of them blocks publishing.
import { dayOfDate, weekdayName } from '../../src/utils/clock.js';
import { CITY_RADIUS_M, metresBetween } from '../../src/utils/geo.js';
import { occurrenceDates } from '../../src/utils/recurrence.js';
import { didYouMean, problemAt } from './problems.js';

// Room for a day trip, yet tight enough to catch a lost minus sign or a wrong degree.
const MAX_KM_FROM_CENTRE = CITY_RADIUS_M / 1000;

function* pinFaults(doc, city) {
  const km = Math.round(metresBetween(city, doc) / 1000);
  if (km > MAX_KM_FROM_CENTRE) {
    yield [
      'lat',
      `lat and lon lie ${km} km from the centre of ${city.name}; the limit is ${MAX_KM_FROM_CENTRE}`,
    ];
  }
}

function* referenceFaults(doc, field, known, file) {
  for (const id of [doc[field] ?? []].flat()) {
    if (!known.has(id)) yield [field, `"${id}" is not in ${file}${didYouMean(id, known.keys())}`];
  }
}

const FAULTS = {
  interests: (interest, { categories }) =>
    referenceFaults(interest, 'categoryId', categories, 'categories.yaml'),

  activities: (activity, { interests }) =>
    referenceFaults(activity, 'interestId', interests, 'interests.yaml'),

  *places(place, { cities, categories, interests, activities }) {
    yield* referenceFaults(place, 'categoryId', categories, 'categories.yaml');
    yield* referenceFaults(place, 'interestIds', interests, 'interests.yaml');
    yield* referenceFaults(place, 'activityId', activities, 'activities.yaml');
    yield* pinFaults(place, cities.get(place.cityId));
    if (new Set(place.interestIds).size < place.interestIds.length)
      yield ['interestIds', 'names an interest twice'];
    if (place.activityId && !place.difficulty) yield ['difficulty', 'is needed with activityId'];
    if (place.difficulty && !place.activityId) yield ['activityId', 'is needed with difficulty'];
    const needed = activities.get(place.activityId)?.interestId;
    if (needed && !place.interestIds.includes(needed)) {
      yield ['interestIds', `must include "${needed}", the interest of its activity`];
    }
  },

  *meetups(meetup, { cities }) {
    const city = cities.get(meetup.cityId);
    const { startDate, rrule } = meetup;
    yield* pinFaults(meetup, city);
    if (!occurrenceDates(meetup, city.timezone, startDate, startDate).includes(startDate)) {
      const weekday = weekdayName(dayOfDate(startDate));
      yield ['startDate', `${rrule} does not fall on ${startDate}, a ${weekday}`];
    }
  },
};

function* duplicateIds(entries) {
  const seen = new Map();
  for (const { doc, origin } of entries) {
    const first = seen.get(doc.id);
    if (first)
      yield problemAt(
        origin,
        'id',
        `is already used at ${first.source.file}:${first.source.lineOf(first.path)}`,
      );
    else seen.set(doc.id, origin);
  }
}

export function* findBrokenLinks(entries) {
  const known = Object.fromEntries(
    Object.entries(entries).map(([name, list]) => [name, new Map(list.map(({ doc }) => [doc.id, doc]))]),
  );
  for (const [name, list] of Object.entries(entries)) {
    yield* duplicateIds(list);
    for (const { doc, origin } of list) {
      for (const [field, message] of FAULTS[name]?.(doc, known) ?? [])
        yield problemAt(origin, field, message);
    }
  }
}
