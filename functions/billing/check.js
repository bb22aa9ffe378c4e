import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { PLAN_BY_PRODUCT } from './products.js';
import { recordAnswer, recordNoAnswer } from './record.js';

/** Asks the store about a receipt, and brings the account's entitlement in line with the answer. */
export async function checkPurchase(services, { userId, store, receipt }) {
  const client = services.stores[store];
  const askedAt = services.clock();
  const subscription = await client.lookUp(receipt);
  const plan = PLAN_BY_PRODUCT.get(subscription?.productId);
  if (!plan) throw new HttpsError('not-found', 'The store knows no such Onefarer subscription.');

  const purchase = await recordAnswer(services, { userId, store, plan, subscription, askedAt });
  if (subscription.unacknowledged && purchase.state === 'active') {
    // The plan is granted either way. The next check, an hour on, tries again.
    await client.acknowledge(subscription).catch(() => warn('Purchase not acknowledged', { userId, plan }));
  }
  return purchase;
}

async function recheckPurchase(services, purchase) {
  try {
    await checkPurchase(services, purchase);
  } catch (error) {
    warn('Purchase not rechecked', { userId: purchase.userId, plan: purchase.plan, reason: error.message });
    await recordNoAnswer(services, purchase);
  }
}

/** Checks purchases on file again. One account's go in turn, since they write the same entitlement. */
export async function recheckPurchases(services, purchases) {
  const turns = new Map();
  for (const purchase of purchases) {
    const recheck = () => recheckPurchase(services, purchase);
    turns.set(purchase.userId, turns.get(purchase.userId)?.then(recheck) ?? recheck());
  }
  await Promise.all(turns.values());
}
