import { GUEST, RECORD_KINDS } from '../../constants/records.js';
import { failure } from '../../utils/failures.js';
import { createTurns } from '../../utils/promises.js';
import { writeRows } from './rows.js';

const pathOf = (kind, id) => `${kind}/${id}`;

/**
 * One owner's records on this device. A change is `{ kind, record }`, and a deleted record is
 * `{ id, deleted: true }`. Each change is on disk before it is in memory or reaches `onChange`.
 */
export function createLedger({ storage, owner, rows: storedRows, onChange, now }) {
  const rows = new Map();
  const waiting = new Map();
  const inTurn = createTurns();
  let closed = false;

  function remember(row) {
    const path = pathOf(row.kind, row.record.id);
    rows.set(path, row);
    if (row.unsynced) waiting.set(path, row);
    else waiting.delete(path);
  }
  storedRows.forEach(remember);

  const held = ({ kind, record }) => rows.get(pathOf(kind, record.id));
  const heldStamp = (change) => held(change)?.record.updatedAt ?? 0;
  const toSend = ({ kind, record }) => ({
    kind,
    record,
    unsynced: owner !== GUEST && Boolean(RECORD_KINDS[kind].pushed),
  });

  const commit = (makeRows) =>
    inTurn(async () => {
      if (closed) throw failure('records/closed');
      const made = makeRows();
      if (!made.length) return;
      await writeRows(storage, owner, made);
      made.forEach(remember);
      if (!closed) onChange({ changes: made, unsynced: waiting.size });
    });

  return {
    owner,
    get: (kind, id) => rows.get(pathOf(kind, id))?.record,
    all: (kind) => [...rows.values()].filter((row) => row.kind === kind).map(({ record }) => record),
    snapshot: () => ({ changes: [...rows.values()], unsynced: waiting.size }),
    unsynced: () => [...waiting.values()],
    isWaiting: (row) => held(row) === row,

    /** The user's edits. Even on a slow clock, each outranks the version held and any stamp it carries. */
    edit: (changes) =>
      commit(() => {
        const at = now();
        return changes.map(({ kind, record }) => {
          const previous = Math.max(heldStamp({ kind, record }), record.updatedAt ?? 0);
          return toSend({ kind, record: { ...record, updatedAt: Math.max(at, previous + 1) } });
        });
      }),

    /** Changes that keep their own stamps, and so give way to any newer version. */
    merge: (changes) =>
      commit(() => changes.filter((change) => change.record.updatedAt > heldStamp(change)).map(toSend)),

    /** The server's versions. It wins a tie, since it has refused or already holds ours. */
    receive: (changes) =>
      commit(() =>
        changes
          .filter((change) => {
            const lead = change.record.updatedAt - heldStamp(change);
            return lead > 0 || (lead === 0 && held(change).unsynced);
          })
          .map((change) => ({ ...change, unsynced: false })),
      ),

    /** Rows that the server has taken. One edited meanwhile goes on waiting. */
    confirm: (sent) =>
      commit(() => sent.filter((row) => held(row) === row).map((row) => ({ ...row, unsynced: false }))),

    /** Nothing is written once this resolves, whatever is still in flight. */
    close: () =>
      inTurn(() => {
        closed = true;
      }),
  };
}
