import { DAY, MINUTE, SECOND } from '../../functions/durations.js';
import { PERIOD_END, START, runBackend } from './support/backend.js';
import { expectRefusal } from './support/common.js';

jest.mock('firebase-functions/logger');
jest.setTimeout(30_000);

const backend = runBackend();
const { buy, verify, deleteAccount, entitlement } = backend;

const pathsOf = (uid) => [
  `users/${uid}`,
  ...['trips', 'expenses', 'journal', 'photos', 'saved'].map((name) => `users/${uid}/${name}/first`),
];

async function signUp(uid) {
  await backend.auth.createUser({ uid });
  await Promise.all(pathsOf(uid).map((path) => backend.db.doc(path).set({ userId: uid })));
}

async function whatIsLeft(uid) {
  const docs = await backend.db.getAll(...pathsOf(uid).map((path) => backend.db.doc(path)));
  return {
    documents: docs.filter((doc) => doc.exists).length,
    signIn: (await backend.auth.getUsers([{ uid }])).users.length === 1,
    marker: (await backend.db.doc(`deletedAccounts/${uid}`).get()).exists,
  };
}

const UNTOUCHED = { documents: 6, signIn: true, marker: false };
const DELETED = { documents: 0, signIn: false, marker: true };

test('removes the caller’s documents and sign-in, and nobody else’s', async () => {
  await Promise.all([signUp('ana'), signUp('ben'), buy('ana')]);
  expect(await deleteAccount('ana')).toEqual({});

  expect(await whatIsLeft('ana')).toEqual(DELETED);
  expect(await entitlement('ana')).toBeNull();
  expect((await backend.db.collection('purchases').get()).size).toBe(0);
  expect(await whatIsLeft('ben')).toEqual(UNTOUCHED);
});

test('needs a sign-in within five minutes', async () => {
  await signUp('ana');
  await expectRefusal(deleteAccount('ana', START - 5 * MINUTE - SECOND), 'failed-precondition');
  expect(await whatIsLeft('ana')).toEqual(UNTOUCHED);

  await deleteAccount('ana', START - 5 * MINUTE);
  expect(await whatIsLeft('ana')).toEqual(DELETED);
});

test('writes the marker first, and can be repeated after a failure and after success', async () => {
  await signUp('ana');
  jest.spyOn(backend.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
  await expect(deleteAccount('ana')).rejects.toThrow('Deadline exceeded');
  expect(await whatIsLeft('ana')).toEqual({ ...UNTOUCHED, marker: true });

  await deleteAccount('ana');
  await deleteAccount('ana');
  expect(await whatIsLeft('ana')).toEqual(DELETED);
});

test('frees a purchase for one other account, which then gets its renewals', async () => {
  const receipt = await buy('ana');
  await deleteAccount('ana');
  expect(await verify('ben', receipt)).toMatchObject({ state: 'active' });
  await expectRefusal(verify('cleo', receipt), 'permission-denied');

  backend.store.change(receipt, { paidUntil: PERIOD_END + DAY });
  await backend.checkExpiryAt(PERIOD_END);
  expect(await entitlement('ben')).toMatchObject({ wandererUntil: PERIOD_END + DAY });
});

test('frees a purchase that the account never verified', async () => {
  await deleteAccount('ana');
  expect(await verify('ben', backend.store.sell('ana'))).toMatchObject({ state: 'active' });
});

test('does not bring a replaced purchase back', async () => {
  const earlier = await buy('ana');
  await buy('ana', { replaces: earlier });
  await deleteAccount('ana');
  expect(await verify('ben', earlier)).toMatchObject({ state: 'ended' });
});

test('refuses purchases from a phone that is still signed in', async () => {
  await deleteAccount('ana');
  await expectRefusal(buy('ana'), 'permission-denied');
  expect(await entitlement('ana')).toBeNull();
});

test('is not undone by an expiry check that was under way', async () => {
  const answer = await backend.store.lookUp(await buy('ana'));
  backend.store.lookUp.mockImplementationOnce(() => deleteAccount('ana').then(() => answer));
  await backend.checkExpiryAt(START + DAY);
  expect(await entitlement('ana')).toBeNull();
});
