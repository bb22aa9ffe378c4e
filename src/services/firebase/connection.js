import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { TIMEOUT_MS, inTime } from '../../utils/promises.js';

// Firestore Lite, because on React Native the full client keeps neither its cache nor its queue on disk.
export function connectFirebase(options, persistence) {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), db: getFirestore(app), functions: getFunctions(app) };
}

export async function callFunction(firebase, name, data, ms = TIMEOUT_MS.long) {
  return (await inTime(httpsCallable(firebase().functions, name)(data), ms)).data;
}
