import { connect } from '../../scripts/lib/project.js';

export const PROJECT = 'demo-onefarer-content';

/** The emulator's database, emptied before each test. Test files run side by side, so each names its own. */
export function emptyDatabase(project) {
  const db = connect(project);
  const documents = `projects/${project}/databases/(default)/documents`;
  beforeEach(() =>
    fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${documents}`, { method: 'DELETE' }),
  );
  afterAll(() => db.terminate());
  return db;
}
