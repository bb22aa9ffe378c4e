import { DAY, HOUR, MINUTE, SECOND } from '../../functions/durations.js';
import { PERIOD_END, START, runBackend } from './support/backend.js';
import { INSIDER } from './support/common.js';

jest.mock('firebase-functions/logger');
jest.setTimeout(30_000);

const NEXT_PERIOD_END = PERIOD_END + 30 * DAY;

const backend = runBackend();
const { buy, checkExpiryAt, refreshAt, entitlement } = backend;

const renew = (receipt) => backend.store.change(receipt, { state: 'active', paidUntil: NEXT_PERIOD_END });
const expectWanderer = async (wanderer, wandererUntil) =>
  expect(await entitlement('ana')).toMatchObject({ wanderer, wandererUntil });

describe('checkExpiry', () => {
  test('asks about nothing that is not due', async () => {
    await buy('ana');
    await checkExpiryAt(START + DAY - 1);
    expect(backend.store.lookUp).not.toHaveBeenCalled();
  });

  test('extends a plan that has renewed', async () => {
    renew(await buy('ana'));
    await checkExpiryAt(PERIOD_END);
    await expectWanderer(true, NEXT_PERIOD_END);
  });

  test('ends a plan at its expiry, and keeps the other plan and the user’s data', async () => {
    const entry = backend.db.doc('users/ana/journal/first');
    await entry.set({ text: 'Lisbon' });
    await buy('ana', { paidUntil: START + HOUR, renews: false });
    await buy('ana', { productId: INSIDER });

    await checkExpiryAt(START + HOUR);
    await expectWanderer(false, START + HOUR);
    expect(await entitlement('ana')).toMatchObject({ insider: true, expiresAt: PERIOD_END });
    expect((await entry.get()).exists).toBe(true);
  });

  test('notices a refund and a cancellation within a day', async () => {
    backend.store.change(await buy('ana'), { state: 'ended', paidUntil: START + HOUR });
    backend.store.change(await buy('ana', { productId: INSIDER }), { renews: false });

    await checkExpiryAt(START + DAY);
    await expectWanderer(false, START + HOUR);
    expect(await entitlement('ana')).toMatchObject({ insider: true, insiderRenews: false });
  });

  test('grants a pending purchase that was paid while the app was closed', async () => {
    backend.store.change(await buy('ana', { state: 'pending' }), { state: 'active' });
    await checkExpiryAt(START + HOUR);
    await expectWanderer(true, PERIOD_END);
  });

  test('neither takes nor grants time while the store is unreachable, and catches up after', async () => {
    renew(await buy('ana'));
    backend.store.reachable = false;
    await checkExpiryAt(START + DAY);
    await expectWanderer(true, PERIOD_END);

    await checkExpiryAt(PERIOD_END);
    await expectWanderer(false, PERIOD_END);

    backend.store.reachable = true;
    await checkExpiryAt(PERIOD_END + HOUR);
    await expectWanderer(true, NEXT_PERIOD_END);
  });

  test('keeps paid time when the store stops knowing a purchase', async () => {
    await buy('ana');
    backend.store.lookUp.mockResolvedValue(null);
    await checkExpiryAt(START + DAY);
    expect(backend.store.lookUp).toHaveBeenCalledTimes(1);
    await expectWanderer(true, PERIOD_END);
  });

  test('brings a plan back when a failed payment goes through weeks later', async () => {
    const receipt = await buy('ana', { state: 'ended', paidUntil: START - 20 * DAY });
    renew(receipt);
    await checkExpiryAt(START + DAY);
    await expectWanderer(true, NEXT_PERIOD_END);
  });

  test.each([true, false])('stops asking 100 days after the end (store reachable: %s)', async (reachable) => {
    await buy('ana');
    backend.store.reachable = reachable;
    for (const days of [99, 100, 101]) await checkExpiryAt(PERIOD_END + days * DAY);
    await refreshAt(PERIOD_END + 102 * DAY, 'ana');
    expect(backend.store.lookUp).toHaveBeenCalledTimes(2);
  });

  test('goes through every page once, past a purchase that fails', async () => {
    const users = Array.from({ length: 23 }, (_, index) => `user-${index}`);
    for (const userId of users) renew(await buy(userId));
    backend.store.lookUp.mockRejectedValueOnce(new Error('HTTP 500'));

    await checkExpiryAt(PERIOD_END);
    expect(backend.store.lookUp).toHaveBeenCalledTimes(23);
    const entitlements = await Promise.all(users.map(entitlement));
    expect(entitlements.filter(({ wanderer }) => wanderer)).toHaveLength(22);
  });
});

describe('refreshEntitlement', () => {
  test('finds the caller’s renewal, and asks about nobody else’s', async () => {
    renew(await buy('ana'));
    renew(await buy('ben'));
    expect(await refreshAt(PERIOD_END, 'ana')).toEqual({});
    await expectWanderer(true, NEXT_PERIOD_END);
    expect(backend.store.lookUp).toHaveBeenCalledTimes(1);
  });

  test('leaves a purchase that is not due', async () => {
    await buy('ana');
    await refreshAt(START + HOUR, 'ana');
    expect(backend.store.lookUp).not.toHaveBeenCalled();
  });

  test('writes nothing for an account without purchases', async () => {
    expect(await refreshAt(START, 'ana')).toEqual({});
    expect(await entitlement('ana')).toBeNull();
  });

  test('asks once a minute at most, even when the store fails', async () => {
    await buy('ana');
    backend.store.reachable = false;
    for (const delay of [0, 0, MINUTE - 1, MINUTE]) await refreshAt(PERIOD_END + delay, 'ana');
    expect(backend.store.lookUp).toHaveBeenCalledTimes(2);
  });

  test('asks again at the expiry, though a phone with a fast clock has just asked', async () => {
    const receipt = await buy('ana');
    await refreshAt(PERIOD_END - SECOND, 'ana');
    renew(receipt);
    await refreshAt(PERIOD_END, 'ana');
    await expectWanderer(true, NEXT_PERIOD_END);
  });
});
