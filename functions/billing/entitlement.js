import { PLAN_BY_PRODUCT } from './products.js';

/** The entitlement that an account's purchases add up to. */
export function entitlementFrom({ userId, purchases, entitlement: previous }, now) {
  const entitlement = { userId, expiresAt: null, source: 'store' };

  for (const plan of PLAN_BY_PRODUCT.values()) {
    const paid = purchases.filter((purchase) => purchase.plan === plan && purchase.paidUntil);
    // A plan whose purchase has moved to another account still shows when it ended.
    const lastKnown = Math.min(previous?.[`${plan}Until`] ?? 0, now) || null;
    const until = paid.length > 0 ? Math.max(...paid.map(({ paidUntil }) => paidUntil)) : lastKnown;

    entitlement[plan] = until > now;
    entitlement[`${plan}Until`] = until;
    entitlement[`${plan}Renews`] = paid.some(({ renews, paidUntil }) => renews && paidUntil > now);
    if (until > now) entitlement.expiresAt = Math.min(until, entitlement.expiresAt ?? until);
  }
  return entitlement;
}
