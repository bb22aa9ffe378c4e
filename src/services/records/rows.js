// How user records lie in storage: one key a record, holding `{ record, unsynced }`.
import { RECORD_KINDS } from '../../constants/records.js';

const DAMAGED = 'damaged';

export const ownerPrefix = (owner) => `users/${owner}/`;
export const rowKey = (owner, kind, id) => `${ownerPrefix(owner)}${kind}/${id}`;

const kindOf = (key) => key.split('/')[2];

export const isWhole = (row) => typeof row?.record?.id === 'string' && Number.isInteger(row.record.updatedAt);

/** Gives an owner's `rows` as `{ kind, record, unsynced }`, and the keys of those that can't be read. */
export async function readRows(storage, owner) {
  const keys = (await storage.keys(ownerPrefix(owner))).filter((key) => kindOf(key) in RECORD_KINDS);
  const stored = await storage.read(keys);
  return {
    rows: keys.flatMap((key, at) => (isWhole(stored[at]) ? { kind: kindOf(key), ...stored[at] } : [])),
    damagedKeys: keys.filter((_, at) => !isWhole(stored[at])),
  };
}

export const writeRows = (storage, owner, rows) =>
  storage.write(
    rows.map(({ kind, record, unsynced }) => [rowKey(owner, kind, record.id), { record, unsynced }]),
  );

/** Keeps damaged rows, out of the way, so that they are reported once. */
export const setAside = (storage, owner, keys) =>
  storage.move(keys, (key) => rowKey(owner, DAMAGED, key.slice(ownerPrefix(owner).length)));

export const removeOwner = async (storage, owner) => storage.remove(await storage.keys(ownerPrefix(owner)));
