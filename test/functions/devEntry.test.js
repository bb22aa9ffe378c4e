import { randomUUID } from 'node:crypto';
import { accountTokenFor, entitlementDoc, fromStored } from '../../functions/documents.js';
import { INSIDER, WANDERER, expectRefusal } from './support/common.js';
import { emulatorHost, openProject } from './support/project.js';

// The emulator starts a process for the first call to each function.
jest.setTimeout(60_000);

const PROJECT = 'demo-onefarer';
const FUNCTIONS = `http://${emulatorHost('FUNCTIONS_EMULATOR_HOST')}/${PROJECT}/us-central1`;
const AUTH = `http://${emulatorHost('FIREBASE_AUTH_EMULATOR_HOST')}/identitytoolkit.googleapis.com/v1`;

const { db, auth, close } = openProject(PROJECT);
afterAll(close);

async function post(url, body, idToken) {
  const headers = {
    'Content-Type': 'application/json',
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
  const reply = await (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  if (reply.error) throw Object.assign(new Error(reply.error.message), { code: reply.error.status });
  return reply;
}

const call = async (name, data, idToken) => (await post(`${FUNCTIONS}/${name}`, { data }, idToken)).result;

async function signUp(storeAccount = randomUUID()) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { localId: uid, idToken } = await post(`${AUTH}/accounts:signUp?key=any`, credentials);
  const inStore = (action, fields) => call('devStore', { action, storeAccount, ...fields });
  return {
    uid,
    storeAccount,
    inStore,
    pay: (productId, fields) =>
      inStore('purchase', { productId, accountToken: accountTokenFor(uid), ...fields }),
    verify: (purchase) => call('verifyPurchase', purchase, idToken),
    call: (name) => call(name, null, idToken),
    entitlement: async () => fromStored(await entitlementDoc(db, uid).get()),
  };
}

test('only the back office answers without a sign-in', async () => {
  const guarded = ['verifyPurchase', 'refreshEntitlement', 'deleteAccount'];
  await Promise.all([
    ...guarded.map((name) => expectRefusal(call(name, {}), 'UNAUTHENTICATED')),
    expectRefusal(call('devStore', { action: 'unknown', storeAccount: 'any' }), 'INVALID_ARGUMENT'),
  ]);
});

test('one of two plans lapses and then renews', async () => {
  const user = await signUp();
  await user.verify(await user.pay(WANDERER));
  const insider = await user.pay(INSIDER);
  expect(await user.verify(insider)).toEqual({ state: 'active', plan: 'insider' });

  await user.inStore('lapse', { productId: WANDERER, inSeconds: 600 });
  expect(await user.entitlement()).toMatchObject({ wanderer: true, wandererRenews: false });

  await user.inStore('lapse', { productId: WANDERER });
  expect(await user.inStore('owned')).toEqual([{ ...insider, productId: INSIDER }]);
  await user.inStore('renew');
  expect(await user.entitlement()).toMatchObject({ wanderer: false, insider: true });

  expect(await user.call('refreshEntitlement')).toEqual({});
  expect(await user.entitlement()).toMatchObject({ wanderer: true, wandererRenews: true });
});

test('a pending purchase counts once it is settled', async () => {
  const user = await signUp();
  const purchase = await user.pay(WANDERER, { pending: true });
  expect(await user.verify(purchase)).toMatchObject({ state: 'pending' });
  await user.inStore('settle');
  expect(await user.verify(purchase)).toMatchObject({ state: 'active' });
});

test('an outage holds up one store account only', async () => {
  const [user, other] = await Promise.all([signUp(), signUp()]);
  await user.inStore('outage', { on: true });
  const purchase = await user.pay(WANDERER);
  await expectRefusal(user.verify(purchase), 'UNAVAILABLE');
  expect(await other.verify(await other.pay(WANDERER))).toMatchObject({ state: 'active' });

  await user.inStore('outage', { on: false });
  expect(await user.verify(purchase)).toMatchObject({ state: 'active' });
});

test('a new account restores what a deleted one bought', async () => {
  const first = await signUp();
  await first.verify(await first.pay(WANDERER));
  const second = await signUp(first.storeAccount);
  const [owned] = await second.inStore('owned');
  await expectRefusal(second.verify(owned), 'PERMISSION_DENIED');

  await first.call('deleteAccount');
  await expectRefusal(auth.getUser(first.uid), 'auth/user-not-found');
  await second.verify(owned);
  expect(await second.entitlement()).toMatchObject({ wanderer: true });
});
