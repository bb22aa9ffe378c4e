import { JWT } from 'google-auth-library';
import { APP_ID } from '../billing/products.js';
import { REQUEST_TIMEOUT, guarded, requireComplete, requireKey, send, successfulBody } from './connection.js';

// The app id is part of the address, so Play itself refuses another app's token.
const PURCHASES = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PENDING = 'SUBSCRIPTION_STATE_PENDING';
const NEVER_PAID = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
const STATES = new Map([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'active'], // paid up until its expiry
  ['SUBSCRIPTION_STATE_ON_HOLD', 'ended'],
  ['SUBSCRIPTION_STATE_PAUSED', 'ended'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'ended'], // revoked too
  [PENDING, 'pending'],
  [NEVER_PAID, 'ended'],
]);

// A token that is malformed or another app's, unknown, or expired too long ago.
const UNKNOWN_TOKEN = [400, 404, 410];

const expiryOf = ({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : null);

function toSubscription(receipt, purchase) {
  // A deferred change of plan lists both products. The one that runs has the later expiry.
  const item = purchase.lineItems.reduce((latest, next) =>
    expiryOf(next) > expiryOf(latest) ? next : latest,
  );
  const wasPaid = ![PENDING, NEVER_PAID].includes(purchase.subscriptionState);
  // Subscribing again from the Play Store app carries only the expired subscription's account.
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

  return requireComplete({
    receipt,
    productId: item.productId,
    state: STATES.get(purchase.subscriptionState),
    paidUntil: wasPaid ? expiryOf(item) : null,
    renews: item.autoRenewingPlan?.autoRenewEnabled === true,
    accountToken: account?.obfuscatedExternalAccountId,
    replaces: wasPaid ? purchase.linkedPurchaseToken : undefined,
    unacknowledged: wasPaid && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  });
}

/** The Google Play Developer API. A receipt is a purchase token. */
export function createGoogleStore({ fetch, readSecret, timeout = REQUEST_TIMEOUT }) {
  // Kept between calls, because it caches the access token.
  let serviceAccount;

  async function request(path, json) {
    const key = requireKey(readSecret, ['client_email', 'private_key']);
    serviceAccount ??= new JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: [SCOPE],
      transporterOptions: { fetchImplementation: fetch, timeout, retryConfig: { retry: 0 } },
    });
    const { token } = await serviceAccount.getAccessToken();
    return send({ fetch, timeout }, `${PURCHASES}/${path}`, { token, json });
  }

  async function lookUp(receipt) {
    const reply = await request(`subscriptionsv2/tokens/${encodeURIComponent(receipt)}`);
    if (UNKNOWN_TOKEN.includes(reply.body?.error?.code)) return null;
    return toSubscription(receipt, successfulBody(reply));
  }

  // Play refunds a purchase that is not acknowledged within three days.
  async function acknowledge({ productId, receipt }) {
    const path = `subscriptions/${productId}/tokens/${encodeURIComponent(receipt)}:acknowledge`;
    successfulBody(await request(path, {}));
  }

  return { lookUp: guarded('Google Play', lookUp), acknowledge: guarded('Google Play', acknowledge) };
}
