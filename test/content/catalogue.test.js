import * as fc from 'fast-check';
import { checkCatalogue } from '../../scripts/lib/checkCatalogue.js';
import { formatProblem } from '../../scripts/lib/problems.js';
import { rankPlaces } from '../../src/utils/match.js';

const { catalogue, problems, shortfalls } = checkCatalogue();
const { cities, places, meetups, categories, interests, activities } = catalogue;

const idsOf = (docs) => docs.map(({ id }) => id);
const distinct = (docs, field) => [...new Set(docs.flatMap((doc) => doc[field]))].sort();
const placesIn = (city) => places.filter(({ cityId }) => cityId === city.id);
const grades = (some, id) =>
  distinct(
    some.filter(({ activityId }) => activityId === id),
    'difficulty',
  );
const freeCities = cities.filter(({ tier }) => tier === 'free');

test('every record is valid', () => {
  expect(problems.map(formatProblem)).toEqual([]);
});

test('every city and note meets the editorial standard', () => {
  expect(shortfalls.map(formatProblem)).toEqual([]);
});

test('there are 147 cities in 78 countries, ten of them free', () => {
  expect([cities.length, distinct(cities, 'countryCode').length, freeCities.length]).toEqual([147, 78, 10]);
});

test('there are ten categories, 71 interests and 13 graded activities', () => {
  expect([categories.length, interests.length, activities.length]).toEqual([10, 71, 13]);
});

test('there are 1,325 places or more, four in five with hours', () => {
  expect(places.length).toBeGreaterThanOrEqual(1325);
  expect(places.filter(({ hours }) => hours.length).length / places.length).toBeGreaterThanOrEqual(0.8);
});

test('there are 81 meetups or more, of all five types, and at most half are runs', () => {
  const active = meetups.filter((meetup) => meetup.active);
  expect(active.length).toBeGreaterThanOrEqual(81);
  expect(distinct(active, 'type')).toEqual(['dinner', 'games', 'language', 'other', 'run']);
  expect(active.filter(({ type }) => type === 'run').length).toBeLessThanOrEqual(active.length / 2);
});

test('every interest has a place', () => {
  expect(distinct(places, 'interestIds')).toEqual(idsOf(interests).sort());
});

test('every graded activity has places at two difficulties or more', () => {
  expect(idsOf(activities).filter((id) => grades(places, id).length < 2)).toEqual([]);
});

test('a free city has climbing for first-timers and for the experienced', () => {
  expect(freeCities.map((city) => grades(placesIn(city), 'climbing'))).toContainEqual(
    expect.arrayContaining([1, 3]),
  );
});

test('Social-leaning brings a new place into the top three for 70% of cities and profiles', () => {
  const profile = fc.record({
    pace: fc.constantFrom('slow', 'medium', 'fast'),
    budget: fc.integer({ min: 1, max: 4 }),
    categoryIds: fc.subarray(idsOf(categories), { minLength: 1, maxLength: 6 }),
    interestIds: fc.subarray(idsOf(interests.filter(({ insiderOnly }) => !insiderOnly)), { maxLength: 10 }),
  });
  const profiles = fc.sample(profile, { seed: 1, numRuns: 100, unbiased: true });
  const changed = cities.map(placesIn).flatMap((shortlist) =>
    profiles.map((traveller) => {
      const topThree = (tonight) =>
        rankPlaces(shortlist, traveller, { tonight })
          .slice(0, 3)
          .map(({ place }) => place.id);
      const solo = topThree('solo');
      return topThree('social').some((id) => !solo.includes(id));
    }),
  );
  expect(changed.filter(Boolean).length / changed.length).toBeGreaterThanOrEqual(0.7);
});
