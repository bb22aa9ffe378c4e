import { HttpsError } from 'firebase-functions/https';
import { withLedger } from './ledger.js';
import { mayHold } from './ownership.js';
import { nextCheckTime, retryTime } from './schedule.js';
import { replacedTerm, termOf } from './term.js';

/** Files a store's answer under an account, if the purchase is that account's, and returns the record. */
export const recordAnswer = (services, { userId, store, plan, subscription, askedAt }) =>
  withLedger(services, async ({ find, save, isDeletedUser, isTokenOfDeletedUser }, now) => {
    if (await isDeletedUser(userId)) throw new HttpsError('permission-denied', 'This account is deleted.');

    const { receipt, replaces } = subscription;
    const accountToken = subscription.accountToken?.toLowerCase() || null;
    const known = await find(store, receipt);
    const predecessor = replaces ? await find(store, replaces) : null;
    const record = known ?? predecessor;
    if (!(await mayHold({ userId, accountToken, record, isTokenOfDeletedUser }))) {
      throw new HttpsError('permission-denied', 'This purchase belongs to another account.');
    }
    // A slow answer must not undo a newer one.
    if (known?.checkedAt > askedAt) return known;

    const purchase = {
      firstSeenAt: now,
      ...known,
      ...termOf(subscription, known, now),
      userId,
      store,
      receipt,
      plan,
      accountToken: accountToken ?? record?.accountToken ?? null,
      checkedAt: askedAt,
    };
    purchase.nextCheckAt = (subscription.unacknowledged ? retryTime : nextCheckTime)(purchase, now);

    const changes = [purchase];
    if (replaces && !predecessor?.replaced) {
      const term = replacedTerm(predecessor, now);
      changes.push({ ...predecessor, ...term, store, receipt: replaces, nextCheckAt: null });
    }
    await save(changes, [known?.userId]);
    return purchase;
  });

/** With no answer the paid dates stand as they are: no time is granted and none is taken. */
export const recordNoAnswer = (services, { store, receipt }) =>
  withLedger(services, async ({ find, save }, now) => {
    const purchase = await find(store, receipt);
    if (purchase?.userId) await save([{ ...purchase, nextCheckAt: retryTime(purchase, now) }]);
  });
