// How user records lie in storage: one key a record, holding `{ record, unsynced }`.
import { GUEST, RECORD_KINDS } from '../../constants/records.js';

const OWNERS = 'users/';
const DAMAGED = 'damaged';

/** A record with this stamp stands only if the server has no version of it. */
export const OLDEST_STAMP = 1;

const ownerPrefix = (owner) => `${OWNERS}${owner}/`;
export const rowKey = (owner, kind, id) => `${ownerPrefix(owner)}${kind}/${id}`;

const kindOf = (key) => key.split('/')[2];
const isRowOf = (owner, key) => key.startsWith(ownerPrefix(owner)) && kindOf(key) in RECORD_KINDS;

export const isWhole = (row) => typeof row?.record?.id === 'string' && Number.isInteger(row.record.updatedAt);

// A photo's row says only that its file is to be uploaded, so its key is enough to rebuild it.
const rebuilt = (owner, key) =>
  kindOf(key) === 'photos' && {
    record: { id: key.split('/')[3], updatedAt: OLDEST_STAMP },
    unsynced: owner !== GUEST,
  };

/** Gives an owner's `rows` as `{ kind, record, unsynced }`, and the keys of those that can't be read. */
export async function readRows(storage, owner) {
  const keys = (await storage.keys(ownerPrefix(owner))).filter((key) => isRowOf(owner, key));
  const stored = (await storage.read(keys)).map((row, at) => (isWhole(row) ? row : rebuilt(owner, keys[at])));
  return {
    rows: keys.flatMap((key, at) => (stored[at] ? { kind: kindOf(key), ...stored[at] } : [])),
    damagedKeys: keys.filter((_, at) => !stored[at]),
  };
}

export const writeRows = (storage, owner, rows) =>
  storage.write(
    rows.map(({ kind, record, unsynced }) => [rowKey(owner, kind, record.id), { record, unsynced }]),
  );

/** Keeps damaged rows, out of the way, so that they are reported once. */
export const setAside = (storage, owner, keys) =>
  storage.move(keys, (key) => rowKey(owner, DAMAGED, key.slice(ownerPrefix(owner).length)));

/** Those of `ids` that a row outside the owner's ledger mentions: another owner's, or a damaged one. */
export async function mentionedElsewhere(storage, owner, ids) {
  const keys = (await storage.keys(OWNERS)).filter((key) => !isRowOf(owner, key));
  const texts = await storage.readRaw(keys);
  return ids.filter((id) => texts.some((text) => text?.includes(id)));
}

export async function removeOwner(storage, owner) {
  const keys = await storage.keys(ownerPrefix(owner));
  // Cursors go first. If this is cut short, one left behind would hide the removed records for good.
  await storage.remove(keys.filter((key) => kindOf(key) === 'notes'));
  await storage.remove(keys);
}
