// Puts one record's fields where they belong in the files. An edit to a phrase or an emergency number goes
// into its city's own file, since the other cities that share the original were not edited.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CITY_COLLECTIONS } from '../../src/utils/content.js';
import * as schemas from './schemas.js';
import { appendRecord, printRecord, removeRecord, setField } from './yamlEdit.js';
import { cityFile, parseYaml } from './yamlFile.js';

const SCHEMAS = {
  cities: schemas.city,
  categories: schemas.category,
  interests: schemas.interest,
  activities: schemas.activity,
  places: schemas.place,
  meetups: schemas.meetup,
  emergency: schemas.cityEmergency,
  phrases: schemas.cityPhrase,
};
const SHARED = ['emergency', 'phrases'];

function inUsualOrder(collection, record) {
  const fields = new Set([...Object.keys(SCHEMAS[collection].fields), ...Object.keys(record)]);
  return Object.fromEntries(
    [...fields].filter((field) => record[field] !== undefined).map((field) => [field, record[field]]),
  );
}

function editFile(path, edit) {
  const [, mark, original] = /^(\uFEFF?)(.*)$/s.exec(readFileSync(path, 'utf8'));
  const edited = edit(original.replaceAll('\r\n', '\n').replace(/\n?$/, '\n'));
  writeFileSync(path, mark + (original.includes('\r\n') ? edited.replaceAll('\n', '\r\n') : edited));
}

const setFields = (source, path, fields, values) =>
  fields.reduce((edited, field) => setField(edited, path, field, values[field]), source);

const indexOf = (source, list, id) =>
  parseYaml(source)
    .getIn(list, true)
    ?.items?.findIndex((item) => item.get('id') === id) ?? -1;

function put(source, list, { collection, id }, fields, values) {
  const index = indexOf(source, list, id);
  if (index < 0) return appendRecord(source, list, inUsualOrder(collection, { id, ...values }));
  return setFields(source, [...list, index], [...fields, 'omit'], values);
}

function drop(source, list, { collection, id }) {
  const index = indexOf(source, list, id);
  const without = index < 0 ? source : removeRecord(source, list, index);
  return SHARED.includes(collection) ? appendRecord(without, list, { id, omit: 'true' }) : without;
}

/** Gives `record` these `values` in the files, of which only `fields` are new. No `values` removes it. */
export function writeBack(folder, record, fields, values) {
  const { collection, id, files } = record;
  if (collection === 'cities') {
    const path = join(folder, cityFile(id));
    if (existsSync(path)) editFile(path, (source) => setFields(source, [], fields, values));
    else writeFileSync(path, printRecord(inUsualOrder(collection, values)));
    return;
  }

  const list = CITY_COLLECTIONS.includes(collection) ? [collection] : [];
  const homeOf = (doc) => doc && join(folder, list.length ? cityFile(doc.cityId) : `${collection}.yaml`);
  const [from, to] = [homeOf(files), homeOf(values)];
  if (to) editFile(to, (source) => put(source, list, record, fields, { ...values, cityId: undefined }));
  if (from && from !== to) editFile(from, (source) => drop(source, list, record));
}
