import { createHash } from 'node:crypto';

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const userDoc = (db, userId) => db.collection('users').doc(userId);
export const entitlementDoc = (db, userId) => userDoc(db, userId).collection('entitlement').doc('current');
export const heldPurchasesDoc = (db, userId) => entitlementDoc(db, userId).parent.doc('purchases');
export const deletedAccounts = (db) => db.collection('deletedAccounts');
export const purchases = (db) => db.collection('purchases');
export const purchasesOf = (db, userId) => purchases(db).where('userId', '==', userId);

// Hashed, because a Play token may be too long for a document id.
export const purchaseId = ({ store, receipt }) => sha256(`${store}:${receipt}`);

/** What the app gives the store to tie a purchase to an account. Apple takes only a UUID. */
export const accountTokenFor = (userId) =>
  sha256(`onefarer:${userId}`).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

// Times are milliseconds in the code and Timestamps in the database. Their names end in At or Until.
const convertTimes = (fields, convert) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value !== null && /(At|Until)$/.test(name) ? convert(value) : value,
    ]),
  );

export const toStored = (fields) => convertTimes(fields, (time) => new Date(time));
export const fromStored = (snapshot) =>
  snapshot.exists ? convertTimes(snapshot.data(), (time) => time.toMillis()) : null;
