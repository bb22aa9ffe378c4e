import { guarded } from '../../functions/stores/connection.js';

// Kept in Firestore, because the emulator runs functions in several processes.
export const subscriptions = (db) => db.collection('devStoreSubscriptions');
export const outageDoc = (db, storeAccount) =>
  db.collection('devStoreOutages').doc(encodeURIComponent(storeAccount));

/** Answers for the subscriptions that `devStore` has sold, as a real store's client would. */
export const createStandInStore = (db) => ({
  lookUp: guarded('The stand-in store', async (receipt) => {
    const { docs } = await subscriptions(db).where('receipt', '==', receipt).get();
    if (docs.length === 0) return null;

    const { storeAccount, ...subscription } = docs[0].data();
    if ((await outageDoc(db, storeAccount).get()).get('on')) throw new Error('Outage switched on');
    return subscription;
  }),
});
