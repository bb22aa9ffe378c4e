import { isDeepStrictEqual } from 'node:util';
import { readCatalogue } from './catalogue.js';
import { fileForm } from './fileForm.js';
import { formatProblems } from './problems.js';

export const differingFields = (a, b) =>
  Object.keys({ ...a, ...b })
    .filter((field) => !isDeepStrictEqual(a?.[field], b?.[field]))
    .sort();

/** An unreadable record would look like a removed one, so nothing is compared until all are valid. */
export function readValidCatalogue(folder) {
  const { catalogue, problems } = readCatalogue(folder);
  if (problems.length) throw new Error(`Nothing was written. Mend these first:\n${formatProblems(problems)}`);
  return catalogue;
}

/**
 * Every record as the `files` have it, as it is `live` and as it was last `published`. `consoleEdits` and
 * `fileEdits` name the fields which that side has changed since, and the other side has yet to take.
 */
export function compare(catalogue, store) {
  const inFiles = new Map(
    Object.entries(catalogue).flatMap(([name, docs]) => docs.map((doc) => [`${name}/${doc.id}`, doc])),
  );
  const paths = new Set([...inFiles.keys(), ...store.live.keys(), ...store.published.keys()]);
  return [...paths].sort().map((path) => {
    const [collection, id] = path.split('/');
    const { doc: live, updateTime } = store.live.get(path) ?? {};
    const files = inFiles.get(path);
    const published = store.published.get(path);
    const apart = differingFields(fileForm(files), fileForm(live));
    const editsIn = (doc) =>
      differingFields(fileForm(doc), fileForm(published)).filter((field) => apart.includes(field));
    return {
      path,
      collection,
      id,
      files,
      live,
      published,
      updateTime,
      consoleEdits: editsIn(live),
      fileEdits: editsIn(files),
    };
  });
}

export function describeConsoleEdit({ path, live, published, consoleEdits }) {
  if (!live) return `${path} (deleted)`;
  return `${path} (${published ? consoleEdits.join(', ') : 'added'})`;
}
