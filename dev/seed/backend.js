// The back door to the running emulators, for seeding them and for tests to look inside.
import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { accountTokenFor } from '../../functions/documents.js';
import { PLANS } from '../../src/constants/plans.js';
import { chunks } from '../../src/utils/collections.js';
import { callEmulator } from '../callable.js';
import { PASSWORD } from '../logins.js';
import { HOST, PROJECT_ID } from '../ports.js';
import { SAMPLE_PROFILE } from './samples.js';

export const runningPorts = () => JSON.parse(process.env.ONEFARER_PORTS);

export function adminDb() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('The emulators are not running.');
  return getFirestore(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID }));
}

export const tellStore = (storeAccount, action, data) =>
  callEmulator(runningPorts(), 'devStore', { storeAccount, action, ...data });

/** `records` holds a list for each of the account's collections. */
async function writeRecords(uid, profile, records) {
  const user = adminDb().collection('users').doc(uid);
  const documents = Object.entries(records).flatMap(([kind, list]) =>
    list.map(({ id, ...fields }) => [user.collection(kind).doc(id), fields]),
  );
  for (const group of chunks([[user, profile], ...documents], 400)) {
    const batch = adminDb().batch();
    for (const [ref, fields] of group)
      batch.set(ref, { ...fields, updatedAt: Date.now(), syncedAt: FieldValue.serverTimestamp() });
    await batch.commit();
  }
}

/** Gives the uid, or null if the address is taken. Plans are bought and verified, with the email as store account. */
export async function createAccount({ email, plans = [], profile, records = {} }) {
  const response = await fetch(
    `http://${HOST}:${runningPorts().auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=none`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password: PASSWORD, returnSecureToken: true }),
    },
  );
  const { localId: uid, idToken } = await response.json();
  if (!uid) return null;
  await writeRecords(uid, { ...SAMPLE_PROFILE, ...profile }, records);
  for (const plan of plans) {
    const purchase = await tellStore(email, 'purchase', {
      productId: PLANS[plan].productId,
      accountToken: accountTokenFor(uid),
    });
    await callEmulator(runningPorts(), 'verifyPurchase', purchase, idToken);
  }
  return uid;
}
