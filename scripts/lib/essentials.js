// Emergency numbers are written once a country and phrases once a language; each city gets its own copy.
import * as yup from 'yup';
import { keyed } from './fields.js';
import { didYouMean, problemAt } from './problems.js';
import { readRecord, readRecords, withFields } from './records.js';
import * as schemas from './schemas.js';
import { listYamlFiles, readYamlFile } from './yamlFile.js';

export function readPhrasebooks(folder, problems) {
  return new Map(
    listYamlFiles(folder, 'phrases', problems).map(({ name, file }) => [
      name,
      readRecords(readYamlFile(folder, file, problems), [], schemas.phrase, problems),
    ]),
  );
}

/** Maps each country code to its entry, or to nothing when the country has faults. */
export function readCountries(folder, phrasebooks, cityIds, problems) {
  const source = readYamlFile(folder, 'countries.yaml', problems);
  if (!source || !readRecord(source, [], keyed(yup.mixed()), problems)) return undefined;

  const readCountry = (code) => {
    const country = readRecord(source, [code], schemas.country, problems, code);
    if (!country) return undefined;
    const needsFile = (field, subfolder, name, names) => {
      const message = `there is no ${subfolder}/${name}.yaml`;
      if (!names.includes(name))
        problems.push(problemAt(country.origin, field, message + didYouMean(name, names)));
    };
    needsFile('language', 'phrases', country.doc.language, [...phrasebooks.keys()]);
    for (const [cityId, { language }] of Object.entries(country.doc.cities ?? {})) {
      needsFile(`cities.${cityId}`, 'cities', cityId, cityIds);
      needsFile(`cities.${cityId}.language`, 'phrases', language, [...phrasebooks.keys()]);
    }
    return country;
  };
  return new Map(Object.keys(source.data).map((code) => [code, readCountry(code)]));
}

const withOverrides = (shared, own) => [
  ...shared.filter((entry) => !own.some(({ doc }) => doc.id === entry.doc.id)),
  ...own.filter(({ doc }) => !doc.omit),
];

/** A city's `own` records replace, add to or omit those of its country and language, by id. */
export function cityEssentials(cityId, country, phrasebooks, own) {
  const language = country.doc.cities?.[cityId]?.language ?? country.doc.language;
  const emergency = Object.entries(country.doc.emergency).map(([service, number]) => ({
    doc: { id: `${cityId}-${service}`, cityId, service, number },
    origin: country.origin,
  }));
  const phrases = (phrasebooks.get(language) ?? []).map((entry, order) =>
    withFields(entry, { id: `${cityId}-${entry.doc.id}`, cityId, language, order }),
  );
  const ownPhrases = own.phrases.map((entry, position) => {
    const order = phrases.find(({ doc }) => doc.id === entry.doc.id)?.doc.order ?? phrases.length + position;
    return withFields(entry, { language, order, ...entry.doc });
  });
  return { emergency: withOverrides(emergency, own.emergency), phrases: withOverrides(phrases, ownPhrases) };
}
