import { FIELDS } from '../fixtures/records.js';
import { allowedOn, passes, rulesProject } from './support/project.js';
import { COLLECTIONS, KINDS, pathTo, stamped } from './support/writes.js';

const project = rulesProject('rules-ownership');

const OTHERS = [
  ['a stranger', 'stranger'],
  ['a guest', null],
];
const PLAN = { wanderer: true, wandererUntil: new Date('2100-01-01') };

let owner;
beforeEach(() => {
  owner = project.newUid();
});

const write = (uid, kind, fields = FIELDS[kind]) =>
  passes(project.as(uid).doc(pathTo(owner, kind)).set(stamped(fields)));

describe.each(KINDS)('%s', (kind) => {
  const allowedFor = (uid) => allowedOn(project.as(uid), pathTo(owner, kind), stamped(FIELDS[kind]));

  test('the owner reads and writes, and never removes a document', async () => {
    expect(await write(owner, kind)).toBe(true);
    // Beside a profile lie only other users' profiles.
    expect(await allowedFor(owner)).toEqual(
      kind === 'profile' ? ['get', 'update'] : ['get', 'list', 'create', 'update'],
    );
  });

  test.each(OTHERS)('%s can do nothing', async (_, uid) => {
    expect(await write(uid, kind)).toBe(false);
    expect(await write(owner, kind)).toBe(true);
    expect(await allowedFor(uid)).toEqual([]);
    expect(await write(uid, kind, { deleted: true })).toBe(false);
  });

  test('a deleted account’s token can neither create nor change one', async () => {
    await project.seed({ [`deletedAccounts/${owner}`]: { deletedAt: new Date() } });
    expect(await write(owner, kind)).toBe(false);
    await project.seed({ [pathTo(owner, kind)]: stamped(FIELDS[kind]) });
    expect(await write(owner, kind)).toBe(false);
    expect(await write(owner, kind, { deleted: true })).toBe(false);
  });
});

test.each([...COLLECTIONS, 'entitlement'])('nobody queries %s across users', async (name) => {
  expect(await passes(project.as(owner).collectionGroup(name).get())).toBe(false);
});

describe('the entitlement', () => {
  const path = () => `users/${owner}/entitlement/current`;

  test('its owner can only get it', async () => {
    expect(await passes(project.as(owner).doc(path()).set(stamped(PLAN)))).toBe(false);
    await project.seed({ [path()]: { wanderer: false, updatedAt: 1 } });
    expect(await allowedOn(project.as(owner), path(), stamped(PLAN))).toEqual(['get']);
  });

  test.each(OTHERS)('%s can do nothing', async (_, uid) => {
    await project.seed({ [path()]: PLAN });
    expect(await allowedOn(project.as(uid), path(), PLAN)).toEqual([]);
  });

  test('it cannot ride in a batch with a good record', async () => {
    const db = project.as(owner);
    const batch = db
      .batch()
      .set(db.doc(`users/${owner}`), stamped(FIELDS.profile))
      .set(db.doc(path()), PLAN);
    expect(await passes(batch.commit())).toBe(false);
  });

  test.each([PLAN, { insider: true }, { entitlement: PLAN }, { role: 'admin' }])(
    'a profile cannot gain %j',
    async (extra) => {
      expect(await write(owner, 'profile')).toBe(true);
      expect(await passes(project.as(owner).doc(`users/${owner}`).update(stamped(extra)))).toBe(false);
    },
  );
});

test.each([
  'users/OWNER/entitlement/purchases',
  'users/OWNER/entitlement/current/history/one',
  'users/OWNER/drafts/one',
  'users/OWNER/notes/one',
  'users/OWNER/trips/one/expenses/one',
  'purchases/OWNER',
  'deletedAccounts/OWNER',
  'lastPublished/places',
  'anything/else',
])('%s is closed to every client', async (pattern) => {
  const path = pattern.replace('OWNER', owner);
  await project.seed({ [path]: { userId: owner, updatedAt: 1 } });
  for (const uid of [owner, 'stranger', null])
    expect(await allowedOn(project.as(uid), path, stamped(FIELDS.expenses))).toEqual([]);
});
