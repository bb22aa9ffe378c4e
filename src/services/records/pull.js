// Pulls what changed. Each kind has a note, `{ cursor, recheck }`, that says how far it has come.
import { RECORD_KINDS } from '../../constants/records.js';

const PULLED_KINDS = Object.keys(RECORD_KINDS).filter((kind) => RECORD_KINDS[kind].pulled);

/**
 * Firestore stamps a write when its request begins, so a slow one can land behind a cursor that has
 * already passed it. This stretch behind a new cursor is read once more, when it has had time to settle.
 */
export const SETTLING_S = 30;

const cursorId = (kind) => `cursor-${kind}`;
const cursorNote = (kind, fields) => ({ kind: 'notes', record: { id: cursorId(kind), ...fields } });
const isSamePlace = (a, b) => ['seconds', 'nanoseconds', 'id'].every((field) => a[field] === b[field]);
const behind = (cursor) => ({ ...cursor, seconds: cursor.seconds - SETTLING_S });

/** Makes the next pass pull everything again. */
export const rewind = (ledger) =>
  ledger.edit(PULLED_KINDS.map((kind) => cursorNote(kind, { cursor: null, recheck: null })));

async function pullKind(ledger, cloud, kind, now) {
  const { cursor: reached, recheck: owed } = ledger.get('notes', cursorId(kind)) ?? {};
  const isDue = owed && Math.abs(now() - owed.since) >= SETTLING_S * 1000;
  let page = { cursor: isDue ? owed.from : reached };
  do {
    page = await cloud.pull(kind, page.cursor);
    await ledger.receive(page.records.map((record) => ({ kind, record })));
    const { cursor } = page;
    if (!cursor) return;
    const from = owed && !isDue ? owed.from : behind(cursor);
    const recheck = isDue && isSamePlace(cursor, reached) ? null : { from, since: now() };
    // The cursor moves only once its records are on disk.
    await ledger.edit([cursorNote(kind, { cursor, recheck })]);
  } while (page.hasMore);
}

/** Waits for every kind even if one fails, so that no pull runs on into the next pass. */
export async function pull(ledger, cloud, now) {
  const pulls = await Promise.allSettled(PULLED_KINDS.map((kind) => pullKind(ledger, cloud, kind, now)));
  const failed = pulls.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
