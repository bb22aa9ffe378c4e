import { Timestamp } from 'firebase-admin/firestore';
import { accountTokenFor, entitlementDoc } from '../../functions/documents.js';
import { DAY, HOUR } from '../../functions/durations.js';
import { PERIOD_END, START, runBackend } from './support/backend.js';
import { INSIDER, expectRefusal } from './support/common.js';

jest.mock('firebase-functions/logger');
jest.setTimeout(30_000);

const backend = runBackend();
const { buy, verify, entitlement } = backend;

test('grants the plan that was bought, and only that one', async () => {
  expect(await verify('ana', backend.store.sell('ana'))).toEqual({ state: 'active', plan: 'wanderer' });

  expect((await backend.db.doc('users/ana/entitlement/current').get()).data()).toEqual({
    userId: 'ana',
    wanderer: true,
    wandererUntil: Timestamp.fromMillis(PERIOD_END),
    wandererRenews: true,
    insider: false,
    insiderUntil: null,
    insiderRenews: false,
    expiresAt: Timestamp.fromMillis(PERIOD_END),
    source: 'store',
  });
});

test('grants both plans when they are verified at once', async () => {
  const insider = backend.store.sell('ana', { productId: INSIDER, paidUntil: START + DAY, renews: false });
  await Promise.all([verify('ana', insider), verify('ana', backend.store.sell('ana'))]);

  const granted = await entitlement('ana');
  expect(granted).toMatchObject({ wanderer: true, wandererUntil: PERIOD_END, wandererRenews: true });
  expect(granted).toMatchObject({ insider: true, insiderUntil: START + DAY, insiderRenews: false });
  expect(granted.expiresAt).toBe(START + DAY);
});

test.each(['active', 'ended'])('changes nothing when an %s purchase is repeated', async (state) => {
  const lastWrite = async () => (await entitlementDoc(backend.db, 'ana').get()).updateTime;
  const receipt = await buy('ana', { state });
  const before = await lastWrite();

  backend.now += HOUR;
  expect(await verify('ana', receipt)).toEqual({ state, plan: 'wanderer' });
  expect(await lastWrite()).toEqual(before);
});

test('grants a pending purchase only once it is paid', async () => {
  const receipt = backend.store.sell('ana', { state: 'pending' });
  expect(await verify('ana', receipt)).toEqual({ state: 'pending', plan: 'wanderer' });
  expect(await entitlement('ana')).toBeNull();

  backend.store.change(receipt, { state: 'active' });
  await verify('ana', receipt);
  expect(await entitlement('ana')).toMatchObject({ wanderer: true });
});

test.each([
  ['was cut short', { state: 'ended' }, START],
  ['has run out', { paidUntil: START - DAY }, START - DAY],
])('grants nothing for a purchase that %s', async (_, fields, wandererUntil) => {
  expect(await verify('ana', backend.store.sell('ana', fields))).toMatchObject({ state: 'ended' });
  expect(await entitlement('ana')).toMatchObject({ wanderer: false, wandererUntil, expiresAt: null });
});

test('does not let an old purchase shorten a running plan', async () => {
  await buy('ana');
  await buy('ana', { state: 'ended', paidUntil: START - DAY });
  expect(await entitlement('ana')).toMatchObject({ wanderer: true, wandererUntil: PERIOD_END });
});

test('does not let a slow answer undo a refund', async () => {
  const receipt = await buy('ana');
  const beforeRefund = await backend.store.lookUp(receipt);
  backend.store.lookUp.mockImplementationOnce(async () => {
    backend.now += 1;
    backend.store.change(receipt, { state: 'ended' });
    await verify('ana', receipt);
    return beforeRefund;
  });

  expect(await verify('ana', receipt)).toMatchObject({ state: 'ended' });
  expect(await entitlement('ana')).toMatchObject({ wanderer: false });
});

describe('a request', () => {
  const call = (data) => backend.functions.verifyPurchase.run({ auth: { uid: 'ana' }, data });

  test('needs a known store and a plausible receipt', async () => {
    const receipts = [undefined, 7, '', '..', 'two words', 'x'.repeat(2049)];
    const stores = [undefined, 'amazon', 'constructor', ['apple']];
    await expectRefusal(call(null), 'invalid-argument');
    for (const receipt of receipts)
      await expectRefusal(call({ store: 'apple', receipt }), 'invalid-argument');
    for (const store of stores) await expectRefusal(call({ store, receipt: '1' }), 'invalid-argument');
    expect(backend.store.lookUp).not.toHaveBeenCalled();
  });

  test('cannot choose the account, the product or the expiry', async () => {
    const wishes = { userId: 'ben', plan: 'insider', productId: INSIDER, paidUntil: PERIOD_END + DAY };
    await call({ store: 'apple', receipt: backend.store.sell('ana'), ...wishes });
    expect(await entitlement('ana')).toMatchObject({ insider: false, wandererUntil: PERIOD_END });
  });

  test('is refused for an unknown receipt or product', async () => {
    await expectRefusal(verify('ana', 'unknown'), 'not-found');
    await expectRefusal(buy('ana', { productId: 'other.product' }), 'not-found');
    expect(await entitlement('ana')).toBeNull();
  });

  test('leaves the entitlement as it was when the store is unreachable', async () => {
    await buy('ana');
    const before = await entitlement('ana');
    backend.store.reachable = false;
    await expectRefusal(buy('ana', { productId: INSIDER }), 'unavailable');
    expect(await entitlement('ana')).toEqual(before);
  });
});

describe('a purchase belongs to one account', () => {
  test('so a replay is refused, before and after the buyer has verified it', async () => {
    const receipt = backend.store.sell('ana');
    await expectRefusal(verify('ben', receipt), 'permission-denied');
    await verify('ana', receipt);
    await expectRefusal(verify('ben', receipt), 'permission-denied');
    expect(await entitlement('ben')).toBeNull();
  });

  test('whose token is a hash of its id, in either case', async () => {
    expect(accountTokenFor('ana')).toBe('769f9f80-c882-7493-e6f3-081be4eac097');
    await buy('ana', { accountToken: accountTokenFor('ana').toUpperCase() });
    expect(await entitlement('ana')).toMatchObject({ wanderer: true });
  });

  test('which is the first to claim it when it carries no token', async () => {
    const receipt = backend.store.sell(null);
    const renewal = backend.store.sell(null, { receipt });
    expect(await verify('ana', receipt)).toMatchObject({ state: 'active' });
    await expectRefusal(verify('ben', receipt), 'permission-denied');
    await expectRefusal(verify('ben', renewal), 'permission-denied');
  });

  test('and moves when another account pays for it again', async () => {
    const receipt = await buy('ana');
    backend.store.change(receipt, { accountToken: accountTokenFor('ben'), paidUntil: PERIOD_END + 40 * DAY });
    await backend.checkExpiryAt(PERIOD_END + 10 * DAY);
    await verify('ben', receipt);

    expect(await entitlement('ben')).toMatchObject({ wanderer: true });
    expect(await entitlement('ana')).toMatchObject({ wanderer: false, wandererUntil: PERIOD_END });
    await expectRefusal(verify('ana', receipt), 'permission-denied');
  });
});

describe('a purchase that replaces another', () => {
  test('ends the earlier one for good', async () => {
    const earlier = await buy('ana');
    await buy('ana', { productId: INSIDER, replaces: earlier });
    expect(await entitlement('ana')).toMatchObject({ wanderer: false, wandererUntil: START, insider: true });
    expect(await verify('ana', earlier)).toMatchObject({ state: 'ended' });
  });

  test('ends it for another account too', async () => {
    await buy('ben', { replaces: await buy('ana') });
    expect(await entitlement('ana')).toMatchObject({ wanderer: false });
    expect(await entitlement('ben')).toMatchObject({ wanderer: true });
  });

  test('ends one that nobody has verified yet', async () => {
    const earlier = backend.store.sell(null);
    await buy('ana', { replaces: earlier });
    expect(await verify('ben', earlier)).toMatchObject({ state: 'ended' });
    expect(await entitlement('ben')).toBeNull();
  });

  test('has the earlier one’s holder when it carries no token', async () => {
    const receipt = backend.store.sell(null, { replaces: await buy('ana') });
    await expectRefusal(verify('ben', receipt), 'permission-denied');
    expect(await verify('ana', receipt)).toMatchObject({ state: 'active' });
  });
});

describe('acknowledging', () => {
  test('happens once, and only for the account that is granted the plan', async () => {
    const receipt = backend.store.sell('ana', { unacknowledged: true });
    await expectRefusal(verify('ben', receipt), 'permission-denied');
    expect(backend.store.acknowledge).not.toHaveBeenCalled();

    await verify('ana', receipt);
    await verify('ana', receipt);
    expect(backend.store.acknowledge).toHaveBeenCalledTimes(1);
  });

  test('is tried again an hour after it failed, with the plan granted meanwhile', async () => {
    backend.store.acknowledge.mockRejectedValueOnce(new Error('HTTP 503'));
    const receipt = await buy('ana', { unacknowledged: true });
    expect(await entitlement('ana')).toMatchObject({ wanderer: true });

    await backend.checkExpiryAt(START + HOUR);
    expect(await backend.store.lookUp(receipt)).toMatchObject({ unacknowledged: false });
  });
});
