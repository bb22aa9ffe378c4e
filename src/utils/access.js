import { PLAN_IDS } from '../constants/plans.js';
import { DAY_MS } from '../constants/time.js';

const NOTICE_MS = 3 * DAY_MS;

// An entitlement is `{ wanderer, insider }`, each `{ until, renews }` or null if never held.
export const NO_ENTITLEMENT = { wanderer: null, insider: null };

export const isRunning = (term, now) => term?.until > now;

/** Plans that have run out but were set to renew. They stay open until the server has been asked once. */
export const awaitingRenewal = (entitlement, now) =>
  PLAN_IDS.filter((plan) => entitlement[plan]?.renews && !isRunning(entitlement[plan], now));

/** Ends that wait, which locks them. */
export const settleRenewals = (entitlement, now) => ({
  ...entitlement,
  ...Object.fromEntries(
    awaitingRenewal(entitlement, now).map((plan) => [plan, { ...entitlement[plan], renews: false }]),
  ),
});

/** Worth asking the store about. After a week the server's own check has long since done so. */
export const lapsedLately = (entitlement, now) =>
  PLAN_IDS.some(
    (plan) => !isRunning(entitlement[plan], now) && isRunning(entitlement[plan], now - 7 * DAY_MS),
  );

export const holdsPlan = (term, now) => isRunning(term, now) || Boolean(term?.renews);

export const endingSoon = (entitlement, now) =>
  PLAN_IDS.filter((plan) => {
    const term = entitlement[plan];
    return isRunning(term, now) && !term.renews && term.until - now <= NOTICE_MS;
  });

export const isCityLocked = (city, wanderer) => city.tier !== 'free' && !wanderer;

export const isInterestLocked = (interest, insider) => interest.insiderOnly && !insider;

/** Without Insider, its interests are kept in the profile but don't count. */
export const usableInterestIds = (ids, interestsById, insider) =>
  ids.filter((id) => interestsById[id] && !isInterestLocked(interestsById[id], insider));
