import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { createFunctions } from '../../../functions/createFunctions.js';
import { accountTokenFor, entitlementDoc, fromStored } from '../../../functions/documents.js';
import { DAY } from '../../../functions/durations.js';
import { WANDERER } from './common.js';
import { openProject } from './project.js';

export const START = Date.parse('2027-03-01T12:00:00Z');
export const PERIOD_END = START + 30 * DAY;

function createMemoryStore() {
  const sold = new Map();
  const store = {
    reachable: true,
    change: (receipt, fields) => sold.set(receipt, { ...sold.get(receipt), ...fields }),

    sell(userId, fields) {
      const receipt = `receipt-${sold.size}`;
      const term = { state: 'active', paidUntil: PERIOD_END, renews: true };
      const accountToken = userId && accountTokenFor(userId);
      sold.set(receipt, { receipt, productId: WANDERER, accountToken, ...term, ...fields });
      return receipt;
    },

    lookUp: jest.fn(async (receipt) => {
      if (!store.reachable) throw new HttpsError('unavailable', 'The store is unavailable.');
      return sold.get(receipt) ?? null;
    }),
    acknowledge: jest.fn(async ({ receipt }) => store.change(receipt, { unacknowledged: false })),
  };
  return store;
}

/** The real functions over an empty project, a store in memory and a clock to set, anew for each test. */
export function runBackend() {
  const backend = {
    verify: (uid, receipt) =>
      backend.functions.verifyPurchase.run({ auth: { uid }, data: { store: 'google', receipt } }),

    async buy(uid, fields) {
      const receipt = backend.store.sell(uid, fields);
      await backend.verify(uid, receipt);
      backend.store.lookUp.mockClear();
      return receipt;
    },

    refreshAt(time, uid) {
      backend.now = time;
      return backend.functions.refreshEntitlement.run({ auth: { uid } });
    },

    checkExpiryAt(time) {
      backend.now = time;
      return backend.functions.checkExpiry.run();
    },

    deleteAccount: (uid, signedInAt = backend.now) =>
      backend.functions.deleteAccount.run({ auth: { uid, token: { auth_time: signedInAt / 1000 } } }),

    entitlement: async (uid) => fromStored(await entitlementDoc(backend.db, uid).get()),
  };

  beforeEach(() => {
    const project = openProject(`demo-functions-${randomUUID().slice(0, 8)}`);
    const store = createMemoryStore();
    const stores = { apple: store, google: store };
    const functions = createFunctions({ ...project, stores, secrets: [], clock: () => backend.now });
    Object.assign(backend, project, { store, functions, now: START });
  });
  afterEach(() => backend.close());

  return backend;
}
