import { SignJWT, decodeJwt, importPKCS8 } from 'jose';
import { APP_ID } from '../billing/products.js';
import { REQUEST_TIMEOUT, guarded, requireComplete, requireKey, send, successfulBody } from './connection.js';

const PRODUCTION = 'https://api.storekit.apple.com/inApps/v1';
const SANDBOX = 'https://api.storekit-sandbox.apple.com/inApps/v1';

const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_NOT_FOUND = 4040010;

const GRACE_PERIOD = 4;
const STATES = new Map([
  [1, 'active'],
  [2, 'ended'], // expired
  [3, 'ended'], // billing retry
  [GRACE_PERIOD, 'active'],
  [5, 'ended'], // revoked
]);

async function signRequestToken({ issuerId, keyId, privateKey }) {
  return new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

// The signed parts come straight from Apple over TLS, never from a phone, so they are only decoded.
const decodeEntry = ({ status, signedTransactionInfo, signedRenewalInfo }) => ({
  status,
  transaction: decodeJwt(signedTransactionInfo),
  renewal: decodeJwt(signedRenewalInfo),
});

/** The statuses cover all of the customer's subscriptions. Picks the one that `receipt` is part of. */
async function findEntry(statuses, receipt, get) {
  const entries = statuses.data.flatMap((group) => group.lastTransactions).map(decodeEntry);
  const find = (id) =>
    entries.find(({ transaction }) =>
      [transaction.originalTransactionId, transaction.transactionId].includes(id),
    );
  const entry = find(receipt);
  if (entry) return entry;

  // A renewal that is neither the first nor the latest has to be traced to its original.
  const { signedTransactionInfo } = successfulBody(await get('transactions'));
  return find(decodeJwt(signedTransactionInfo).originalTransactionId);
}

function toSubscription({ status, transaction, renewal }) {
  const periodEnd = status === GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return requireComplete({
    receipt: transaction.originalTransactionId,
    productId: transaction.productId,
    state: STATES.get(status),
    paidUntil: transaction.revocationDate ?? periodEnd,
    renews: renewal.autoRenewStatus === 1,
    accountToken: transaction.appAccountToken,
  });
}

/** The App Store Server API. A receipt is any transaction id of the subscription. */
export function createAppleStore({ fetch, readSecret, timeout = REQUEST_TIMEOUT }) {
  async function lookUp(receipt) {
    const key = requireKey(readSecret, ['issuerId', 'keyId', 'privateKey']);
    const token = await signRequestToken(key);

    // App Review and TestFlight buy in the sandbox with a production build.
    for (const environment of [PRODUCTION, SANDBOX]) {
      const get = (resource) =>
        send({ fetch, timeout }, `${environment}/${resource}/${encodeURIComponent(receipt)}`, { token });
      const reply = await get('subscriptions');
      if (reply.body?.errorCode === TRANSACTION_NOT_FOUND) continue;
      // Production knows nothing of an app before its first release, and says so with a 401.
      if (reply.status === 401 && environment === PRODUCTION && key.unreleased) continue;
      if (reply.body?.errorCode === INVALID_TRANSACTION_ID) return null;

      const entry = await findEntry(successfulBody(reply), receipt, get);
      return entry?.transaction.bundleId === APP_ID ? toSubscription(entry) : null;
    }
    return null;
  }

  return { lookUp: guarded('The App Store', lookUp) };
}
