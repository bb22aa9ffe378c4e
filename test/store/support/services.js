import { createBilling } from '../../../src/services/billing.js';
import { createRecords } from '../../../src/services/records/index.js';
import { createStorage } from '../../../src/services/storage.js';
import { failure } from '../../../src/utils/failures.js';
import { inTime } from '../../../src/utils/promises.js';
import { intercepted } from '../../sync/support/server.js';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => '0'.repeat(64),
}));

/** The real storage, records and billing services, over a phone and a backend in memory. */
export function servicesFor(phone, backend) {
  const { photoFiles } = phone;
  const remote = backend.reachedBy({ currentUid: () => phone.session?.uid, photoFiles });

  async function request(call, name, args) {
    if (!phone.online) throw failure('unavailable');
    phone.requests.push(name);
    return phone.trouble[name] ? phone.trouble[name](call, ...args) : call();
  }
  const overNetwork = (service) => intercepted(service, (...parts) => inTime(request(...parts)));

  const watcher = (name, current) => (listener) => {
    phone.listeners[name] = listener;
    if (current) Promise.resolve().then(() => listener(current()));
    return () => delete phone.listeners[name];
  };
  async function enter(login) {
    phone.setSession(backend.userFor(login));
    return phone.session;
  }

  const storage = createStorage(phone.disk);
  const cloudFor = (uid) => overNetwork(remote.cloudFor(uid));
  const storefront = {
    async purchase(productId) {
      const purchase = { productId, store: 'apple', receipt: productId.split('.')[1] };
      phone.purchases.push(purchase);
      return { outcome: 'purchased', ...purchase };
    },
    ownedPurchases: async () => phone.purchases,
    finish: async () => {},
  };

  return {
    storage,
    cloudFor,
    photoFiles,
    clearTemporaryFiles: async () => {},
    records: createRecords({ storage, cloudFor, now: () => Date.now() + phone.clockError }),
    content: overNetwork(remote.content),
    billingFor: (uid) => createBilling({ storefront, entitlements: overNetwork(remote.entitlements), uid }),
    accounts: {
      ...overNetwork({
        signIn: enter,
        create: enter,
        remove: async (password) => backend.userFor({ ...phone.session, password }),
      }),
      checkSession: async () => {},
      signOut: async () => phone.setSession(null),
      watch: watcher('session', () => phone.session),
    },
    connectivity: { watch: watcher('online', () => phone.online) },
    watchForeground: watcher('foreground'),
    location: { permission: async () => 'denied' },
  };
}
