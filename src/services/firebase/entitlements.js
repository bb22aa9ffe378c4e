import { doc, getDoc } from 'firebase/firestore/lite';
import { PLAN_IDS } from '../../constants/plans.js';
import { TIMEOUT_MS, inTime } from '../../utils/promises.js';
import { callFunction } from './connection.js';

function termOf(stored, plan) {
  const until = stored?.[`${plan}Until`];
  return until ? { until: until.toMillis(), renews: Boolean(stored[`${plan}Renews`]) } : null;
}

export function createEntitlements(firebase) {
  return {
    verify: ({ store, receipt }) => callFunction(firebase, 'verifyPurchase', { store, receipt }),
    askAboutRenewals: () => callFunction(firebase, 'refreshEntitlement', {}, TIMEOUT_MS.usual),

    async read(uid) {
      const snapshot = await inTime(getDoc(doc(firebase().db, 'users', uid, 'entitlement', 'current')));
      return Object.fromEntries(PLAN_IDS.map((plan) => [plan, termOf(snapshot.data(), plan)]));
    },
  };
}
