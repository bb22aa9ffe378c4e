// Beside the catalogue, Firestore keeps a copy of what was last published, which no client can read.
// Comparing with that copy is what tells an edit in the console from an edit in the files.
import { createHash } from 'node:crypto';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { COLLECTIONS } from './catalogue.js';

const LAST_PUBLISHED = 'lastPublished';
// A document holds 1 MiB. Each of these takes about 55 kB of today's catalogue.
const SHARDS = 32;

const shardOf = (path) => String(createHash('sha1').update(path).digest()[0] % SHARDS);

/** Two maps by document path: `live` to `{ doc, updateTime }`, and `published` to the document. */
export async function readStore(db) {
  const read = async (name) => (await db.collection(name).get()).docs;
  const [shards, ...collections] = await Promise.all([LAST_PUBLISHED, ...COLLECTIONS].map(read));
  const live = collections.flat().map((snapshot) => {
    const doc = snapshot.data();
    delete doc.updatedAt;
    return [snapshot.ref.path, { doc, updateTime: snapshot.updateTime }];
  });
  const published = shards.flatMap((shard) => Object.entries(shard.data()));
  return {
    live: new Map(live),
    published: new Map(published.map(([path, json]) => [path, JSON.parse(json)])),
  };
}

// Each write holds only if the document is still as it was read, so an edit made meanwhile survives.
function addWrite(batch, ref, { action, collection, files, live, updateTime: lastUpdateTime }) {
  const doc = collection === 'places' ? { ...files, updatedAt: FieldValue.serverTimestamp() } : files;
  if (action === 'add') batch.create(ref, doc);
  if (action === 'remove') batch.delete(ref, { lastUpdateTime });
  if (action === 'change') {
    const fields = Object.keys({ ...live, ...doc });
    const values = fields.flatMap((field) => [new FieldPath(field), doc[field] ?? FieldValue.delete()]);
    batch.update(ref, ...values, { lastUpdateTime });
  }
}

/** A record and its copy go in one batch, so a publish that is cut short can simply be run again. */
export async function writeStore(db, records) {
  const shards = new Map();
  for (const record of records) {
    const id = shardOf(record.path);
    if (!shards.has(id)) shards.set(id, { batch: db.batch(), copies: {} });
    const { batch, copies } = shards.get(id);
    addWrite(batch, db.doc(record.path), record);
    copies[record.path] = record.files ? JSON.stringify(record.files) : FieldValue.delete();
  }
  const results = await Promise.allSettled(
    [...shards].map(([id, { batch, copies }]) =>
      batch.set(db.collection(LAST_PUBLISHED).doc(id), copies, { merge: true }).commit(),
    ),
  );
  const failure = results.find(({ status }) => status === 'rejected')?.reason;
  if (failure)
    throw new Error(`Not everything was written; publish again to see what is left. ${failure.message}`);
}
