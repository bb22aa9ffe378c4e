// One pass of syncing, the same for every kind of record: pull what changed, then push what waits.
import { RECORD_KINDS } from '../../constants/records.js';
import { chunks } from '../../utils/collections.js';
import { pull } from './pull.js';

export const BATCH_SIZE = 100;

const isLarge = ({ kind, record }) => RECORD_KINDS[kind].large && !record.deleted;

/** A delete that has lost to a later edit of the entry must not take that entry's photo with it. */
async function sparePhotosInUse(ledger) {
  const leaving = ledger.unsynced().filter(({ kind, record }) => kind === 'photos' && record.deleted);
  if (!leaving.length) return;
  const shown = new Set(ledger.all('journal').map(({ photoId }) => photoId));
  await ledger.receive(
    leaving
      .filter(({ record }) => shown.has(record.id))
      .map(({ kind, record: { deleted, ...record } }) => ({ kind, record })),
  );
}

/** Gives how many rows the server refuses for good. A refused batch is halved until they are found. */
async function push(ledger, cloud, batch) {
  const rows = batch.filter(ledger.isWaiting);
  if (!rows.length) return 0;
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
  await sparePhotosInUse(ledger);
  return Number(ledger.isWaiting(rows[0]));
}

// Photos go last, deleted ones too, so that each follows the fate of its entry.
function batchesOf(rows) {
  const isPhoto = (row) => Number(row.kind === 'photos');
  const small = rows.filter((row) => !isLarge(row)).sort((a, b) => isPhoto(a) - isPhoto(b));
  return [...chunks(small, BATCH_SIZE), ...chunks(rows.filter(isLarge), 1)];
}

/** Gives `{ refused }`. Refused records stay on the device and are offered again next time. */
export async function syncLedger(ledger, cloud, now) {
  await pull(ledger, cloud, now);
  await sparePhotosInUse(ledger);
  let refused = 0;
  for (const batch of batchesOf(ledger.unsynced())) refused += await push(ledger, cloud, batch);
  return { refused };
}
