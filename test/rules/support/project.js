import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { emulatorHost } from '../../functions/support/project.js';

/** An empty project of this test file's own, under the real rules. */
export function rulesProject(name) {
  let environment;
  const clients = new Map();
  let users = 0;

  beforeAll(async () => {
    emulatorHost('FIRESTORE_EMULATOR_HOST');
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${name}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
  });
  afterAll(() => environment?.cleanup());

  return {
    newUid: () => `user-${(users += 1)}`,

    /** The database as `uid` sees it, or a guest for null. */
    as(uid) {
      if (!clients.has(uid)) {
        const context = uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext();
        clients.set(uid, context.firestore());
      }
      return clients.get(uid);
    },

    /** Writes `{ path: fields }` as the server does, past the rules. */
    seed: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(Object.entries(documents).map(([path, fields]) => db.doc(path).set(fields)));
      }),
  };
}

/** Whether the rules let a request through. Any other failure is the test's. */
export const passes = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Which of the five operations pass on the document at `path`, when the writes send `fields`. */
export async function allowedOn(db, path, fields) {
  const document = db.doc(path);
  const operations = {
    get: () => document.get(),
    list: () => document.parent.get(),
    create: () => document.parent.doc('another').set(fields),
    update: () => document.set(fields),
    delete: () => document.delete(),
  };
  const allowed = [];
  for (const [name, run] of Object.entries(operations)) if (await passes(run())) allowed.push(name);
  return allowed;
}
