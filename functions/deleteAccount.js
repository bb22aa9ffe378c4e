import { HttpsError, onCall } from 'firebase-functions/https';
import { requireCaller } from './caller.js';
import { accountTokenFor, deletedAccounts, purchasesOf, toStored, userDoc } from './documents.js';
import { MINUTE, SECOND } from './durations.js';

const isRecentSignIn = (token, now) => now - token.auth_time * SECOND <= 5 * MINUTE;

async function freePurchases(db, userId) {
  const { docs } = await purchasesOf(db, userId).get();
  // A replaced purchase stays marked, or it could be restored beside its successor.
  await Promise.all(
    docs.map((doc) => (doc.get('replaced') ? doc.ref.set({ replaced: true }) : doc.ref.delete())),
  );
}

async function deleteAuthRecord(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export const createDeleteAccount = ({ db, auth, clock }) =>
  onCall({ timeoutSeconds: 300 }, async (request) => {
    const { uid, token } = requireCaller(request);
    if (!isRecentSignIn(token, clock())) {
      throw new HttpsError('failed-precondition', 'Sign in again to delete this account.');
    }

    // The marker comes first, since ID tokens outlive the account and could refill it. Purchases go
    // before the documents, since a check of one writes the entitlement. The auth record goes last, so
    // that a run that failed halfway can be repeated.
    const marker = { deletedAt: clock(), accountToken: accountTokenFor(uid) };
    await deletedAccounts(db).doc(uid).set(toStored(marker));
    await freePurchases(db, uid);
    await db.recursiveDelete(userDoc(db, uid));
    await deleteAuthRecord(auth, uid);
    return {};
  });
