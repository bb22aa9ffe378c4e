import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase } from '../../src/services/firebase/connection.js';
import { HOST, PROJECT_ID } from '../ports.js';
import { switches } from '../switches.js';

export function connectToEmulators() {
  const { ports } = switches();
  const firebase = connectFirebase({ projectId: PROJECT_ID, apiKey: 'none' }, browserLocalPersistence);
  connectAuthEmulator(firebase.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}
