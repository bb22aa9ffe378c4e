import { isDeepStrictEqual } from 'node:util';
import {
  deletedAccounts,
  entitlementDoc,
  fromStored,
  purchaseId,
  purchases,
  purchasesOf,
  toStored,
} from '../documents.js';
import { entitlementFrom } from './entitlement.js';

function openLedger(db, transaction, now) {
  const idOf = ({ store, receipt }) => purchaseId(store, receipt);
  const read = async (ref) => fromStored(await transaction.get(ref));

  async function readAccountAfter(changes, userId) {
    const entitlement = await read(entitlementDoc(db, userId));
    const { docs } = await transaction.get(purchasesOf(db, userId));
    const unchanged = docs.filter((doc) => !changes.some((change) => idOf(change) === doc.id));
    const held = [...unchanged.map(fromStored), ...changes].filter((purchase) => purchase.userId === userId);
    return { userId, entitlement, purchases: held };
  }

  return {
    find: (store, receipt) => read(purchases(db).doc(purchaseId(store, receipt))),

    isDeletedUser: async (userId) => (await transaction.get(deletedAccounts(db).doc(userId))).exists,

    isDeletedAccount: async (accountToken) =>
      !(await transaction.get(deletedAccounts(db).where('accountToken', '==', accountToken).limit(1))).empty,

    /** Writes purchases, and with them the entitlement of everyone who holds or held one. */
    async save(changes, formerHolders = []) {
      const userIds = new Set([...changes.map(({ userId }) => userId), ...formerHolders].filter(Boolean));
      const accounts = await Promise.all([...userIds].map((userId) => readAccountAfter(changes, userId)));

      for (const change of changes) transaction.set(purchases(db).doc(idOf(change)), toStored(change));
      for (const account of accounts) {
        const entitlement = entitlementFrom(account, now);
        if (!isDeepStrictEqual(entitlement, account.entitlement)) {
          transaction.set(entitlementDoc(db, account.userId), toStored(entitlement));
        }
      }
    },
  };
}

/** Runs `work(ledger, now)` in one transaction, so that purchases and entitlements always agree. */
export const withLedger = ({ db, clock }, work) =>
  db.runTransaction((transaction) => {
    const now = clock();
    return work(openLedger(db, transaction, now), now);
  });
