// Turns parts of a parsed file into entries: `{ doc, origin }`, a valid record and where it was read.
import { list } from './fields.js';
import { problemAt } from './problems.js';

const valueAt = (source, path) => path.reduce((value, key) => value?.[key], source.data);

/** Gives the entry at `path`, or nothing after adding its faults to `problems`. */
export function readRecord(source, path, schema, problems, id) {
  const origin = { source, path, id };
  try {
    return { doc: schema.validateSync(valueAt(source, path), { abortEarly: false }), origin };
  } catch (error) {
    if (!error.inner) throw error;
    const faults = error.inner.length ? error.inner : [error];
    problems.push(...faults.map((fault) => problemAt(origin, fault.path, fault.message)));
    return undefined;
  }
}

export function readRecords(source, path, schema, problems) {
  if (!source) return [];
  const asList = list().typeError('must be a list of records, each starting with "- "');
  const items = readRecord(source, path, asList, problems, path.at(-1))?.doc ?? [];
  return items.flatMap((item, index) => {
    const name = (typeof item?.id === 'string' && item.id) || `${path.at(-1) ?? 'record'} no. ${index + 1}`;
    return readRecord(source, [...path, index], schema, problems, name) ?? [];
  });
}

/** A copy of the entry whose document has more fields. */
export const withFields = (entry, fields) => ({ ...entry, doc: { ...entry.doc, ...fields } });
