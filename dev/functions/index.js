import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevStore } from './devStore.js';
import { createStandInStore } from './standInStore.js';

const app = initializeApp();
const db = getFirestore(app);
const store = createStandInStore(db);
const services = {
  db,
  auth: getAuth(app),
  secrets: [],
  stores: { apple: store, google: store },
  clock: Date.now,
};

export const { verifyPurchase, refreshEntitlement, checkExpiry, deleteAccount } = createFunctions(services);
export const devStore = createDevStore(services);
