import { accountTokenFor } from '../documents.js';

/**
 * Whether an account may hold a purchase that carries `accountToken`. `record` is what we have on
 * file for it, or for the purchase that it replaces.
 */
export async function mayHold({ userId, accountToken, record, isTokenOfDeletedUser }) {
  if (accountToken === accountTokenFor(userId)) return true;

  // Subscribing again keeps Apple's original transaction, so a new token means a new buyer.
  const sameBuyer = accountToken === null || accountToken === record?.accountToken;
  if (record?.userId && sameBuyer) return record.userId === userId;

  // A purchase made outside the app, with an offer code say, carries no token: the first claim wins.
  return accountToken === null || isTokenOfDeletedUser(accountToken);
}
