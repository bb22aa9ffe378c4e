import { CITY_COLLECTIONS, INDEX_COLLECTIONS } from '../../src/utils/content.js';
import { cityEssentials, readCountries, readPhrasebooks } from './essentials.js';
import { parseHours } from './hoursLine.js';
import { findBrokenLinks } from './integrity.js';
import { problemAt } from './problems.js';
import { readRecord, readRecords, withFields } from './records.js';
import * as schemas from './schemas.js';
import { listYamlFiles, readYamlFile } from './yamlFile.js';

export const CONTENT_FOLDER = 'content';
export const COLLECTIONS = [...INDEX_COLLECTIONS, ...CITY_COLLECTIONS];

function readCity(source, cityId, countries, phrasebooks, problems) {
  const readList = (name, schema) =>
    readRecords(source, [name], schema, problems).map((entry) => withFields(entry, { cityId }));
  const city = readRecord(source, [], schemas.city, problems, cityId);
  const places = readList('places', schemas.place);
  const meetups = readList('meetups', schemas.meetup);
  const emergency = readList('emergency', schemas.orOmitted(schemas.cityEmergency));
  const phrases = readList('phrases', schemas.orOmitted(schemas.cityPhrase));
  if (!city || !countries) return {};

  const { countryCode } = city.doc;
  if (!countries.has(countryCode)) {
    problems.push(problemAt(city.origin, 'countryCode', `"${countryCode}" is not in countries.yaml`));
  }
  const country = countries.get(countryCode);
  if (!country) return {};

  const { countryName = country.doc.name, currency = country.doc.currency } = city.doc;
  const own = Object.entries(city.doc).filter(([field]) => !CITY_COLLECTIONS.includes(field));
  const doc = { id: cityId, ...Object.fromEntries(own), countryName, currency };
  return {
    cities: [{ ...city, doc }],
    places: places.map((entry) => withFields(entry, parseHours(entry.doc.hours ?? ''))),
    meetups,
    ...cityEssentials(cityId, country, phrasebooks, { emergency, phrases }),
  };
}

/**
 * Reads a content folder. `catalogue` holds each collection's documents, `entries` the same with their
 * origins, and `problems` whatever is invalid. A record that can't be read is left out of the first two.
 */
export function readCatalogue(folder = CONTENT_FOLDER) {
  const problems = [];
  const readList = (name, schema) =>
    readRecords(readYamlFile(folder, `${name}.yaml`, problems), [], schema, problems);
  const numbered = (entry, position) => withFields(entry, { order: entry.doc.order ?? position });
  const taxonomy = {
    categories: readList('categories', schemas.category).map(numbered),
    interests: readList('interests', schemas.interest).map(numbered),
    activities: readList('activities', schemas.activity),
  };
  const taxonomyIsWhole = !problems.length;

  const cityFiles = listYamlFiles(folder, 'cities', problems);
  const phrasebooks = readPhrasebooks(folder, problems);
  const countries = readCountries(
    folder,
    phrasebooks,
    cityFiles.map(({ name }) => name),
    problems,
  );
  const cities = cityFiles.map(({ name, file }) => {
    const source = readYamlFile(folder, file, problems);
    return source ? readCity(source, name, countries, phrasebooks, problems) : {};
  });

  const byCollection = (pick) => Object.fromEntries(COLLECTIONS.map((name) => [name, pick(name)]));
  const entries = byCollection((name) => taxonomy[name] ?? cities.flatMap((city) => city[name] ?? []));
  // One slip in the taxonomy would otherwise be buried under every place that points to it.
  if (taxonomyIsWhole) problems.push(...findBrokenLinks(entries));
  return { catalogue: byCollection((name) => entries[name].map(({ doc }) => doc)), entries, problems };
}
