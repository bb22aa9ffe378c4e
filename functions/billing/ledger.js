import { isDeepStrictEqual } from 'node:util';
import {
  deletedAccounts,
  entitlementDoc,
  fromStored,
  heldPurchasesDoc,
  purchaseId,
  purchases,
  toStored,
} from '../documents.js';
import { entitlementFrom } from './entitlement.js';

function openLedger(db, transaction, now) {
  const read = async (ref) => fromStored(await transaction.get(ref));
  const readPurchase = (id) => read(purchases(db).doc(id));

  // Read by id: a query would lock a range, and make other accounts' transactions wait.
  async function readAccountAfter(changes, userId) {
    const [entitlement, held] = await Promise.all(
      [entitlementDoc(db, userId), heldPurchasesDoc(db, userId)].map(read),
    );
    const changedIds = changes.map(purchaseId);
    const otherIds = (held?.ids ?? []).filter((id) => !changedIds.includes(id));
    const all = [...(await Promise.all(otherIds.map(readPurchase))), ...changes];
    return { userId, entitlement, purchases: all.filter((purchase) => purchase?.userId === userId) };
  }

  function writeAccount(account) {
    transaction.set(heldPurchasesDoc(db, account.userId), { ids: account.purchases.map(purchaseId) });

    const before = account.entitlement ?? entitlementFrom({ ...account, purchases: [] }, now);
    const after = entitlementFrom(account, now);
    if (!isDeepStrictEqual(before, after))
      transaction.set(entitlementDoc(db, account.userId), toStored(after));
  }

  return {
    find: (store, receipt) => readPurchase(purchaseId({ store, receipt })),

    isDeletedUser: async (userId) => (await read(deletedAccounts(db).doc(userId))) !== null,

    // Outside the transaction, which is safe because a marker is never removed.
    isTokenOfDeletedUser: async (accountToken) =>
      !(await deletedAccounts(db).where('accountToken', '==', accountToken).get()).empty,

    /** Writes purchases, and with them the entitlement of everyone who holds or held one. */
    async save(changes, formerHolders = []) {
      const userIds = new Set([...changes.map(({ userId }) => userId), ...formerHolders].filter(Boolean));
      const accounts = await Promise.all([...userIds].map((userId) => readAccountAfter(changes, userId)));
      for (const change of changes) transaction.set(purchases(db).doc(purchaseId(change)), toStored(change));
      accounts.forEach(writeAccount);
    },
  };
}

/** Runs `work(ledger, now)` in one transaction, so that purchases and entitlements always agree. */
export const withLedger = ({ db, clock }, work) =>
  db.runTransaction((transaction) => {
    const now = clock();
    return work(openLedger(db, transaction, now), now);
  });
