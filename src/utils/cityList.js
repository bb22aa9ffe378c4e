import { REGIONS } from '../constants/catalogue.js';
import { groupBy, headedRows } from './collections.js';
import { byName, createSearch } from './text.js';

// What people type for a country, besides its name in the catalogue.
const OTHER_NAMES = {
  AE: 'UAE',
  CZ: 'Czech Republic Czechia',
  GB: 'UK Great Britain',
  NL: 'Holland',
  TR: 'Turkey Türkiye',
  US: 'USA America',
};

const search = createSearch((city) => [
  city.name,
  city.otherNames,
  city.countryName,
  OTHER_NAMES[city.countryCode],
  REGIONS[city.region],
]);

const FREE = 'Free for everyone';
const STORED = 'On this phone';
const GROUP_ORDER = [FREE, STORED, ...Object.values(REGIONS)];

/** By region, then name, under a first group: the free cities, or with Wanderer those on the phone. Gives a search of them. */
export function cityRows(cities, wanderer, isStored) {
  function groupOf(city) {
    if (wanderer) return isStored(city) ? STORED : REGIONS[city.region];
    return city.tier === 'free' ? FREE : REGIONS[city.region];
  }
  const sorted = [...cities].sort(
    (a, b) => GROUP_ORDER.indexOf(groupOf(a)) - GROUP_ORDER.indexOf(groupOf(b)) || byName(a, b),
  );
  return (query) => headedRows(groupBy(search(sorted, query), groupOf));
}
