import { HttpsError, onCall } from 'firebase-functions/https';
import { recheckPurchases } from '../../functions/billing/check.js';
import { fromStored, purchases } from '../../functions/documents.js';
import { DAY, SECOND } from '../../functions/durations.js';
import { outageDoc, subscriptions } from './standInStore.js';

const STORE = 'apple';

const paidPeriodFrom = (start) => ({ state: 'active', paidUntil: start + 30 * DAY, renews: true });
const isPending = ({ state }) => state === 'pending';

function createActions(services) {
  const { db, clock } = services;

  async function soldTo({ storeAccount, productId }) {
    const { docs } = await subscriptions(db).where('storeAccount', '==', storeAccount).get();
    return docs.map((doc) => doc.data()).filter((sold) => !productId || sold.productId === productId);
  }

  const updateEach = (sold, change) =>
    Promise.all(sold.map((one) => subscriptions(db).doc(one.receipt).update(change(one))));

  return {
    async purchase({ storeAccount, productId, accountToken = null, pending }) {
      if (!productId) throw new HttpsError('invalid-argument', 'Send a productId.');
      const doc = subscriptions(db).doc();
      const term = pending ? { state: 'pending', paidUntil: null, renews: false } : paidPeriodFrom(clock());
      await doc.set({ receipt: doc.id, storeAccount, productId, accountToken, ...term });
      return { store: STORE, receipt: doc.id };
    },

    async owned(data) {
      return (await soldTo(data))
        .filter((sold) => isPending(sold) || sold.paidUntil > clock())
        .map(({ receipt, productId }) => ({ store: STORE, receipt, productId }));
    },

    async settle(data) {
      await updateEach((await soldTo(data)).filter(isPending), () => paidPeriodFrom(clock()));
    },

    async lapse(data) {
      const sold = await soldTo(data);
      const paidUntil = clock() + Math.round((data.inSeconds ?? 0) * SECOND);
      await updateEach(sold, () => ({ state: 'active', paidUntil, renews: false }));
      for (const { receipt } of sold) {
        const { docs } = await purchases(db).where('receipt', '==', receipt).get();
        await recheckPurchases(services, docs.map(fromStored));
      }
    },

    async renew(data) {
      const paid = (await soldTo(data)).filter((sold) => !isPending(sold));
      await updateEach(paid, ({ paidUntil }) => paidPeriodFrom(Math.max(paidUntil, clock())));
    },

    async outage({ storeAccount, on }) {
      await outageDoc(db, storeAccount).set({ on: Boolean(on) });
    },
  };
}

/** The stand-in store's back office: what a buyer, a bank or the passing of time would do. */
export function createDevStore(services) {
  const actions = createActions(services);
  return onCall(async ({ data }) => {
    if (!Object.hasOwn(actions, data?.action) || !data.storeAccount) {
      const names = Object.keys(actions).join(', ');
      throw new HttpsError('invalid-argument', `Send a storeAccount and an action (${names}).`);
    }
    return (await actions[data.action](data)) ?? {};
  });
}
