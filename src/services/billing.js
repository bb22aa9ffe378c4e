import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { PLANS } from '../constants/plans.js';

const REFUSALS = { 'functions/permission-denied': 'taken', 'functions/not-found': 'unknown' };

/** The stores want a UUID that says nothing about the user. The server derives the same one. */
async function accountToken(uid) {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `onefarer:${uid}`);
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/**
 * Billing for one account, up to the store's own sheet: the `storefront` of docs/billing.md.
 * It never grants anything. An outcome is `active`, `pending`, `ended`, `cancelled`, `declined`,
 * `taken` (by another account), `unknown` (to the store) or `unverified` (worth another try).
 */
export function createBilling({ storefront, entitlements, uid }) {
  async function verify(purchase) {
    try {
      const { state } = await entitlements.verify(purchase);
      if (state !== 'pending') await storefront.finish(purchase);
      return state;
    } catch (error) {
      return REFUSALS[error.code] ?? 'unverified';
    }
  }

  return {
    getProducts: () => storefront.getProducts(Object.values(PLANS).map((plan) => plan.productId)),

    async buy(productId) {
      const { outcome, ...purchase } = await storefront.purchase(productId, await accountToken(uid));
      return outcome === 'purchased' ? verify(purchase) : outcome;
    },

    /** Verifies what the store account owns, or only some products. Gives `{ productId, outcome }` each. */
    async restore(productIds) {
      const owned = (await storefront.ownedPurchases()).filter(
        ({ productId }) => productIds?.includes(productId) ?? true,
      );
      return Promise.all(
        owned.map(async ({ productId, ...purchase }) => ({ productId, outcome: await verify(purchase) })),
      );
    },

    async currentEntitlement({ renewalDue } = {}) {
      if (renewalDue) await entitlements.askAboutRenewals().catch(() => {});
      return entitlements.read(uid);
    },
  };
}
