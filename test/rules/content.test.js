import { DAY_MS } from '../../src/constants/time.js';
import { CITY_COLLECTIONS, INDEX_COLLECTIONS } from '../../src/utils/content.js';
import { allowedOn, passes, rulesProject } from './support/project.js';

const project = rulesProject('rules-content');

const RUNNING = new Date(Date.now() + DAY_MS);
const EXPIRED = new Date(Date.now() - DAY_MS);

// The flags stay true after a plan ends, as they do until the expiry check has run.
const plans = (wandererUntil, insiderUntil) => ({
  wanderer: Boolean(wandererUntil),
  insider: Boolean(insiderUntil),
  wandererUntil,
  insiderUntil,
});

const HOLDERS = [
  { uid: 'wanderer-alone', opens: true, entitlement: plans(RUNNING, null) },
  { uid: 'both-plans', opens: true, entitlement: plans(RUNNING, RUNNING) },
  { uid: 'wanderer-with-expired-insider', opens: true, entitlement: plans(RUNNING, EXPIRED) },
  { uid: 'insider-alone', opens: false, entitlement: plans(null, RUNNING) },
  { uid: 'insider-with-expired-wanderer', opens: false, entitlement: plans(EXPIRED, RUNNING) },
  { uid: 'both-expired', opens: false, entitlement: plans(EXPIRED, EXPIRED) },
  { uid: 'neither-plan', opens: false, entitlement: plans(null, null) },
];

beforeAll(() =>
  project.seed({
    'cities/open': { tier: 'free' },
    'cities/locked': { tier: 'wanderer' },
    'cities/untiered': {},
    'users/claims-a-plan': plans(RUNNING, RUNNING),
    ...Object.fromEntries([
      ...INDEX_COLLECTIONS.map((name) => [`${name}/one`, { name: 'One' }]),
      ...CITY_COLLECTIONS.flatMap((name) =>
        ['open', 'locked', 'untiered', 'unlisted'].map((cityId) => [`${name}/${cityId}`, { cityId }]),
      ),
      ...HOLDERS.map(({ uid, entitlement }) => [`users/${uid}/entitlement/current`, entitlement]),
    ]),
  }),
);

/** Whether `uid` reads a city, which must hold alike for a get and a query of each of its collections. */
async function reads(uid, cityId) {
  const db = project.as(uid);
  const answers = await Promise.all(
    CITY_COLLECTIONS.flatMap((name) => [
      passes(db.doc(`${name}/${cityId}`).get()),
      passes(db.collection(name).where('cityId', '==', cityId).get()),
    ]),
  );
  expect(new Set(answers).size).toBe(1);
  return answers[0];
}

describe.each([
  ['a guest', null],
  ['a user who never bought', 'visitor'],
])('%s', (_, uid) => {
  test('reads a free city', async () => {
    expect(await reads(uid, 'open')).toBe(true);
    const { docs } = await project.as(uid).collection('places').where('cityId', '==', 'open').get();
    expect(docs.map(({ id }) => id)).toEqual(['open']);
  });

  test.each(['locked', 'untiered', 'unlisted'])('reads nothing of a city that is %s', async (cityId) => {
    expect(await reads(uid, cityId)).toBe(false);
  });

  test.each(CITY_COLLECTIONS)('cannot list %s in a way that could hold a locked city', async (name) => {
    const all = project.as(uid).collection(name);
    const queries = [
      all,
      all.limit(1),
      all.where('cityId', 'in', ['open', 'locked']),
      all.where('cityId', '!=', 'open'),
      all.where('cityId', '>=', 'open'),
      project.as(uid).collectionGroup(name),
    ];
    expect(await Promise.all(queries.map((query) => passes(query.get())))).not.toContain(true);
  });
});

test.each(HOLDERS)('$uid reads a free city, and a Wanderer city: $opens', async ({ uid, opens }) => {
  expect(await reads(uid, 'open')).toBe(true);
  expect(await reads(uid, 'locked')).toBe(opens);
});

test('plan fields on a profile open nothing', async () => {
  expect(await reads('claims-a-plan', 'locked')).toBe(false);
});

describe.each([null, 'visitor', 'both-plans'])('with the uid %s', (uid) => {
  test.each(INDEX_COLLECTIONS)('%s can be read and not written', async (name) => {
    expect(await allowedOn(project.as(uid), `${name}/one`, { tier: 'free' })).toEqual(['get', 'list']);
  });

  test.each(CITY_COLLECTIONS)('%s cannot be written', async (name) => {
    const allowed = await allowedOn(project.as(uid), `${name}/open`, { cityId: 'open' });
    expect(allowed.filter((operation) => operation !== 'list')).toEqual(['get']);
  });
});
