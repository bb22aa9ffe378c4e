import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CITY_COLLECTIONS } from '../../src/utils/content.js';
import { CONTENT_FOLDER, readCatalogue } from './catalogue.js';
import { compare, readValidCatalogue } from './compare.js';
import { id as idField } from './fields.js';
import { fileForm, UNWRITABLE } from './fileForm.js';
import { readStore } from './store.js';
import { writeBack } from './writeBack.js';
import { cityFile } from './yamlFile.js';

function obstacle(folder, { collection, id, live }, typed) {
  const unwritable = Object.keys(typed).filter((field) => typed[field] === UNWRITABLE);
  if (unwritable.length)
    return `a file cannot hold what is in ${unwritable.join(', ')}; mend it in the console`;
  if (collection === 'cities' && !live) return `delete ${cityFile(id)} yourself, as its places go with it`;
  const hasCity = () =>
    idField().isValidSync(typed.cityId) && existsSync(join(folder, cityFile(typed.cityId)));
  if (live && CITY_COLLECTIONS.includes(collection) && !hasCity())
    return 'its cityId names no city; mend it in the console';
  return undefined;
}

/** Writes what it can of a record's console edits, and gives the reason if any are left. */
function pullRecord(folder, record, overwrite) {
  const { files, live, consoleEdits, fileEdits } = record;
  const typed = fileForm(live);
  const reason = obstacle(folder, record, typed);
  if (reason) return reason;

  if (!files || !live) {
    if (fileEdits.length && !overwrite) return `it was ${files ? 'changed' : 'removed'} in the files`;
    return writeBack(folder, record, Object.keys(typed), live && typed);
  }
  const clashes = overwrite ? [] : consoleEdits.filter((field) => fileEdits.includes(field));
  const fields = consoleEdits.filter((field) => !clashes.includes(field));
  const taken = Object.fromEntries(fields.map((field) => [field, typed[field]]));
  if (fields.length) writeBack(folder, record, fields, { ...fileForm(files), ...taken });

  const shown = (doc, field) => JSON.stringify(fileForm(doc)[field] ?? '');
  const describe = (field) =>
    `${field} is ${shown(live, field)} in the console and ${shown(files, field)} in the files`;
  return clashes.map(describe).join('; ');
}

/**
 * Brings edits made in the Firebase console into the files, and writes nothing to Firestore. Gives the records
 * `pulled`, those `left` with a `reason`, and any `problems` that the edits brought into the files.
 */
export async function pullCatalogue(db, { folder = CONTENT_FOLDER, overwrite = false } = {}) {
  const before = readValidCatalogue(folder);
  const store = await readStore(db);
  const editedIn = (catalogue) => compare(catalogue, store).filter(({ consoleEdits }) => consoleEdits.length);
  // Sorted by path, a new city comes before the records that need its file.
  const records = editedIn(before).map((record) => ({
    ...record,
    reason: pullRecord(folder, record, overwrite),
  }));

  const { catalogue, problems } = readCatalogue(folder);
  for (const { path } of problems.length ? [] : editedIn(catalogue)) {
    records.find((record) => record.path === path).reason ||=
      'the files cannot say this; mend it in the console';
  }
  return {
    pulled: records.filter(({ reason }) => !reason),
    left: records.filter(({ reason }) => reason),
    problems,
  };
}
