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

const search = createSearch((city) => [city.name, city.countryName, OTHER_NAMES[city.countryCode]]);

const FREE = 'Free for everyone';
const GROUP_ORDER = [FREE, ...Object.values(REGIONS)];

/** By region, then name. Without Wanderer the free cities come first, in a group of their own. */
export function cityRows(cities, wanderer) {
  const groupOf = (city) => (city.tier === 'free' && !wanderer ? FREE : REGIONS[city.region]);
  const sorted = [...cities].sort(
    (a, b) => GROUP_ORDER.indexOf(groupOf(a)) - GROUP_ORDER.indexOf(groupOf(b)) || byName(a, b),
  );
  return (query) => headedRows(groupBy(search(sorted, query), groupOf));
}
