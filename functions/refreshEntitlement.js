import { onCall } from 'firebase-functions/https';
import { recheckPurchases } from './billing/check.js';
import { mayRefresh } from './billing/schedule.js';
import { requireCaller } from './caller.js';
import { fromStored, purchasesOf, toStored } from './documents.js';

// Stamped in a transaction, so that calls made at once cannot all pass the throttle.
const takeDuePurchases = (db, userId, now) =>
  db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(purchasesOf(db, userId));
    const due = docs.filter((doc) => mayRefresh(fromStored(doc), now));
    for (const doc of due) transaction.update(doc.ref, toStored({ refreshedAt: now }));
    return due.map(fromStored);
  });

export const createRefreshEntitlement = (services) =>
  onCall({ secrets: services.secrets }, async (request) => {
    const { uid } = requireCaller(request);
    await recheckPurchases(services, await takeDuePurchases(services.db, uid, services.clock()));
    return {};
  });
