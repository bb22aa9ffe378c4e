// One pass of syncing, the same for every kind of record: pull what changed, then push what waits.
import { RECORD_KINDS } from '../../constants/records.js';
import { chunks } from '../../utils/collections.js';

const BATCH_SIZE = 100;
const PULLED_KINDS = Object.keys(RECORD_KINDS).filter((kind) => RECORD_KINDS[kind].pulled);

const cursorId = (kind) => `cursor-${kind}`;
const cursorNote = (kind, cursor) => ({ kind: 'notes', record: { id: cursorId(kind), cursor } });

/** Makes the next pass pull everything again. */
export const rewind = (ledger) => ledger.edit(PULLED_KINDS.map((kind) => cursorNote(kind, null)));

async function pull(ledger, cloud, kind) {
  let page;
  do {
    page = await cloud.pull(kind, ledger.get('notes', cursorId(kind))?.cursor);
    await ledger.receive(page.records.map((record) => ({ kind, record })));
    // The cursor moves only once its records are on disk.
    if (page.cursor) await ledger.edit([cursorNote(kind, page.cursor)]);
  } while (page.hasMore);
}

/** Gives how many rows the server refuses for good. A refused batch is halved until they are found. */
async function push(ledger, cloud, rows) {
  if (await cloud.push(rows)) {
    await ledger.confirm(rows);
    return 0;
  }
  if (rows.length > 1) {
    const [first, second] = chunks(rows, Math.ceil(rows.length / 2));
    return (await push(ledger, cloud, first)) + (await push(ledger, cloud, second));
  }
  // Usually another phone got there first with a newer version.
  const [{ kind, record }] = rows;
  const winner = await cloud.fetch(kind, record.id);
  if (winner) await ledger.receive([{ kind, record: winner }]);
  return Number(ledger.isWaiting(rows[0]));
}

/** Gives `{ refused }`. Refused records stay on the device and are offered again next time. */
export async function syncLedger(ledger, cloud) {
  const pulls = await Promise.allSettled(PULLED_KINDS.map((kind) => pull(ledger, cloud, kind)));
  const failed = pulls.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;

  const waiting = ledger.unsynced();
  const isLarge = (row) => RECORD_KINDS[row.kind].large;
  const batches = [
    ...chunks(
      waiting.filter((row) => !isLarge(row)),
      BATCH_SIZE,
    ),
    ...chunks(waiting.filter(isLarge), 1),
  ];
  let refused = 0;
  for (const batch of batches) refused += await push(ledger, cloud, batch);
  return { refused };
}
