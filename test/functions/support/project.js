import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export function emulatorHost(variable) {
  if (!process.env[variable]) throw new Error(`${variable} is not set. Run these tests with npm test.`);
  return process.env[variable];
}

/** The Admin SDK for one project of the emulators. Without them it would call Google, so it refuses. */
export function openProject(projectId) {
  ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'].forEach(emulatorHost);
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  return { db, auth: getAuth(app), close: () => db.terminate().then(() => deleteApp(app)) };
}
