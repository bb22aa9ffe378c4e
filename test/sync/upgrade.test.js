import { selectUser } from '../../src/store/account.js';
import { selectProfile, selectRecordsError, selectUnsynced } from '../../src/store/records.js';
import { enterAccount, leaveDevice } from '../../src/store/signIn.js';
import { selectProfileWait, syncRetried } from '../../src/store/sync.js';
import { change, FIELDS, removal } from '../fixtures/records.js';
import { loginOf } from '../store/support/backend.js';
import { fails, phoneWorld } from '../store/support/phones.js';

const world = phoneWorld();

const GUESTS_IDS = {
  profile: ['me'],
  trips: ['coast'],
  expenses: ['soup'],
  journal: ['evening'],
  photos: ['harbour'],
  saved: ['counter'],
};
const byKind = (idsOf) => Object.fromEntries(Object.keys(FIELDS).map((kind) => [kind, idsOf(kind)]));
const uploaded = (uid) => byKind((kind) => world.idsOf(uid, kind));

async function livedInGuest() {
  const phone = await world.newPhone();
  await phone.edit(
    change('profile', 'me', { company: 10 }),
    change('expenses', 'soup'),
    change('saved', 'counter'),
    change('drafts', 'unfinished', { text: 'Half a thought' }),
  );
  await phone.writeEntryWithNewPhoto('evening', 'harbour');
  return phone;
}

function expectUpgraded(phone, uid) {
  expect({ uid, ...uploaded(uid) }).toEqual({ uid, ...GUESTS_IDS });
  expect(byKind(phone.idsOf)).toEqual(GUESTS_IDS);
  expect([phone.idsOf('drafts'), phone.fileIds()]).toEqual([['unfinished'], ['harbour']]);
  expect([phone.select(selectUnsynced), phone.disk.keysUnder('users/guest')]).toEqual([0, []]);
}

test('a guest sends nothing, and asks only for the catalogue', async () => {
  expect(new Set((await livedInGuest()).requests)).toEqual(new Set(['fetchIndex']));
});

test('an upgrade killed at any storage write uploads everything after the next launch', async () => {
  let writes = 0;
  for (let wasKilled = true; wasKilled; writes += 1) {
    const phone = await livedInGuest();
    phone.disk.changesLeft = writes;
    await phone.signIn(`killed-at-${writes}`, 'create');
    wasKilled = phone.disk.changesLeft === 0;
    phone.disk.changesLeft = Infinity;
    await phone.launch();
    expectUpgraded(phone, `killed-at-${writes}`);
    jest.clearAllTimers();
  }
  // The account, then seven records copied, seven removed and six confirmed.
  expect(writes).toBeGreaterThan(21);
});

describe('an upgrade on a full disk', () => {
  let phone;
  beforeEach(async () => {
    phone = await livedInGuest();
    phone.disk.full = true;
    await phone.signIn('ana', 'create');
  });

  test('says so, and finishes on Retry once there is room', async () => {
    expect(phone.select(selectRecordsError)).toMatch('Free some space');
    phone.disk.full = false;
    await phone.run(syncRetried());
    expectUpgraded(phone, 'ana');
    await phone.launch();
    expectUpgraded(phone, 'ana');
  });

  test('gives the guest’s records back if the user signs out instead', async () => {
    await phone.run(leaveDevice());
    expect([byKind(phone.idsOf), phone.fileIds()]).toEqual([GUESTS_IDS, ['harbour']]);
  });
});

test.each([
  ['answered in the account', { user: 'ana' }],
  ['itself once a guest’s', {}],
])('signing in to an account merges the records and keeps its profile, %s', async (_, settings) => {
  const first = await world.newPhone(settings);
  await first.edit(
    change('profile', 'me', { company: 80 }),
    change('trips', 'alps'),
    change('saved', 'baths'),
  );
  await first.signIn('ana');

  const phone = await livedInGuest();
  // Saved and unsaved as a guest, which says nothing about the account's own save.
  await phone.edit(removal('saved', 'baths'));
  await phone.signIn('ana');
  await first.foreground();

  expect(uploaded('ana')).toEqual({ ...GUESTS_IDS, trips: ['alps', 'coast'], saved: ['baths', 'counter'] });
  for (const one of [first, phone]) {
    expect(one.select(selectProfile).company).toBe(80);
    expect([one.idsOf('trips'), one.idsOf('saved')].flat()).toEqual(['alps', 'coast', 'baths', 'counter']);
  }
});

test('a new phone waits for the account’s profile instead of asking the quiz again', async () => {
  await (await world.newPhone({ user: 'ana' })).edit(change('profile', 'me'));
  const phone = await world.newPhone();
  const release = phone.holdReplies('pull');
  await phone.signIn('ana');
  expect(phone.select(selectProfileWait)).toEqual({ error: null });
  await release();
  expect(phone.select(selectProfileWait)).toBeNull();
  expect(phone.select(selectProfile)).toMatchObject(FIELDS.profile);
});

test('a wrong password or an unreachable service leaves the guest as they were', async () => {
  const phone = await livedInGuest();
  const before = phone.disk.text();
  const wrong = enterAccount('signIn', { ...loginOf('ana'), password: 'wrong' });
  await expect(phone.run(wrong)).rejects.toThrow('auth/invalid-credential');
  phone.trouble.signIn = fails;
  await expect(phone.signIn('ana')).rejects.toThrow('unavailable');
  expect([phone.select(selectUser), phone.disk.text()]).toEqual([null, before]);
});
