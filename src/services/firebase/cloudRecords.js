import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import { PROFILE_ID } from '../../constants/records.js';
import { TIMEOUT_MS, inTime } from '../../utils/promises.js';

const PAGE_SIZE = 200;
const REFUSALS = ['permission-denied', 'invalid-argument'];

function toRecord(id, snapshot) {
  const { syncedAt, data, ...fields } = snapshot.data();
  return { ...fields, id };
}

function cursorAt(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('syncedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** One account's records in Firestore. A photo's `data` lives in a file on the device, not in its record. */
export function createCloudRecords({ db, uid, photoFiles }) {
  const refTo = (kind, id) => (kind === 'profile' ? doc(db, 'users', uid) : doc(db, 'users', uid, kind, id));
  const read = (kind, id) =>
    inTime(getDoc(refTo(kind, id)), kind === 'photos' ? TIMEOUT_MS.long : TIMEOUT_MS.usual);

  async function fetch(kind, id) {
    const snapshot = await read(kind, id);
    return snapshot.exists() ? toRecord(id, snapshot) : null;
  }

  return {
    fetch,

    fetchPhoto: async (id) => (await read('photos', id)).data()?.data ?? null,

    /** A batch shares one server time, so the cursor holds the document id too. */
    async pull(kind, cursor) {
      if (kind === 'profile') return { records: [await fetch(kind, PROFILE_ID)].filter(Boolean) };
      const after = cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : [];
      const page = query(
        collection(db, 'users', uid, kind),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...after,
        limit(PAGE_SIZE),
      );
      const { docs } = await inTime(getDocs(page));
      return {
        records: docs.map((snapshot) => toRecord(snapshot.id, snapshot)),
        cursor: docs.length ? cursorAt(docs.at(-1)) : null,
        hasMore: docs.length === PAGE_SIZE,
      };
    },

    /** All or nothing. Gives false if the rules refuse, and throws if the server can't be reached. */
    async push(changes) {
      try {
        const batch = writeBatch(db);
        for (const { kind, record } of changes) {
          const { id, ...fields } = record;
          // The rules refuse a photo without data, so one unreadable file holds up no other.
          if (kind === 'photos' && !record.deleted) fields.data = await photoFiles.read(id).catch(() => null);
          batch.set(refTo(kind, id), { ...fields, syncedAt: serverTimestamp() });
        }
        await inTime(batch.commit(), TIMEOUT_MS.long);
        return true;
      } catch (error) {
        if (REFUSALS.includes(error.code)) return false;
        throw error;
      }
    },
  };
}
