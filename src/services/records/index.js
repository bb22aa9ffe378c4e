import { GUEST } from '../../constants/records.js';
import { createTurns } from '../../utils/promises.js';
import { createLedger } from './ledger.js';
import { rewind } from './pull.js';
import {
  isWhole,
  mentionedElsewhere,
  OLDEST_STAMP,
  readRows,
  removeOwner,
  rowKey,
  setAside,
} from './rows.js';
import { syncLedger } from './sync.js';

/**
 * Copies, then removes. It runs whenever an account opens, so an upgrade cut short is finished at
 * the next launch. The guest's profile takes the oldest stamp: it stands only if the account has none.
 */
async function inheritFromGuest(storage, ledger) {
  const { rows } = await readRows(storage, GUEST);
  await ledger.merge(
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
    const inTurn = createTurns();

    // The server may still have what was damaged here.
    let hasGaps = damagedKeys.length > 0;
    async function askAgainForGaps() {
      if (hasGaps) await rewind(ledger);
      hasGaps = false;
    }
    const sync = () =>
      inTurn(async () => {
        await askAgainForGaps();
        return syncLedger(ledger, cloudFor(owner), now);
      });

    // On a full disk this has to wait, and the other records open all the same.
    await askAgainForGaps()
      .then(() => setAside(storage, owner, damagedKeys))
      .catch(() => {});
    if (owner !== GUEST) await inheritFromGuest(storage, ledger);
    return { ledger, damaged: damagedKeys.length, sync };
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

    edit: async (changes) => (await current).ledger.edit(changes),
    merge: async (changes) => (await current).ledger.merge(changes),
    mentionedElsewhere: (owner, ids) => mentionedElsewhere(storage, owner, ids),

    /** Gives `{ refused }`, or null if `uid` is not the owner whose records are open. */
    async sync(uid) {
      const { ledger, sync } = await current;
      return ledger.owner === uid ? sync() : null;
    },

    async erase(owner) {
      await closeLedger(current);
      await removeOwner(storage, owner);
    },
  };
}
