import { error as logError } from 'firebase-functions/logger';
import { jwtVerify } from 'jose';
import { createGoogleStore } from '../../functions/stores/google.js';
import { INSIDER, WANDERER, expectRefusal } from './support/common.js';
import {
  BROKEN_REPLIES,
  HANGS,
  UNUSABLE_SECRETS,
  createKeys,
  json,
  plain,
  serveStore,
} from './support/storeServer.js';

jest.mock('firebase-functions/logger');

const OAUTH = 'oauth2.googleapis.com/token';
const PLAY = 'androidpublisher.googleapis.com/androidpublisher/v3/applications/com.onefarer.app/purchases';
const RECEIPT = 'opaque.AO-J1Oy_token';
const EXPIRY = Date.parse('2027-04-01T00:00:00.123Z');

const { publicKey, privateKey } = createKeys('rsa', { modulusLength: 2048 });
const KEY = { client_email: 'billing@example.com', private_key: privateKey };

const server = serveStore();
const createStore = (options) =>
  createGoogleStore({ fetch: server.fetch, readSecret: () => KEY, ...options });
const lookUp = (options) => createStore(options).lookUp(RECEIPT);
const acknowledge = () => createStore().acknowledge({ productId: WANDERER, receipt: RECEIPT });

const item = (fields) => ({
  productId: WANDERER,
  expiryTime: '2027-04-01T00:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
  ...fields,
});

const purchase = (state, fields) =>
  json(200, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
    lineItems: [item()],
    ...fields,
  });

const failure = (code, reason) => json(code, { error: { code, message: reason, errors: [{ reason }] } });

beforeEach(() => {
  server.replies[OAUTH] = json(200, { access_token: 'access', expires_in: 3599, token_type: 'Bearer' });
  server.replies[PLAY] = purchase('ACTIVE');
});

test('signs in as the service account and asks about this app’s purchase', async () => {
  expect(await lookUp()).toEqual({
    receipt: RECEIPT,
    productId: WANDERER,
    accountToken: 'account-token',
    unacknowledged: false,
    state: 'active',
    paidUntil: EXPIRY,
    renews: true,
  });

  expect(server.addresses()).toEqual([OAUTH, `${PLAY}/subscriptionsv2/tokens/${RECEIPT}`]);
  const [signIn, question] = server.requests;
  const { payload } = await jwtVerify(new URLSearchParams(signIn.body).get('assertion'), publicKey);
  expect(payload.iss).toBe(KEY.client_email);
  expect(payload.scope).toBe('https://www.googleapis.com/auth/androidpublisher');
  expect(question).toMatchObject({ method: 'GET', headers: { authorization: 'Bearer access' } });
});

test('reuses its access token', async () => {
  const store = createStore();
  await store.lookUp(RECEIPT);
  await store.lookUp(RECEIPT);
  expect(server.addresses().filter((address) => address === OAUTH)).toHaveLength(1);
});

test.each([
  ['IN_GRACE_PERIOD', {}, { state: 'active', paidUntil: EXPIRY }],
  ['CANCELED', { autoRenewingPlan: {} }, { state: 'active', paidUntil: EXPIRY, renews: false }],
  ['ON_HOLD', {}, { state: 'ended' }],
  ['PAUSED', {}, { state: 'ended' }],
  ['EXPIRED', { autoRenewingPlan: {} }, { state: 'ended', renews: false }],
  ['PENDING', { expiryTime: undefined }, { state: 'pending', paidUntil: null }],
  ['PENDING_PURCHASE_CANCELED', {}, { state: 'ended', paidUntil: null }],
])('reads the state %s', async (state, fields, expected) => {
  server.replies[PLAY] = purchase(state, { lineItems: [item(fields)] });
  expect(await lookUp()).toMatchObject(expected);
});

test.each([
  ['ACTIVE', { replaces: 'earlier', unacknowledged: true }],
  ['PENDING', { replaces: undefined, unacknowledged: false }],
  ['PENDING_PURCHASE_CANCELED', { replaces: undefined, unacknowledged: false }],
])('replaces the linked purchase and wants acknowledging only once paid: %s', async (state, expected) => {
  const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_PENDING';
  server.replies[PLAY] = purchase(state, { linkedPurchaseToken: 'earlier', acknowledgementState });
  expect(await lookUp()).toMatchObject(expected);
});

test('reads the running product while a change of plan is deferred', async () => {
  server.replies[PLAY] = purchase('ACTIVE', { lineItems: [{ productId: INSIDER }, item()] });
  expect(await lookUp()).toMatchObject({ productId: WANDERER, paidUntil: EXPIRY });
});

test('takes the expired subscription’s account for one bought again in the Play Store', async () => {
  server.replies[PLAY] = purchase('ACTIVE', {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'former' } },
  });
  expect(await lookUp()).toMatchObject({ accountToken: 'former' });
});

test('acknowledges a purchase', async () => {
  server.replies[PLAY] = plain(204);
  await acknowledge();
  const address = `${PLAY}/subscriptions/${WANDERER}/tokens/${RECEIPT}:acknowledge`;
  expect(server.requests[1]).toMatchObject({ address, method: 'POST', body: '{}' });
});

test('reports an acknowledgement that failed', async () => {
  server.replies[PLAY] = failure(409, 'concurrentUpdate');
  await expectRefusal(acknowledge(), 'unavailable');
});

test.each([
  [400, 'invalidValue'],
  [404, 'notFound'],
  [410, 'purchaseTokenNoLongerValid'],
])('finds nothing after %i %s', async (code, reason) => {
  server.replies[PLAY] = failure(code, reason);
  expect(await lookUp()).toBeNull();
});

test.each([
  ['401', failure(401, 'authError')],
  ['403', failure(403, 'userInsufficientPermission')],
  ['429', failure(429, 'rateLimitExceeded')],
  ['503', failure(503, 'backendError')],
  ['an unknown state', purchase('UNSPECIFIED')],
  ['no line items', purchase('ACTIVE', { lineItems: [] })],
  ['a missing expiry', purchase('ACTIVE', { lineItems: [item({ expiryTime: undefined })] })],
  ['a garbled expiry', purchase('ACTIVE', { lineItems: [item({ expiryTime: 'soon' })] })],
  ...BROKEN_REPLIES,
])('is unavailable after %s', async (_, reply) => {
  server.replies[PLAY] = reply;
  await expectRefusal(lookUp(), 'unavailable');
  expect(server.requests).toHaveLength(2);
});

test.each(BROKEN_REPLIES)('does not ask Play when signing in meets %s', async (_, reply) => {
  server.replies[OAUTH] = reply;
  await expectRefusal(lookUp(), 'unavailable');
  expect(server.addresses()).toEqual([OAUTH]);
});

test('logs why a key was refused, and nothing of the request', async () => {
  server.replies[OAUTH] = json(400, { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' });
  await expectRefusal(lookUp(), 'unavailable');
  expect(logError).toHaveBeenLastCalledWith('Google Play gave no usable answer', {
    reason: 'invalid_grant: Invalid JWT Signature.',
  });
});

describe.each([
  ['Play', PLAY],
  ['the token endpoint', OAUTH],
])('gives up when %s', (_, address) => {
  test.each(HANGS)('%s', async (_, reply) => {
    server.replies[address] = reply;
    await expectRefusal(lookUp({ timeout: 200 }), 'unavailable');
  });
});

test.each(UNUSABLE_SECRETS)('refuses without asking when the secret %s', async (_, readSecret) => {
  await expectRefusal(lookUp({ readSecret }), 'failed-precondition');
  expect(server.requests).toEqual([]);
});
