import { Buffer } from 'node:buffer';
import { jwtVerify } from 'jose';
import { createAppleStore } from '../../functions/stores/apple.js';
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

const PRODUCTION = 'api.storekit.apple.com/inApps/v1';
const SANDBOX = 'api.storekit-sandbox.apple.com/inApps/v1';
const ORIGINAL = '2000000000000001';
const LATEST = '2000000000000009';
const EXPIRY = Date.parse('2027-04-01T00:00:00Z');
const TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';

const { publicKey, privateKey } = createKeys('ec', { namedCurve: 'P-256' });
const KEY = { issuerId: 'issuer', keyId: 'KEY1234567', privateKey };

const server = serveStore();
const lookUp = (receipt = ORIGINAL, options) =>
  createAppleStore({ fetch: server.fetch, readSecret: () => KEY, ...options }).lookUp(receipt);

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
const signed = (payload) => [{ alg: 'ES256' }, payload, 'signature'].map(encode).join('.');

const entry = ({ status = 1, transaction, renewal } = {}) => ({
  status,
  originalTransactionId: transaction?.originalTransactionId ?? ORIGINAL,
  signedRenewalInfo: signed({ autoRenewStatus: 1, ...renewal }),
  signedTransactionInfo: signed({
    bundleId: 'com.onefarer.app',
    productId: WANDERER,
    originalTransactionId: ORIGINAL,
    transactionId: LATEST,
    expiresDate: EXPIRY,
    appAccountToken: TOKEN,
    ...transaction,
  }),
});

const statuses = (...entries) =>
  json(200, {
    bundleId: 'com.onefarer.app',
    data: entries.map((one, group) => ({ subscriptionGroupIdentifier: `${group}`, lastTransactions: [one] })),
  });

const failure = (errorCode) => json(Math.floor(errorCode / 10000), { errorCode, errorMessage: 'Failed.' });
const NOT_FOUND = failure(4040010);

test('asks production with a token signed for this app', async () => {
  server.replies[PRODUCTION] = statuses(entry());

  expect(await lookUp()).toEqual({
    receipt: ORIGINAL,
    productId: WANDERER,
    state: 'active',
    paidUntil: EXPIRY,
    renews: true,
    accountToken: TOKEN,
  });

  expect(server.addresses()).toEqual([`${PRODUCTION}/subscriptions/${ORIGINAL}`]);
  const bearer = server.requests[0].headers.authorization.replace('Bearer ', '');
  const { payload, protectedHeader } = await jwtVerify(bearer, publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: KEY.keyId, typ: 'JWT' });
  expect(payload).toMatchObject({ iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'com.onefarer.app' });
  expect(payload.exp - payload.iat).toBeLessThanOrEqual(3600);
});

test.each([
  ['cancelled but paid up', { renewal: { autoRenewStatus: 0 } }, { state: 'active', renews: false }],
  ['expired', { status: 2 }, { state: 'ended', paidUntil: EXPIRY }],
  ['in billing retry', { status: 3 }, { state: 'ended', renews: true }],
  [
    'in its grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: EXPIRY + 9 } },
    { state: 'active', paidUntil: EXPIRY + 9 },
  ],
  [
    'revoked',
    { status: 5, transaction: { revocationDate: EXPIRY - 9 } },
    { state: 'ended', paidUntil: EXPIRY - 9 },
  ],
])('reads a subscription that is %s', async (_, fields, expected) => {
  server.replies[PRODUCTION] = statuses(entry(fields));
  expect(await lookUp()).toMatchObject(expected);
});

describe('for a customer with both plans', () => {
  const insider = entry({
    transaction: { productId: INSIDER, originalTransactionId: '31', transactionId: '32' },
  });
  const traceTo = (originalTransactionId) => {
    server.replies[`${PRODUCTION}/subscriptions`] = statuses(insider, entry());
    server.replies[`${PRODUCTION}/transactions`] = json(200, {
      signedTransactionInfo: signed({ originalTransactionId }),
    });
  };

  test.each([
    ['first', ORIGINAL, 1],
    ['latest', LATEST, 1],
    ['third', '2000000000000003', 2],
  ])('picks the subscription by its %s transaction', async (_, receipt, requestCount) => {
    traceTo(ORIGINAL);
    expect(await lookUp(receipt)).toMatchObject({ receipt: ORIGINAL, productId: WANDERER });
    expect(server.requests).toHaveLength(requestCount);
  });

  test('finds nothing for a transaction that is part of neither', async () => {
    traceTo('77');
    expect(await lookUp('77')).toBeNull();
  });
});

test.each([
  ['another app’s transaction', statuses(entry({ transaction: { bundleId: 'com.example.other' } }))],
  ['an invalid transaction id', failure(4000006)],
])('finds nothing for %s', async (_, reply) => {
  server.replies[PRODUCTION] = reply;
  expect(await lookUp()).toBeNull();
});

test('keeps a receipt inside its path segment', async () => {
  server.replies[PRODUCTION] = failure(4000006);
  await lookUp('1/../2?status=1');
  expect(server.addresses()).toEqual([`${PRODUCTION}/subscriptions/1%2F..%2F2%3Fstatus%3D1`]);
});

describe('the sandbox', () => {
  const unreleased = { readSecret: () => ({ ...KEY, unreleased: true }) };

  test('is asked when production does not know the transaction', async () => {
    server.replies = { [PRODUCTION]: NOT_FOUND, [SANDBOX]: statuses(entry()) };
    expect(await lookUp()).toMatchObject({ state: 'active' });
    expect(server.addresses()).toEqual(
      [PRODUCTION, SANDBOX].map((api) => `${api}/subscriptions/${ORIGINAL}`),
    );
  });

  test('may not know it either', async () => {
    server.replies = { [PRODUCTION]: NOT_FOUND, [SANDBOX]: NOT_FOUND };
    expect(await lookUp()).toBeNull();
  });

  test('is asked after a 401 while the app is marked as unreleased', async () => {
    server.replies = { [PRODUCTION]: plain(401), [SANDBOX]: statuses(entry()) };
    expect(await lookUp(ORIGINAL, unreleased)).toMatchObject({ state: 'active' });
  });

  test('is unavailable when it refuses the key too', async () => {
    server.replies = { [PRODUCTION]: plain(401), [SANDBOX]: plain(401) };
    await expectRefusal(lookUp(ORIGINAL, unreleased), 'unavailable');
  });
});

test.each([
  ['401', plain(401, 'Unauthenticated')],
  ['a 404 that asks for a retry', failure(4040002)],
  ['429', failure(4290000)],
  ['500', failure(5000000)],
  ['an unknown status', statuses(entry({ status: 9 }))],
  ['a missing expiry', statuses(entry({ transaction: { expiresDate: undefined } }))],
  ['a garbled transaction', statuses({ ...entry(), signedTransactionInfo: 'garbled' })],
  ...BROKEN_REPLIES,
])('is unavailable after %s, and leaves the sandbox alone', async (_, reply) => {
  server.replies = { [PRODUCTION]: reply, [SANDBOX]: statuses(entry()) };
  await expectRefusal(lookUp(), 'unavailable');
  expect(server.requests).toHaveLength(1);
});

test.each(HANGS)('gives up on a server that %s', async (_, reply) => {
  server.replies[PRODUCTION] = reply;
  await expectRefusal(lookUp(ORIGINAL, { timeout: 100 }), 'unavailable');
});

test.each(UNUSABLE_SECRETS)('refuses without asking when the secret %s', async (_, readSecret) => {
  await expectRefusal(lookUp(ORIGINAL, { readSecret }), 'failed-precondition');
  expect(server.requests).toEqual([]);
});
