// The whole server side in memory: accounts, records, the catalogue and plans.
import { DAY_MS } from '../../../src/constants/time.js';
import { failure } from '../../../src/utils/failures.js';
import { cityContent, INDEX } from '../../fixtures/catalogue.js';
import { createServer, intercepted } from '../../sync/support/server.js';

const PASSWORD = 'a long password';

/** An account's uid is its name, unless `backend.uids` says otherwise. */
export const loginOf = (name) => ({ email: `${name}@example.com`, password: PASSWORD });

export function createBackend() {
  const backend = {
    records: createServer(),
    uids: {},
    index: INDEX,
    cities: { harbourton: cityContent('harbourton'), farhaven: cityContent('farhaven') },
    /** By uid: the plans that the server has written, and those that it would learn of from the store. */
    plans: {},
    renewals: {},

    userFor({ email, password }) {
      if (password !== PASSWORD) throw failure('auth/invalid-credential');
      const [name] = email.split('@');
      return { uid: backend.uids[name] ?? name, email };
    },

    /** What one phone can ask, under the same access as the rules give. */
    reachedBy({ currentUid, photoFiles }) {
      const refuse = () => Promise.reject(failure('permission-denied'));
      const plans = () => ({ wanderer: null, insider: null, ...backend.plans[currentUid()] });
      const grant = (terms) => (backend.plans[currentUid()] = { ...plans(), ...terms });
      const isOpen = (cityId) =>
        backend.index.cities.find(({ id }) => id === cityId).tier === 'free' ||
        plans().wanderer?.until > Date.now();
      return {
        cloudFor: (uid) =>
          intercepted(backend.records.cloudFor(uid, photoFiles), (call) =>
            currentUid() === uid ? call() : refuse(),
          ),
        content: {
          fetchIndex: async () => backend.index,
          fetchCity: async (cityId) => (isOpen(cityId) ? backend.cities[cityId] : refuse()),
        },
        entitlements: {
          read: async (uid) => (currentUid() === uid ? plans() : refuse()),
          askAboutRenewals: async () => grant(backend.renewals[currentUid()]),
          async verify({ receipt: plan }) {
            grant({ [plan]: { until: Date.now() + 30 * DAY_MS, renews: true } });
            return { state: 'active' };
          },
        },
      };
    },
  };
  return backend;
}
