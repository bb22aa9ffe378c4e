import { onCall } from 'firebase-functions/https';
import { recheckPurchases } from './billing/check.js';
import { mayRefresh } from './billing/schedule.js';
import { requireCaller } from './caller.js';
import { fromStored, purchasesOf, toStored } from './documents.js';

async function takeDuePurchases(db, userId, now) {
  const isDue = (doc) => doc.get('userId') === userId && mayRefresh(fromStored(doc), now);
  const candidates = (await purchasesOf(db, userId).get()).docs.filter(isDue);
  if (candidates.length === 0) return [];

  // Read again and stamped in a transaction, so that calls made at once cannot all pass the throttle.
  return db.runTransaction(async (transaction) => {
    const due = (await transaction.getAll(...candidates.map(({ ref }) => ref))).filter(isDue);
    for (const doc of due) transaction.update(doc.ref, toStored({ refreshedAt: now }));
    return due.map(fromStored);
  });
}

export const createRefreshEntitlement = (services) =>
  onCall({ secrets: services.secrets }, async (request) => {
    const { uid } = requireCaller(request);
    await recheckPurchases(services, await takeDuePurchases(services.db, uid, services.clock()));
    return {};
  });
