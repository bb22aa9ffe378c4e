import { compare, describeConsoleEdit, differingFields, readValidCatalogue } from './compare.js';
import { readStore, writeStore } from './store.js';

function withAction(record) {
  const fields = differingFields(record.files, record.live);
  if (!fields.length) return record;
  if (!record.live) return { ...record, action: 'add' };
  return record.files ? { ...record, action: 'change', fields } : { ...record, action: 'remove' };
}

/**
 * Makes Firestore match the files, apart from records edited in the console, which stay as they are unless
 * `overwrite` is set. `approve` sees the plan, `{ changes, kept }`, and nothing is written unless it agrees.
 */
export async function publishCatalogue(db, { folder, overwrite = false, approve = () => true } = {}) {
  const records = compare(readValidCatalogue(folder), await readStore(db)).map(withAction);
  const isKept = ({ consoleEdits }) => consoleEdits.length > 0 && !overwrite;
  const kept = records.filter(isKept);
  const clashes = kept.filter(({ fileEdits }) => fileEdits.length);
  if (clashes.length) {
    throw new Error(
      [
        'Nothing was written. These changed in the console as well as in the files:',
        ...clashes.map((record) => `  ${describeConsoleEdit(record)}`),
        'Run content:pull to merge them, or publish with --overwrite to discard every edit made in the console.',
      ].join('\n'),
    );
  }

  // A pulled record needs no action, but its published copy is behind.
  const writes = records.filter(
    (record) => !isKept(record) && (record.action || differingFields(record.files, record.published).length),
  );
  const plan = { changes: writes.filter(({ action }) => action), kept };
  const approved = await approve(plan);
  if (approved) await writeStore(db, writes);
  return { ...plan, approved };
}
