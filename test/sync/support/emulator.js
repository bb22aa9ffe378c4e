import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { createCloudRecords } from '../../../src/services/firebase/cloudRecords.js';
import { emulatorHost } from '../../functions/support/project.js';
import { rulesProject } from '../../rules/support/project.js';

/** The app's own Firestore client, signed in to a project of this test file's, under the real rules. */
export function emulatorServer(name) {
  const project = rulesProject(name);
  const databases = new Map();
  afterAll(() => Promise.all([...databases.values()].map(({ app }) => deleteApp(app))));

  function connect(uid) {
    setLogLevel('silent');
    const db = getFirestore(initializeApp({ projectId: `demo-${name}` }, `${name}-${uid}`));
    const [host, port] = emulatorHost('FIRESTORE_EMULATOR_HOST').split(':');
    connectFirestoreEmulator(db, host, Number(port), { mockUserToken: { sub: uid } });
    return db;
  }

  return {
    ...project,
    cloudFor(uid, photoFiles) {
      if (!databases.has(uid)) databases.set(uid, connect(uid));
      return createCloudRecords({ db: databases.get(uid), uid, photoFiles });
    },
  };
}
