import { serverTimestamp } from 'firebase/firestore';
import { FIELDS } from '../../fixtures/records.js';

export const KINDS = Object.keys(FIELDS);
export const COLLECTIONS = KINDS.filter((kind) => kind !== 'profile');

export const pathTo = (uid, kind) => (kind === 'profile' ? `users/${uid}` : `users/${uid}/${kind}/one`);

let lastStamp = 1000;

/** Stamps that are newer than any before. A field given as undefined is left out. */
export const stamped = (fields) =>
  Object.fromEntries(
    Object.entries({ updatedAt: (lastStamp += 1), syncedAt: serverTimestamp(), ...fields }).filter(
      ([, value]) => value !== undefined,
    ),
  );
