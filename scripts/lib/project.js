import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export const usesEmulator = () => Boolean(process.env.FIRESTORE_EMULATOR_HOST);

/** The project is always named, so that a command never reaches whichever one happens to be the default. */
export function checkProject(projectId, emulated) {
  if (!projectId) throw new Error('Name the Firebase project: -- --project <id>');
  if (projectId.startsWith('demo-') && !emulated) {
    throw new Error(
      `${projectId} exists only in the emulator: set FIRESTORE_EMULATOR_HOST to its host:port.`,
    );
  }
}

export function connect(projectId) {
  checkProject(projectId, usesEmulator());
  // The emulator needs no credentials, yet the SDK would wait on Google Cloud's metadata server for some.
  if (usesEmulator()) process.env.METADATA_SERVER_DETECTION = 'none';
  return getFirestore(initializeApp({ projectId }, projectId));
}
