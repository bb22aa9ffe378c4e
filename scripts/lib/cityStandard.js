// What a city needs for its shortlist to be worth ranking. A shortfall fails the check but not a publish.
import { DAY_MIN, WEEKDAYS } from '../../src/constants/time.js';
import { minutesOf } from '../../src/utils/clock.js';
import { isOpenAt } from '../../src/utils/hours.js';
import { parseRule } from '../../src/utils/recurrenceRule.js';
import { problemAt } from './problems.js';

const MIN_PLACES = { free: 30, wanderer: 8 };
const MIN_PHRASES = 12;
const EVENING = '20:00';
const KINDS = [
  {
    name: 'solo 30 or more above social',
    oneIn: 4,
    fits: (place) => place.soloScore - place.socialScore >= 30,
  },
  {
    name: 'social 15 or more above solo',
    oneIn: 5,
    fits: (place) => place.socialScore - place.soloScore >= 15,
  },
];

const opensSomeEvening = ({ hours }) =>
  WEEKDAYS.some((_, day) => isOpenAt(hours, day * DAY_MIN + minutesOf(EVENING)));

const isWeekly = ({ freq, interval }) => freq === 'WEEKLY' && interval === 1;

function* shortfalls(city, catalogue) {
  const own = (name) => catalogue[name].filter((doc) => doc.cityId === city.id);
  const places = own('places');
  const services = own('emergency').map(({ service }) => service);

  if (
    !services.includes('general') &&
    !['police', 'ambulance', 'fire'].every((one) => services.includes(one))
  ) {
    yield ['emergency', 'needs a general number, or one each for police, ambulance and fire'];
  }
  if (own('phrases').length < MIN_PHRASES)
    yield ['phrases', `has ${own('phrases').length}, needs ${MIN_PHRASES}`];
  if (places.length < MIN_PLACES[city.tier])
    yield ['places', `has ${places.length}, needs ${MIN_PLACES[city.tier]}`];
  if (!places.length) return;

  for (const { name, oneIn, fits } of KINDS) {
    const found = places.filter(fits);
    const needed = Math.ceil(places.length / oneIn);
    if (found.length < needed)
      yield ['places', `${found.length} of ${places.length} have ${name}, needs ${needed}`];
    if (!found.some(opensSomeEvening)) yield ['places', `none with ${name} is open at ${EVENING}`];
  }
  if (city.tier !== 'free') return;

  for (const { id } of catalogue.categories) {
    if (!places.some(({ categoryId }) => categoryId === id))
      yield ['places', `a free city needs one in "${id}"`];
  }
  if (!own('meetups').some(({ active, rrule }) => active && isWeekly(parseRule(rrule).rule))) {
    yield ['meetups', 'a free city needs an active weekly one'];
  }
}

export const findCityShortfalls = ({ catalogue, entries }) =>
  entries.cities.flatMap(({ doc, origin }) =>
    [...shortfalls(doc, catalogue)].map(([field, message]) => problemAt(origin, field, message)),
  );
