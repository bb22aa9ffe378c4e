import { createCheckExpiry } from './checkExpiry.js';
import { createDeleteAccount } from './deleteAccount.js';
import { createRefreshEntitlement } from './refreshEntitlement.js';
import { createVerifyPurchase } from './verifyPurchase.js';

/**
 * Builds every function from an entry point's services: `{ db, auth, stores, secrets, clock }`.
 * docs/billing.md says what a store provides.
 */
export function createFunctions(services) {
  return {
    verifyPurchase: createVerifyPurchase(services),
    refreshEntitlement: createRefreshEntitlement(services),
    checkExpiry: createCheckExpiry(services),
    deleteAccount: createDeleteAccount(services),
  };
}
