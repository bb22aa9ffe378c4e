import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { createAppleStore } from './stores/apple.js';
import { createGoogleStore } from './stores/google.js';

const app = initializeApp();
const appleKey = defineJsonSecret('APP_STORE_KEY');
const googleKey = defineJsonSecret('PLAY_STORE_KEY');

export const { verifyPurchase, refreshEntitlement, checkExpiry, deleteAccount } = createFunctions({
  db: getFirestore(app),
  auth: getAuth(app),
  secrets: [appleKey, googleKey],
  stores: {
    apple: createAppleStore({ fetch, readSecret: () => appleKey.value() }),
    google: createGoogleStore({ fetch, readSecret: () => googleKey.value() }),
  },
  clock: Date.now,
});
