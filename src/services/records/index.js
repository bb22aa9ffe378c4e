import { GUEST } from '../../constants/records.js';
import { createTurns } from '../../utils/promises.js';
import { createLedger } from './ledger.js';
import { isWhole, readRows, removeOwner, rowKey, setAside } from './rows.js';
import { rewind, syncLedger } from './sync.js';

const OLDEST_STAMP = 1;

/**
 * Copies, then removes. It runs whenever an account opens, so an upgrade cut short is finished at
 * the next launch. The guest's profile takes the oldest stamp: it stands only if the account has none.
 */
async function inheritFromGuest(storage, ledger) {
  const { rows } = await readRows(storage, GUEST);
  await ledger.inherit(
    rows
      .filter(({ kind, record }) => kind !== 'notes' && !record.deleted)
      .map((row) =>
        row.kind === 'profile' ? { ...row, record: { ...row.record, updatedAt: OLDEST_STAMP } } : row,
      ),
  );
  await removeOwner(storage, GUEST);
}

/** The user's records: one owner's are open at a time. `cloudFor(uid)` gives that account's server side. */
export function createRecords({ storage, cloudFor, now = Date.now }) {
  let current = null;

  const closeLedger = (opened) =>
    opened?.then(
      ({ ledger }) => ledger.close(),
      () => {},
    );

  async function load(previous, owner, onChange) {
    await closeLedger(previous);
    const { rows, damagedKeys } = await readRows(storage, owner);
    const ledger = createLedger({ storage, owner, rows, onChange, now });
    if (damagedKeys.length) {
      await rewind(ledger);
      await setAside(storage, owner, damagedKeys);
    }
    if (owner !== GUEST) await inheritFromGuest(storage, ledger);
    return { ledger, damaged: damagedKeys.length, inTurn: createTurns() };
  }

  return {
    /** A few records by `[kind, id]`, so that the first screen need not wait for the rest. */
    async preview(owner, paths) {
      const stored = await storage.read(paths.map(([kind, id]) => rowKey(owner, kind, id)));
      return paths.flatMap(([kind], at) => (isWhole(stored[at]) ? { kind, record: stored[at].record } : []));
    },

    async open(owner, onChange) {
      current = load(current, owner, onChange);
      const { ledger, damaged } = await current;
      return { ...ledger.snapshot(), damaged };
    },

    edit: async (changes, at) => (await current).ledger.edit(changes, at),

    /** Gives `{ refused }`, or null if `uid` is not the owner whose records are open. */
    async sync(uid) {
      const { ledger, inTurn } = await current;
      return ledger.owner === uid ? inTurn(() => syncLedger(ledger, cloudFor(uid))) : null;
    },

    async erase(owner) {
      await closeLedger(current);
      await Promise.all([owner, GUEST].map((name) => removeOwner(storage, name)));
    },
  };
}
