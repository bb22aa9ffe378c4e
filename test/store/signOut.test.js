import { selectIsSignedIn, selectNeedsSignIn, selectUser } from '../../src/store/account.js';
import { loadCity } from '../../src/store/cityLoading.js';
import { findPhoto } from '../../src/store/journal.js';
import { selectWanderer } from '../../src/store/plans.js';
import { cityChosen } from '../../src/store/preferences.js';
import { selectToast } from '../../src/store/session.js';
import { deleteAccount, leaveDevice } from '../../src/store/signIn.js';
import { selectSyncStatus } from '../../src/store/sync.js';
import { deleteWithUndo } from '../../src/store/undo.js';
import { change, FIELDS } from '../fixtures/records.js';
import { loginOf } from './support/backend.js';
import { fails, pass, phoneWorld, START } from './support/phones.js';

const world = phoneWorld();
let phone;

// Everything of Ana's has "private" in its id.
beforeEach(async () => {
  world.backend.plans.ana = { wanderer: { until: START * 2, renews: true } };
  const other = await world.newPhone({ user: 'ana' });
  await other.writeEntryWithNewPhoto('private-elsewhere', 'private-remote-photo');
  phone = await world.newPhone({ user: 'ana' });
  await phone.run(cityChosen('farhaven'));
  await phone.edit(
    change('profile', 'me', { interestIds: ['private-interest'] }),
    change('expenses', 'private-expense'),
    change('drafts', 'private-draft'),
  );
  await phone.writeEntryWithNewPhoto('private-entry', 'private-photo');
});

function expectNoTraceOfAna() {
  expect(JSON.stringify([phone.store.getState(), phone.fileIds()]) + phone.disk.text()).not.toMatch(
    /private/,
  );
  expect(phone.disk.keysUnder('users/ana/')).toEqual([]);
  expect([phone.select(selectWanderer), phone.disk.keysUnder('catalogue/cities/farhaven')]).toEqual([
    false,
    [],
  ]);
  expect(Object.keys(FIELDS).flatMap((kind) => world.idsOf('ben', kind))).toEqual([]);
}

async function handToBen() {
  await phone.run(leaveDevice());
  await phone.signIn('ben');
}

describe('a second user of the phone sees and uploads nothing of the first one’s', () => {
  test('with unsynced edits at sign-out', async () => {
    phone.trouble.push = fails;
    await phone.writeEntryWithNewPhoto('private-unsynced', 'private-unsynced-photo');
    delete phone.trouble.push;
    await handToBen();
    expectNoTraceOfAna();
    await phone.launch();
    expectNoTraceOfAna();
  });

  test.each([
    ['pull', () => phone.foreground()],
    ['push', () => phone.writeEntryWithNewPhoto('private-late', 'private-late-photo')],
    ['fetchPhoto', () => void phone.store.dispatch(findPhoto('private-remote-photo'))],
    ['read', () => phone.foreground()],
    ['fetchCity', () => void phone.store.dispatch(loadCity('farhaven', { force: true }))],
  ])('with a %s in flight at sign-out', async (request, begin) => {
    const release = phone.holdReplies(request);
    phone.requests = [];
    await begin();
    await pass();
    expect(phone.requests).toContain(request);
    await handToBen();
    await release();
    expectNoTraceOfAna();
    expect([phone.select(selectSyncStatus), phone.toasts]).toEqual(['Up to date', []]);
  });

  test('with an Undo still on screen', async () => {
    await phone.run(deleteWithUndo('expenses', 'private-expense', 'Expense deleted.'));
    await handToBen();
    expect(phone.select(selectToast)).toBeNull();
    expectNoTraceOfAna();
  });

  test('with an entry halfway through being saved', async () => {
    let answer;
    phone.photoFiles.uri = () => new Promise((resolve) => (answer = resolve));
    const saving = phone.writeEntry('private-entry', { photoId: 'private-photo' });
    await handToBen();
    answer(null);
    await expect(saving).rejects.toThrow('records/closed');
    expectNoTraceOfAna();
  });
});

test('signing out and in again during a sync brings everything back, with no false alarm', async () => {
  const release = phone.holdReplies('pull');
  await phone.foreground();
  await phone.run(leaveDevice());
  await phone.signIn('ana');
  await release();
  expect(phone.idsOf('journal')).toEqual(['private-elsewhere', 'private-entry']);
  expect([phone.select(selectSyncStatus), phone.toasts]).toEqual(['Up to date', []]);
});

test('a sign-out that cannot clear the phone fails, leaves it usable, and can be repeated', async () => {
  phone.disk.changesLeft = 0;
  await expect(phone.run(leaveDevice())).rejects.toThrow('storage/write');
  phone.disk.changesLeft = Infinity;
  expect(phone.select(selectNeedsSignIn)).toBe(true);
  await phone.edit(change('expenses', 'private-later'));
  await handToBen();
  expectNoTraceOfAna();
});

test('deleting the account clears the phone, but only once the server has agreed', async () => {
  await expect(phone.run(deleteAccount('wrong'))).rejects.toThrow('auth/invalid-credential');
  expect(phone.idsOf('expenses')).toEqual(['private-expense']);
  await phone.run(deleteAccount(loginOf('ana').password));
  expect(phone.toasts).toEqual(['Your account and everything in it has been deleted.']);
  await phone.launch();
  expect(phone.select(selectUser)).toBeNull();
  expectNoTraceOfAna();
});

test('a guest can erase the phone, photos included', async () => {
  phone = await world.newPhone();
  await phone.writeEntryWithNewPhoto('private-entry', 'private-photo');
  await handToBen();
  expectNoTraceOfAna();
});

describe('when the session ends by itself', () => {
  beforeEach(async () => {
    phone.setSession(null);
    await phone.edit(change('expenses', 'private-later'));
    await phone.launch();
  });

  test('nothing is wiped or sent, and signing in again sends what waited', async () => {
    expect(phone.select(selectSyncStatus)).toBe('Paused until you sign in');
    expect([phone.idsOf('expenses').length, phone.fileIds(), phone.toasts]).toEqual([
      2,
      ['private-photo'],
      [],
    ]);
    expect(phone.requests).not.toContain('pull');
    await phone.signIn('ana');
    expect(world.idsOf('ana', 'expenses')).toEqual(['private-expense', 'private-later']);
  });

  test('a sign-in that succeeds after its time-out resumes syncing', async () => {
    phone.setSession(world.backend.userFor(loginOf('ana')));
    await pass();
    expect(world.idsOf('ana', 'expenses')).toContain('private-later');
  });

  test('a new account under the same address gets nothing of the deleted one', async () => {
    world.backend.uids.ana = 'ben';
    await phone.signIn('ana');
    expect([phone.select(selectUser).uid, phone.select(selectIsSignedIn)]).toEqual(['ben', true]);
    expectNoTraceOfAna();
  });

  test('a launch that finds a session of another uid asks for a sign-in and keeps the records', async () => {
    phone.session = world.backend.userFor(loginOf('ben'));
    await phone.launch();
    expect([phone.select(selectNeedsSignIn), phone.idsOf('expenses').length, phone.toasts]).toEqual([
      true,
      2,
      [],
    ]);
    expect(world.idsOf('ben', 'expenses')).toEqual([]);
  });
});
