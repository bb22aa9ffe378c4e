import { HttpsError, onCall } from 'firebase-functions/https';
import { checkPurchase } from './billing/check.js';
import { requireCaller } from './caller.js';

// A receipt becomes one segment of a URL, where a leading dot could mean another path.
const RECEIPT = /^(?!\.)[!-~]{1,2048}$/;

function readArguments(data, stores) {
  const { store, receipt } = data ?? {};
  if (!Object.keys(stores).includes(store) || typeof receipt !== 'string' || !RECEIPT.test(receipt)) {
    throw new HttpsError('invalid-argument', 'Send a store (apple or google) and its receipt.');
  }
  return { store, receipt };
}

export const createVerifyPurchase = (services) =>
  onCall({ secrets: services.secrets }, async (request) => {
    const { uid } = requireCaller(request);
    const claim = { userId: uid, ...readArguments(request.data, services.stores) };
    const { state, plan } = await checkPurchase(services, claim);
    return { state, plan };
  });
